import type { Translation } from "../../translationTypes";
import type { backup as english } from "../en/backup";

export const backup: Translation<typeof english> = {
  unencrypted:
    "La sauvegarde n’est pas chiffrée. Toute personne qui a le fichier peut le lire : gardez-le en lieu sûr.",
  keepOpen: "Gardez Nidelo ouvert jusqu’à la fin.",
  last: {
    never: "Aucune pour l’instant",
    today: "Dernière : aujourd’hui",
    onDate: "Dernière : %{date}",
  },
  reminder: {
    message: "Vos dernières modifications ne sont que sur ce téléphone. Une sauvegarde les met à l’abri.",
    action: "Sauvegarder",
  },
  make: {
    action: "Faire une sauvegarde",
    progress: "Sauvegarde en cours…",
    ready: "Votre sauvegarde est prête",
    share: "Enregistrer ou partager",
    saveToDirectory: "Enregistrer dans un dossier",
    saving: "Enregistrement en cours…",
    savedQuestion: "Avez-vous enregistré la sauvegarde ?",
    savedExplanation:
      "Nidelo ne sait pas où se trouve le fichier. Le plus sûr est de le garder ailleurs que sur ce téléphone.",
    saved: "Oui, c’est fait",
    done: "Sauvegarde enregistrée",
    failed: "La sauvegarde n’a pas été enregistrée",
    missingPhotos: {
      one: "%{count} photo illisible ne figure pas dans cette sauvegarde.",
      other: "%{count} photos illisibles ne figurent pas dans cette sauvegarde.",
    },
  },
  restore: {
    action: "Restaurer une sauvegarde",
    checking: "Vérification de la sauvegarde…",
    question: "Restaurer cette sauvegarde ?",
    madeOn: "Faite le %{date} à %{time}",
    missingPhotos: {
      one: "Il manque %{count} photo dans le fichier. L’élément concerné sera restauré sans elle.",
      other: "Il manque %{count} photos dans le fichier. Les éléments concernés seront restaurés sans elles.",
    },
    replacesEverything: "Tout ce que contient Nidelo sera remplacé, sans retour possible.",
    backUpFirst: "Sauvegarder d’abord",
    backedUp: "Vos données actuelles sont sauvegardées.",
    confirm: "Restaurer",
    progress: "Restauration en cours…",
    done: "Votre sauvegarde est restaurée",
    failed: "Rien n’a été modifié",
  },
  counts: {
    tasks: {
      one: "%{count} tâche",
      other: "%{count} tâches",
    },
    lists: {
      one: "%{count} liste",
      other: "%{count} listes",
    },
    items: {
      one: "%{count} article",
      other: "%{count} articles",
    },
    receipts: {
      one: "%{count} reçu",
      other: "%{count} reçus",
    },
    documents: {
      one: "%{count} document",
      other: "%{count} documents",
    },
    photos: {
      one: "%{count} photo",
      other: "%{count} photos",
    },
  },
  positions: {
    tasks: "Tâche %{number}",
    completions: "Répétition terminée %{number}",
    lists: "Liste %{number}",
    items: "Article %{number}",
    itemHistory: "Suggestion de courses %{number}",
    receipts: "Reçu %{number}",
    documents: "Document %{number}",
  },
  field: "Champ « %{field} »",
  failures: {
    notBackup:
      "Ce fichier n’est pas une sauvegarde Nidelo. Cherchez un fichier dont le nom commence par « nidelo-backup ».",
    incomplete:
      "Cette sauvegarde est incomplète. Copiez ou téléchargez à nouveau le fichier, puis réessayez.",
    damaged: "Cette sauvegarde est endommagée. Essayez le fichier d’origine ou une sauvegarde plus ancienne.",
    newerVersion:
      "Cette sauvegarde vient d’une version plus récente de Nidelo. Mettez l’app à jour, puis réessayez.",
    invalidField: "Un élément de cette sauvegarde a une information manquante ou non valide.",
    impossibleDate: "Un élément de cette sauvegarde a une date ou une heure impossible ou illisible.",
    duplicateId: "Deux éléments de cette sauvegarde ont le même identifiant.",
    missingList: "Un article appartient à une liste de courses absente de cette sauvegarde.",
    missingTask: "Une répétition terminée appartient à une tâche absente de cette sauvegarde.",
    notEnoughSpace:
      "Cette sauvegarde demande plus d’espace qu’il n’en reste sur le téléphone. Libérez de la place, puis réessayez.",
    photoTooLarge: "Une photo dépasse les 16 Mo permis dans une sauvegarde.",
    recordTooLarge: "Un élément dépasse les 100 ko permis dans une sauvegarde.",
    nestedTooDeeply:
      "Ce fichier compte plus de 16 niveaux imbriqués, ce qui n’arrive jamais dans une sauvegarde Nidelo.",
    tooManyRecords: "Une sauvegarde ne peut pas contenir plus de 100 000 éléments.",
    readFailed:
      "Le fichier n’a pas pu être ouvert. Enregistrez-le d’abord sur ce téléphone, vérifiez l’espace libre, puis réessayez.",
    writeFailed: "Le téléphone n’a pas pu enregistrer les données. Vérifiez l’espace libre, puis réessayez.",
    shareFailed: "Le menu de partage ne s’est pas ouvert. Réessayez dans un instant.",
    nothingReadable: "Rien n’a pu être lu pour l’instant. Redémarrez le téléphone, puis réessayez.",
  },
};
