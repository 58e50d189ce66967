import type { Translation } from "../../translationTypes";
import type { home as english } from "../en/home";

export const home: Translation<typeof english> = {
  greetings: {
    morning: "Buongiorno",
    afternoon: "Buon pomeriggio",
    evening: "Buonasera",
  },
  addMenu: {
    title: "Cosa vuoi aggiungere?",
    task: "Attività",
    list: "Lista della spesa",
    receipt: "Scontrino",
    document: "Documento",
  },
  addReminder: "Aggiungi un promemoria",
  call: {
    label: "Chiamata di emergenza",
    setUp: "Scegli chi chiamare",
    failedTitle: "Il telefono non si è aperto",
    failedMessage: "Chiama questo numero da qualsiasi telefono:",
  },
};
