import type { Translation } from "../../translationTypes";
import type { money as english } from "../en/money";

export const money: Translation<typeof english> = {
  amount: "Bedrag",
  currency: "Valuta",
  searchCurrencies: "Zoek naam, code of symbool",
  suggestedCurrencies: "Suggesties",
  otherCurrencies: "Andere valuta’s",
  noCurrency: {
    title: "Geen valuta gevonden",
    message: "Probeer de code van drie letters, zoals USD.",
    action: "Alle valuta’s tonen",
  },
  errors: {
    empty: "Vul het bedrag in.",
    negative: "Schrijf het bedrag zonder minteken.",
    zero: "Gebruik een getal boven 0.",
    malformed: "Schrijf het getal zo: %{example}.",
    noDecimals: "Deze valuta heeft geen decimalen. Gebruik een heel getal.",
    tooManyDecimals: "Gebruik hoogstens %{digits} decimalen.",
    tooLarge: "Gebruik een getal tot en met %{maximum}.",
    ambiguous: "Bedoel je %{first} of %{second}? Typ het precies zo.",
  },
};
