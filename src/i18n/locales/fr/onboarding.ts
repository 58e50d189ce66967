import type { Translation } from "../../translationTypes";
import type { onboarding as english } from "../en/onboarding";

export const onboarding: Translation<typeof english> = {
  step: "Étape %{current} sur %{total}",
  language: {
    title: "Bienvenue dans Nidelo",
    message: "Un endroit serein pour vos tâches, courses, reçus et documents.",
  },
  mode: {
    title: "Comment pouvons-nous vous aider ?",
    message: "Vous pourrez changer d’avis à tout moment, sans rien perdre.",
  },
  currency: {
    title: "Quelle est votre devise ?",
    message: "Chaque reçu pourra tout de même avoir la sienne.",
  },
  contact: {
    title: "Qui appeler en cas d’urgence ?",
    message:
      "Un grand bouton sur l’accueil vous permettra de l’appeler. Vous pouvez aussi l’ajouter plus tard.",
  },
  privacy: "Aucun compte. Tout reste sur ce téléphone.",
  finish: "Commencer",
};
