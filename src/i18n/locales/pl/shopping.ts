import type { Translation } from "../../translationTypes";
import type { shopping as english } from "../en/shopping";

export const shopping: Translation<typeof english> = {
  newList: "Nowa lista",
  startList: "Utwórz listę zakupów",
  noLists: {
    title: "Nie ma jeszcze list",
    message: "Zapisz, czego potrzebujesz, i odhaczaj w sklepie.",
  },
  moreLists: {
    one: "Jeszcze %{count} lista",
    few: "Jeszcze %{count} listy",
    many: "Jeszcze %{count} list",
    other: "Jeszcze %{count} listy",
  },
  progress: "Odhaczono %{checkedCount} z %{itemCount}",
  namesAndMore: "%{names} i jeszcze %{count}",
  noItemsYet: "Jeszcze pusta",
  inBasket: "W koszyku",
  allInBasket: "Wszystko w koszyku",
  noItems: {
    title: "Czego potrzebujesz?",
    message: "Wpisz produkt poniżej albo wklej całą listę.",
  },
  menu: {
    open: "Więcej",
    openFor: "Więcej opcji listy „%{name}”",
    clearChecked: "Usuń odhaczone",
    uncheckAll: "Odznacz wszystko",
    rename: "Zmień nazwę listy",
    delete: "Usuń listę",
  },
  clearQuestion: {
    one: "Usunąć %{count} odhaczony produkt?",
    few: "Usunąć %{count} odhaczone produkty?",
    many: "Usunąć %{count} odhaczonych produktów?",
    other: "Usunąć %{count} odhaczonego produktu?",
  },
  cleared: {
    one: "Usunięto %{count} produkt",
    few: "Usunięto %{count} produkty",
    many: "Usunięto %{count} produktów",
    other: "Usunięto %{count} produktu",
  },
  added: {
    one: "Dodano %{count} produkt",
    few: "Dodano %{count} produkty",
    many: "Dodano %{count} produktów",
    other: "Dodano %{count} produktu",
  },
  uncheckedAll: "Odznaczono wszystko",
  shareFailed: "Nie udało się udostępnić. Spróbuj ponownie.",
  listForm: {
    name: "Nazwa listy",
    nameRequired: "Nadaj liście nazwę.",
    create: "Utwórz listę",
  },
  itemForm: {
    title: "Edytuj produkt",
    openFor: "Edytuj „%{name}”",
    name: "Produkt",
    nameRequired: "Wpisz nazwę produktu.",
    quantity: "Ilość",
    unit: "Jednostka",
  },
  addBar: {
    label: "Dodaj produkt",
    placeholder: "Na przykład „2 l mleka”",
    addSuggestion: "Dodaj: %{name}",
    rejected: {
      one: "Tego wiersza nie ma jeszcze na liście. %{reason}",
      few: "%{count} wierszy nie ma jeszcze na liście. Pierwszy z nich: %{reason}",
      many: "%{count} wierszy nie ma jeszcze na liście. Pierwszy z nich: %{reason}",
      other: "%{count} wierszy nie ma jeszcze na liście. Pierwszy z nich: %{reason}",
    },
  },
};
