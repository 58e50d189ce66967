import type { Translation } from "../../translationTypes";
import type { lock as english } from "../en/lock";

export const lock: Translation<typeof english> = {
  prompt: "Déverrouiller vos documents",
  promptFailed: "Votre téléphone n’a pas pu vérifier votre identité. Réessayez.",
  unlock: "Déverrouiller",
  title: "Vos documents sont verrouillés",
  message: "Ouvrez-les avec votre visage, votre empreinte ou votre code.",
  setting: {
    label: "Verrouiller les documents",
    description: "Avec votre visage, votre empreinte ou votre code",
  },
  noPasscode: {
    title: "Votre téléphone a d’abord besoin d’un code",
    message:
      "Nidelo utilise le verrouillage d’écran de votre téléphone. Activez-le dans les réglages du téléphone, puis revenez ici.",
  },
};
