import type { Translation } from "../../translationTypes";
import type { shopping as english } from "../en/shopping";

export const shopping: Translation<typeof english> = {
  newList: "Neue Liste",
  startList: "Einkaufsliste anlegen",
  noLists: {
    title: "Noch keine Listen",
    message: "Notiere, was du brauchst, und hake es im Laden ab.",
  },
  moreLists: {
    one: "%{count} weitere Liste",
    other: "%{count} weitere Listen",
  },
  progress: "%{checkedCount} von %{itemCount} abgehakt",
  namesAndMore: "%{names} und %{count} mehr",
  noItemsYet: "Noch leer",
  inBasket: "Im Korb",
  allInBasket: "Alles im Korb",
  noItems: {
    title: "Was brauchst du?",
    message: "Tippe unten einen Artikel ein oder füge eine ganze Liste ein.",
  },
  menu: {
    open: "Mehr",
    openFor: "Mehr zu „%{name}“",
    clearChecked: "Abgehakte löschen",
    uncheckAll: "Alle Haken entfernen",
    rename: "Liste umbenennen",
    delete: "Liste löschen",
  },
  clearQuestion: {
    one: "%{count} abgehakten Artikel löschen?",
    other: "%{count} abgehakte Artikel löschen?",
  },
  cleared: {
    one: "%{count} Artikel gelöscht",
    other: "%{count} Artikel gelöscht",
  },
  added: {
    one: "%{count} Artikel hinzugefügt",
    other: "%{count} Artikel hinzugefügt",
  },
  uncheckedAll: "Alle Haken entfernt",
  shareFailed: "Das Teilen hat nicht geklappt. Versuche es noch einmal.",
  listForm: {
    name: "Name der Liste",
    nameRequired: "Gib der Liste einen Namen.",
    create: "Liste anlegen",
  },
  itemForm: {
    title: "Artikel bearbeiten",
    openFor: "„%{name}“ bearbeiten",
    name: "Artikel",
    nameRequired: "Gib den Namen des Artikels ein.",
    quantity: "Menge",
    unit: "Einheit",
  },
  addBar: {
    label: "Neuer Artikel",
    placeholder: "Zum Beispiel „2 l Milch“",
    addSuggestion: "%{name} hinzufügen",
    rejected: {
      one: "Diese Zeile ist noch nicht auf der Liste. %{reason}",
      other: "%{count} Zeilen sind noch nicht auf der Liste. Zur ersten: %{reason}",
    },
  },
};
