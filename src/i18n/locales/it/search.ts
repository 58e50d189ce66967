import type { Translation } from "../../translationTypes";
import type { search as english } from "../en/search";

export const search: Translation<typeof english> = {
  label: "Cerca ovunque",
  firstUse: {
    title: "Che cosa cerchi?",
    message: "Trova un’attività, un articolo o uno scontrino dal nome o dalla nota.",
    messageWithDocuments:
      "Trova un’attività, un articolo, uno scontrino o un documento dal nome o dalla nota.",
  },
  noResults: {
    title: "Nessun risultato",
    message: "Prova un’altra parola, o solo una parte.",
  },
  noUnlockedResults: "Nessun risultato al di fuori dei documenti.",
  resultCount: {
    one: "%{count} risultato",
    other: "%{count} risultati",
  },
  showAll: "Mostra tutto (%{count})",
};
