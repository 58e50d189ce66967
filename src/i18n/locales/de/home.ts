import type { Translation } from "../../translationTypes";
import type { home as english } from "../en/home";

export const home: Translation<typeof english> = {
  greetings: {
    morning: "Guten Morgen",
    afternoon: "Guten Tag",
    evening: "Guten Abend",
  },
  addMenu: {
    title: "Was möchtest du hinzufügen?",
    task: "Aufgabe",
    list: "Einkaufsliste",
    receipt: "Beleg",
    document: "Dokument",
  },
  addReminder: "Neue Erinnerung",
  call: {
    label: "Notfallanruf",
    setUp: "Kontakt festlegen",
    failedTitle: "Die Telefon-App ließ sich nicht öffnen",
    failedMessage: "Ruf diese Nummer mit einem beliebigen Telefon an:",
  },
};
