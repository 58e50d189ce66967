import type { Translation } from "../../translationTypes";
import type { receipts as english } from "../en/receipts";

export const receipts: Translation<typeof english> = {
  new: "Nowy paragon",
  add: "Dodaj paragon",
  edit: "Edytuj paragon",
  save: "Zapisz paragon",
  count: {
    one: "%{count} paragon",
    few: "%{count} paragony",
    many: "%{count} paragonów",
    other: "%{count} paragonu",
  },
  shop: "Sklep",
  shopRequired: "Wpisz nazwę sklepu.",
  useShop: "Wybierz: %{shop}",
  category: "Kategoria",
  month: "Miesiąc",
  categories: {
    food: "Jedzenie",
    household: "Dom",
    clothing: "Ubrania",
    electronics: "Elektronika",
    health: "Zdrowie",
    transport: "Transport",
    leisure: "Rozrywka",
    other: "Inne",
  },
  search: "Szukaj sklepu lub notatki",
  filters: {
    allCategories: "Wszystkie kategorie",
    allMonths: "Wszystkie miesiące",
    allCurrencies: "Wszystkie waluty",
    warrantyActive: "Na gwarancji",
  },
  empty: {
    title: "Nie ma jeszcze paragonów",
    message: "Zachowaj ich zdjęcia, a będą pod ręką, gdy przyda się gwarancja.",
  },
  noResults: {
    title: "Brak pasujących paragonów",
    message: "Spróbuj innego słowa lub wyłącz część filtrów.",
    action: "Pokaż wszystkie paragony",
  },
  warranty: {
    ends: "Koniec gwarancji",
    length: "Długość gwarancji",
    none: "Brak",
    years: {
      one: "%{count} rok",
      few: "%{count} lata",
      many: "%{count} lat",
      other: "%{count} roku",
    },
    until: "Gwarancja do %{date}",
    ended: "Gwarancja wygasła",
    beforeDate: "Wybierz dzień nie wcześniejszy niż data paragonu.",
    remind: "Przypomnij %{days} dni wcześniej",
    remindDescription: "Pojawi się wtedy też na ekranie Start.",
    ending: {
      one: "%{count} gwarancja wkrótce wygasa",
      few: "%{count} gwarancje wkrótce wygasają",
      many: "%{count} gwarancji wkrótce wygasa",
      other: "%{count} gwarancji wkrótce wygasa",
    },
  },
  export: {
    label: "Eksportuj do CSV",
    title: {
      one: "Eksportuj %{count} paragon",
      few: "Eksportuj %{count} paragony",
      many: "Eksportuj %{count} paragonów",
      other: "Eksportuj %{count} paragonu",
    },
    message:
      "To, co widać teraz na liście, trafi do pliku CSV dla arkusza kalkulacyjnego. Plik nie zawiera zdjęć.",
    share: "Udostępnij plik",
    save: "Zapisz w folderze",
    saved: "Zapisano plik CSV",
    failed: "Eksport się nie udał. Sprawdź, czy w telefonie jest wolne miejsce, i spróbuj ponownie.",
  },
};
