import type { Translation } from "../../translationTypes";
import type { photos as english } from "../en/photos";

export const photos: Translation<typeof english> = {
  photo: "Photo",
  take: "Prendre une photo",
  choose: "Choisir une photo",
  view: "Voir la photo",
  replace: "Remplacer",
  replaceTitle: "Remplacer la photo",
  remove: "Retirer",
  adding: "Ajout de la photo…",
  missing: "Cette photo est introuvable",
  missingMessage: "Elle n’est plus sur ce téléphone. Revenez en arrière pour en ajouter une autre.",
  shareFailed: "La photo n’a pas pu être partagée. Réessayez.",
  failures: {
    cameraDenied:
      "Nidelo n’a pas accès à l’appareil photo. Vous pouvez l’autoriser dans les réglages du téléphone, ou choisir une photo.",
    galleryDenied:
      "Nidelo n’a pas accès à vos photos. Vous pouvez l’autoriser dans les réglages du téléphone.",
    cameraFailed: "L’appareil photo n’a pas fonctionné. Réessayez, ou choisissez une photo.",
    galleryFailed: "Cette photo ne s’est pas ouverte. Réessayez, ou prenez une photo.",
    importFailed:
      "Cette photo n’a pas pu être ajoutée. Vérifiez qu’il reste de la place sur le téléphone, ou essayez-en une autre.",
  },
};
