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
  addReminder: "Nuovo promemoria",
  call: {
    label: "Chiamata di emergenza",
    setUp: "Scegli chi chiamare",
    failedTitle: "L’app Telefono non si è aperta",
    failedMessage: "Chiama questo numero da qualsiasi telefono:",
  },
};
