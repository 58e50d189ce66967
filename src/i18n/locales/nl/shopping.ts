import type { Translation } from "../../translationTypes";
import type { shopping as english } from "../en/shopping";

export const shopping: Translation<typeof english> = {
  newList: "Nieuwe lijst",
  startList: "Begin een lijst",
  noLists: {
    title: "Nog geen lijsten",
    message: "Noteer wat je nodig hebt en vink het af in de winkel.",
  },
  moreLists: {
    one: "Nog %{count} lijst",
    other: "Nog %{count} lijsten",
  },
  progress: "%{checkedCount} van %{itemCount} afgevinkt",
  namesAndMore: "%{names} en nog %{count}",
  noItemsYet: "Nog leeg",
  inBasket: "In het mandje",
  allInBasket: "Alles in het mandje",
  noItems: {
    title: "Wat heb je nodig?",
    message: "Typ hieronder een artikel of plak een hele lijst.",
  },
  menu: {
    open: "Meer",
    openFor: "Meer voor ‘%{name}’",
    clearChecked: "Afgevinkte verwijderen",
    uncheckAll: "Alle vinkjes weghalen",
    rename: "Naam wijzigen",
    delete: "Lijst verwijderen",
  },
  clearQuestion: {
    one: "%{count} afgevinkt artikel verwijderen?",
    other: "%{count} afgevinkte artikelen verwijderen?",
  },
  cleared: {
    one: "%{count} artikel verwijderd",
    other: "%{count} artikelen verwijderd",
  },
  added: {
    one: "%{count} artikel toegevoegd",
    other: "%{count} artikelen toegevoegd",
  },
  uncheckedAll: "Alle vinkjes weggehaald",
  shareFailed: "Delen is niet gelukt. Probeer het opnieuw.",
  listForm: {
    name: "Naam van de lijst",
    nameRequired: "Geef de lijst een naam.",
    create: "Lijst maken",
  },
  itemForm: {
    title: "Artikel bewerken",
    openFor: "‘%{name}’ bewerken",
    name: "Artikel",
    nameRequired: "Vul de naam van het artikel in.",
    quantity: "Hoeveelheid",
    unit: "Eenheid",
  },
  addBar: {
    label: "Nieuw artikel",
    placeholder: "Bijvoorbeeld ‘2 l melk’",
    addSuggestion: "%{name} toevoegen",
    rejected: {
      one: "Deze regel staat nog niet op de lijst. %{reason}",
      other: "%{count} regels staan nog niet op de lijst. Over de eerste: %{reason}",
    },
  },
};
