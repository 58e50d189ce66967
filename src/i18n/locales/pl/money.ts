import type { Translation } from "../../translationTypes";
import type { money as english } from "../en/money";

export const money: Translation<typeof english> = {
  amount: "Kwota",
  currency: "Waluta",
  searchCurrencies: "Szukaj nazwy, kodu lub symbolu",
  suggestedCurrencies: "Proponowane",
  otherCurrencies: "Inne waluty",
  noCurrency: {
    title: "Nie znaleziono waluty",
    message: "Spróbuj wpisać trzyliterowy kod, np. USD.",
    action: "Pokaż wszystkie waluty",
  },
  errors: {
    empty: "Wpisz kwotę.",
    negative: "Wpisz kwotę bez znaku minus.",
    zero: "Wpisz liczbę większą od 0.",
    malformed: "Wpisz liczbę w ten sposób: %{example}.",
    noDecimals: "W tej walucie nie ma miejsc po przecinku. Wpisz liczbę całkowitą.",
    tooManyDecimals: "Wpisz najwyżej %{digits} cyfry po przecinku.",
    tooLarge: "Wpisz liczbę nie większą niż %{maximum}.",
    ambiguous: "Chodzi o %{first} czy %{second}? Wpisz to właśnie tak.",
  },
};
