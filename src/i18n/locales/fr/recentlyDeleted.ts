import type { Translation } from "../../translationTypes";
import type { recentlyDeleted as english } from "../en/recentlyDeleted";

export const recentlyDeleted: Translation<typeof english> = {
  title: "Supprimés récemment",
  explanation: "Ce que vous supprimez reste ici 30 jours, puis disparaît définitivement, photos comprises.",
  nothing: {
    title: "Rien ici",
    message: "Ce que vous supprimez attend ici 30 jours, au cas où vous changeriez d’avis.",
  },
  daysLeft: {
    one: "Encore %{count} jour",
    other: "Encore %{count} jours",
  },
  kinds: {
    tasks: "Tâche",
    lists: "Liste de courses",
    items: "Courses",
    receipts: "Reçu",
    documents: "Document",
  },
  lockedDocument: "Document verrouillé",
  restore: "Récupérer",
  restored: "Récupéré : « %{name} »",
  restoredToList: "Récupéré dans la liste « %{listName} » : « %{name} »",
  listReturnsToo: "La liste « %{listName} », supprimée elle aussi, sera récupérée en même temps.",
  fallbackListName: "Articles récupérés",
  purge: "Supprimer définitivement",
  purgeQuestion: "Supprimer définitivement « %{name} » ?",
  purgeWarning: "Vous ne pourrez pas revenir en arrière. Les éventuelles photos disparaîtront aussi.",
  purged: "Supprimé définitivement",
  purgeAll: "Tout supprimer",
  purgeAllQuestion: "Tout supprimer définitivement ?",
};
