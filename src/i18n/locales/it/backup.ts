import type { Translation } from "../../translationTypes";
import type { backup as english } from "../en/backup";

export const backup: Translation<typeof english> = {
  unencrypted: "Il backup non è cifrato. Chi ha il file può leggerlo, quindi conservalo in un posto sicuro.",
  keepOpen: "Tieni aperto Nidelo fino alla fine.",
  last: {
    never: "Ancora nessuno",
    today: "L’ultimo è di oggi",
    onDate: "Ultimo: %{date}",
  },
  reminder: {
    message: "Le tue ultime modifiche sono solo su questo telefono. Un backup le mette al sicuro.",
    action: "Fai un backup",
  },
  make: {
    action: "Fai un backup",
    progress: "Backup in corso…",
    ready: "Il backup è pronto",
    share: "Salva o condividi",
    saveToDirectory: "Salva in una cartella",
    saving: "Salvataggio in corso…",
    savedQuestion: "Hai salvato il backup?",
    savedExplanation: "Nidelo non vede dove è finito il file. È più al sicuro fuori da questo telefono.",
    saved: "Sì, è salvato",
    done: "Backup salvato",
    failed: "Il backup non è stato salvato",
    missingPhotos: {
      one: "%{count} foto non è leggibile e non è in questo backup.",
      other: "%{count} foto non sono leggibili e non sono in questo backup.",
    },
  },
  restore: {
    action: "Ripristina un backup",
    checking: "Controllo del backup…",
    question: "Ripristinare questo backup?",
    madeOn: "Data del backup: %{date}, %{time}",
    missingPhotos: {
      one: "Nel file manca %{count} foto. La sua voce viene ripristinata senza foto.",
      other: "Nel file mancano %{count} foto. Le loro voci vengono ripristinate senza foto.",
    },
    replacesEverything: "Sostituisce tutto ciò che c’è ora in Nidelo e non si può annullare.",
    backUpFirst: "Prima fai un backup",
    backedUp: "I dati attuali sono salvati in un backup.",
    confirm: "Ripristina",
    progress: "Ripristino in corso…",
    done: "Il backup è stato ripristinato",
    failed: "Non è cambiato nulla",
  },
  counts: {
    tasks: {
      one: "%{count} attività",
      other: "%{count} attività",
    },
    lists: {
      one: "%{count} lista",
      other: "%{count} liste",
    },
    items: {
      one: "%{count} articolo",
      other: "%{count} articoli",
    },
    receipts: {
      one: "%{count} scontrino",
      other: "%{count} scontrini",
    },
    documents: {
      one: "%{count} documento",
      other: "%{count} documenti",
    },
    photos: {
      one: "%{count} foto",
      other: "%{count} foto",
    },
  },
  positions: {
    tasks: "Attività %{number}",
    completions: "Ripetizione completata %{number}",
    lists: "Lista %{number}",
    items: "Articolo %{number}",
    itemHistory: "Suggerimento per la spesa %{number}",
    receipts: "Scontrino %{number}",
    documents: "Documento %{number}",
  },
  field: "Campo «%{field}»",
  failures: {
    notBackup: "Questo file non è un backup di Nidelo. Cerca un file il cui nome inizia con «nidelo-backup».",
    incomplete: "Questo backup è incompleto. Copia o scarica di nuovo il file, poi riprova.",
    damaged: "Questo backup è danneggiato. Prova con il file originale o con un backup precedente.",
    newerVersion: "Questo backup viene da una versione più recente di Nidelo. Aggiorna l’app, poi riprova.",
    invalidField: "Una voce di questo backup ha un dato mancante o non valido.",
    impossibleDate: "Una voce di questo backup ha una data o un’ora inesistente o illeggibile.",
    duplicateId: "Due voci di questo backup hanno lo stesso identificativo.",
    missingList: "Un articolo appartiene a una lista della spesa che non è in questo backup.",
    missingTask: "Una ripetizione completata appartiene a un’attività che non è in questo backup.",
    notEnoughSpace:
      "Questo backup richiede più spazio di quello libero sul telefono. Liberane un po’, poi riprova.",
    photoTooLarge: "Una foto supera i 16 MB consentiti in un backup.",
    recordTooLarge: "Una voce supera i 100 kB consentiti in un backup.",
    nestedTooDeeply: "Questo file ha più di 16 livelli annidati, cosa che non accade in un backup di Nidelo.",
    tooManyRecords: "Ci sono più delle 100.000 voci che un backup può contenere.",
    readFailed:
      "Non è stato possibile aprire il file. Salvalo prima su questo telefono, controlla lo spazio libero e riprova.",
    writeFailed: "Il telefono non è riuscito a salvare i dati. Controlla lo spazio libero, poi riprova.",
    shareFailed: "Non è stato possibile condividere. Riprova tra un attimo.",
    nothingReadable: "Al momento non è stato possibile leggere nulla. Riavvia il telefono, poi riprova.",
  },
};
