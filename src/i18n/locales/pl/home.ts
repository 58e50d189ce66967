import type { Translation } from "../../translationTypes";
import type { home as english } from "../en/home";

export const home: Translation<typeof english> = {
  greetings: {
    morning: "Dzień dobry",
    afternoon: "Dzień dobry",
    evening: "Dobry wieczór",
  },
  addMenu: {
    title: "Co chcesz dodać?",
    task: "Zadanie",
    list: "Lista zakupów",
    receipt: "Paragon",
    document: "Dokument",
  },
  addReminder: "Dodaj przypomnienie",
  call: {
    label: "Zadzwoń po pomoc",
    setUp: "Wybierz kontakt",
    failedTitle: "Nie udało się otworzyć aplikacji Telefon",
    failedMessage: "Zadzwoń pod ten numer z dowolnego telefonu:",
  },
};
