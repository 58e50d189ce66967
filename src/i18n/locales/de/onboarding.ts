import type { Translation } from "../../translationTypes";
import type { onboarding as english } from "../en/onboarding";

export const onboarding: Translation<typeof english> = {
  step: "Schritt %{current} von %{total}",
  language: {
    title: "Willkommen bei Nidelo",
    message: "Ein ruhiger Ort für Aufgaben, Einkäufe, Belege und Dokumente.",
  },
  mode: {
    title: "Wobei können wir dir helfen?",
    message: "Du kannst das jederzeit ändern. Dabei geht nichts verloren.",
  },
  currency: {
    title: "Welche Währung nutzt du?",
    message: "Für einzelne Belege kannst du eine andere wählen.",
  },
  contact: {
    title: "Wen möchtest du im Notfall anrufen?",
    message:
      "Für diese Person erscheint eine große Anruftaste auf deiner Startseite. Du kannst sie auch später eintragen.",
  },
  privacy: "Kein Konto. Alles bleibt auf diesem Handy.",
  finish: "Los geht’s",
};
