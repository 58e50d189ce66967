import type { Translation } from "../../translationTypes";
import type { recovery as english } from "../en/recovery";

export const recovery: Translation<typeof english> = {
  failures: {
    unreadable: {
      title: "Vos données ne se sont pas ouvertes",
      message: "Nidelo n’a rien modifié ni supprimé. Redémarrer le téléphone suffit souvent.",
    },
    missingIndex: {
      title: "Il manque une partie de vos données",
      message:
        "Nidelo n’a pas tout retrouvé, peut-être à cause d’une restauration interrompue. Ce qui reste est intact.",
    },
    newerVersion: {
      title: "Nidelo doit être mis à jour",
      message:
        "Vos données viennent d’une version plus récente. Tout est encore là et s’ouvrira après la mise à jour.",
    },
  },
  retryFailed: "Vos données ne s’ouvrent toujours pas.",
  export: "Exporter ce qui est lisible",
  exportReady: "Voici ce qui a pu être lu",
  recoveredList: "Articles récupérés",
  recoveredPhoto: "Photo récupérée %{number}",
  startAgain: {
    action: "Recommencer",
    question: "Recommencer avec une app vide ?",
    explanation:
      "Ce qui reste, photos comprises, sera supprimé définitivement. Pour le garder, exportez-le d’abord.",
    confirm: "Supprimer et recommencer",
  },
  invalidRecords: {
    one: "%{count} élément est illisible : il ne s’affiche pas et n’envoie aucun rappel. Tout le reste va bien.",
    other:
      "%{count} éléments sont illisibles : ils ne s’affichent pas et n’envoient aucun rappel. Tout le reste va bien.",
  },
};
