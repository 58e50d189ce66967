import type { Translation } from "../../translationTypes";
import type { money as english } from "../en/money";

export const money: Translation<typeof english> = {
  amount: "Importo",
  currency: "Valuta",
  searchCurrencies: "Cerca nome, codice o simbolo",
  suggestedCurrencies: "Suggerite",
  otherCurrencies: "Altre valute",
  noCurrency: {
    title: "Nessuna valuta trovata",
    message: "Prova con il codice di tre lettere, come USD.",
    action: "Mostra tutte le valute",
  },
  errors: {
    empty: "Inserisci l’importo.",
    negative: "Scrivi l’importo senza il segno meno.",
    zero: "Usa un numero maggiore di 0.",
    malformed: "Scrivi il numero così: %{example}.",
    noDecimals: "Questa valuta non ha decimali. Usa un numero intero.",
    tooManyDecimals: "Usa al massimo %{digits} decimali.",
    tooLarge: "Usa un numero fino a %{maximum}.",
    ambiguous: "Intendi %{first} o %{second}? Scrivilo così.",
  },
};
