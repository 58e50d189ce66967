import type { Translation } from "../../translationTypes";
import type { home as english } from "../en/home";

export const home: Translation<typeof english> = {
  greetings: {
    morning: "Goedemorgen",
    afternoon: "Goedemiddag",
    evening: "Goedenavond",
  },
  addMenu: {
    title: "Wat wil je toevoegen?",
    task: "Taak",
    list: "Boodschappen",
    receipt: "Bon",
    document: "Document",
  },
  addReminder: "Nieuwe herinnering",
  call: {
    label: "Noodoproep",
    setUp: "Kies wie je belt",
    failedTitle: "De telefoon-app ging niet open",
    failedMessage: "Bel dit nummer met een willekeurige telefoon:",
  },
};
