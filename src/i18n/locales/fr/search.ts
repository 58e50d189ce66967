import type { Translation } from "../../translationTypes";
import type { search as english } from "../en/search";

export const search: Translation<typeof english> = {
  label: "Rechercher partout",
  firstUse: {
    title: "Que cherchez-vous ?",
    message: "Retrouvez une tâche, un article ou un reçu par son nom ou sa note.",
    messageWithDocuments: "Retrouvez une tâche, un article, un reçu ou un document par son nom ou sa note.",
  },
  noResults: {
    title: "Aucun résultat",
    message: "Essayez un autre mot, ou seulement une partie.",
  },
  noUnlockedResults: "Aucun résultat en dehors de vos documents.",
  resultCount: {
    one: "%{count} résultat",
    other: "%{count} résultats",
  },
  showAll: "Tout afficher (%{count})",
};
