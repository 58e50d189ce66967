import type { Translation } from "../../translationTypes";
import type { lock as english } from "../en/lock";

export const lock: Translation<typeof english> = {
  prompt: "Dokumente entsperren",
  promptFailed: "Dein Handy konnte nicht prüfen, ob du es bist. Versuche es noch einmal.",
  unlock: "Entsperren",
  title: "Deine Dokumente sind gesperrt",
  message: "Öffne sie mit Gesicht, Fingerabdruck oder Code.",
  setting: {
    label: "Dokumente sperren",
    description: "Mit Gesicht, Fingerabdruck oder Code",
  },
  noPasscode: {
    title: "Dein Handy braucht zuerst einen Code",
    message:
      "Nidelo nutzt die Displaysperre deines Handys. Richte sie in den Einstellungen des Handys ein und komm dann zurück.",
  },
};
