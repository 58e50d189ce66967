import type { Translation } from "../../translationTypes";
import type { recentlyDeleted as english } from "../en/recentlyDeleted";

export const recentlyDeleted: Translation<typeof english> = {
  title: "Zuletzt gelöscht",
  explanation: "Gelöschtes bleibt 30 Tage hier. Danach ist es endgültig weg, auch die Fotos.",
  nothing: {
    title: "Hier ist nichts",
    message: "Was du löschst, wartet hier 30 Tage, falls du es zurückholen möchtest.",
  },
  daysLeft: {
    one: "Noch %{count} Tag",
    other: "Noch %{count} Tage",
  },
  kinds: {
    tasks: "Aufgabe",
    lists: "Einkaufsliste",
    items: "Einkauf",
    receipts: "Beleg",
    documents: "Dokument",
  },
  lockedDocument: "Gesperrtes Dokument",
  restore: "Zurückholen",
  restored: "„%{name}“ ist wieder da",
  restoredToList: "„%{name}“ ist wieder da, auf der Liste „%{listName}“",
  listReturnsToo: "Die Liste „%{listName}“ wurde auch gelöscht und kommt mit zurück.",
  fallbackListName: "Zurückgeholt",
  purge: "Endgültig löschen",
  purgeQuestion: "„%{name}“ endgültig löschen?",
  purgeWarning: "Das lässt sich nicht rückgängig machen. Auch Fotos sind dann endgültig weg.",
  purged: "Endgültig gelöscht",
  purgeAll: "Alle löschen",
  purgeAllQuestion: "Alles hier endgültig löschen?",
};
