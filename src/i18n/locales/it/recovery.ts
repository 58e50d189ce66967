import type { Translation } from "../../translationTypes";
import type { recovery as english } from "../en/recovery";

export const recovery: Translation<typeof english> = {
  failures: {
    unreadable: {
      title: "Non è stato possibile aprire i dati",
      message: "Nidelo non ha modificato né eliminato nulla. Spesso basta riavviare il telefono.",
    },
    missingIndex: {
      title: "Manca una parte dei tuoi dati",
      message:
        "Nidelo ne ha trovato solo una parte, forse per un ripristino interrotto. Ciò che resta è intatto.",
    },
    newerVersion: {
      title: "Nidelo va aggiornato",
      message:
        "I tuoi dati vengono da una versione più recente. Sono ancora tutti qui e si apriranno dopo l’aggiornamento.",
    },
  },
  retryFailed: "I tuoi dati continuano a non aprirsi.",
  export: "Esporta ciò che è leggibile",
  exportReady: "Ecco cosa è stato possibile leggere",
  recoveredList: "Articoli recuperati",
  recoveredPhoto: "Foto recuperata %{number}",
  startAgain: {
    action: "Ricomincia",
    question: "Ricominciare con l’app vuota?",
    explanation: "Ciò che resta, foto comprese, sarà eliminato per sempre. Per conservarlo, prima esportalo.",
    confirm: "Elimina e ricomincia",
  },
  invalidRecords: {
    one: "%{count} voce non è leggibile, quindi non compare e non ti avvisa. Tutto il resto è a posto.",
    other:
      "%{count} voci non sono leggibili, quindi non compaiono e non ti avvisano. Tutto il resto è a posto.",
  },
};
