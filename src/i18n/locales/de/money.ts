import type { Translation } from "../../translationTypes";
import type { money as english } from "../en/money";

export const money: Translation<typeof english> = {
  amount: "Betrag",
  currency: "Währung",
  searchCurrencies: "Name, Code oder Symbol suchen",
  suggestedCurrencies: "Vorschläge",
  otherCurrencies: "Weitere Währungen",
  noCurrency: {
    title: "Keine Währung gefunden",
    message: "Versuche es mit dem Code aus drei Buchstaben, etwa USD.",
    action: "Alle Währungen zeigen",
  },
  errors: {
    empty: "Gib den Betrag ein.",
    negative: "Schreib den Betrag ohne Minuszeichen.",
    zero: "Gib eine Zahl über 0 ein.",
    malformed: "Schreib die Zahl so: %{example}.",
    noDecimals: "Diese Währung hat keine Nachkommastellen. Gib eine ganze Zahl ein.",
    tooManyDecimals: "Verwende höchstens %{digits} Nachkommastellen.",
    tooLarge: "Gib eine Zahl bis %{maximum} ein.",
    ambiguous: "Meinst du %{first} oder %{second}? Gib es genau so ein.",
  },
};
