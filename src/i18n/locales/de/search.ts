import type { Translation } from "../../translationTypes";
import type { search as english } from "../en/search";

export const search: Translation<typeof english> = {
  label: "Alles durchsuchen",
  firstUse: {
    title: "Was suchst du?",
    message: "Finde Aufgaben, Artikel und Belege über Namen oder Notiz.",
    messageWithDocuments: "Finde Aufgaben, Artikel, Belege und Dokumente über Namen oder Notiz.",
  },
  noResults: {
    title: "Nichts gefunden",
    message: "Versuche ein anderes Wort oder nur einen Teil davon.",
  },
  noUnlockedResults: "Außerhalb deiner Dokumente wurde nichts gefunden.",
  resultCount: {
    one: "%{count} Treffer",
    other: "%{count} Treffer",
  },
  showAll: "Alle %{count} zeigen",
};
