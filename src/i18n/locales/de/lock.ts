import type { Translation } from "../../translationTypes";
import type { lock as english } from "../en/lock";

export const lock: Translation<typeof english> = {
  prompt: "Dokumente entsperren",
  promptFailed: "Dein Telefon konnte nicht prüfen, ob du es bist. Versuch es noch einmal.",
  unlock: "Entsperren",
  title: "Deine Dokumente sind gesperrt",
  message: "Öffne sie mit Gesicht, Fingerabdruck oder Code.",
  setting: {
    label: "Dokumente sperren",
    description: "Mit Gesicht, Fingerabdruck oder Code",
  },
  noPasscode: {
    title: "Dein Telefon braucht zuerst einen Code",
    message:
      "Nidelo nutzt die Displaysperre deines Telefons. Richte sie in den Einstellungen des Telefons ein und komm dann zurück.",
  },
};
