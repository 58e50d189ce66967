import type { Translation } from "../../translationTypes";
import type { documents as english } from "../en/documents";

export const documents: Translation<typeof english> = {
  new: "Nuovo documento",
  needsALook: "Da controllare",
  allInOrder: "Tutto in regola",
  nextExpiry: "Prossima scadenza: %{date}.",
  moreToCheck: {
    one: "Ancora %{count} da controllare",
    other: "Altri %{count} da controllare",
  },
  noExpiry: "Senza scadenza",
  ended: "Scadenza: %{date}",
  lastDay: "Oggi è l’ultimo giorno",
  daysLeft: {
    one: "Manca %{count} giorno",
    other: "Mancano %{count} giorni",
  },
  numberEndsIn: "numero che termina con %{suffix}",
  statuses: {
    valid: "Valido",
    expiresSoon: "In scadenza",
    expired: "Scaduto",
  },
  types: {
    passport: "Passaporto",
    id_card: "Carta d’identità",
    driving_licence: "Patente",
    insurance: "Assicurazione",
    vehicle: "Veicolo",
    health: "Salute",
    contract: "Contratto",
    other: "Altro",
  },
  empty: {
    title: "I tuoi documenti, tutti qui",
    message: "Aggiungi passaporto, patente o polizza: Nidelo ti avvisa prima della scadenza.",
    action: "Aggiungi un documento",
  },
  editor: {
    heading: "Documento",
    save: "Salva documento",
    type: "Tipo",
    title: "Titolo",
    titleMissing: "Aggiungi un titolo, oppure scegli un tipo qui sopra.",
    number: "Numero",
    show: "Mostra",
    showNumber: "Mostra il numero",
    hide: "Nascondi",
    hideNumber: "Nascondi il numero",
    expiry: "Scadenza",
    inYears: {
      one: "Tra %{count} anno",
      other: "Tra %{count} anni",
    },
    lead: "Promemoria",
    daysBefore: {
      one: "%{count} giorno prima",
      other: "%{count} giorni prima",
    },
    remindOnExpiry: "Avvisami anche il giorno della scadenza",
    backPhoto: "Foto del retro",
  },
  renewal: {
    action: "Rinnovato",
    description: "Aggiorna data, numero e foto",
    introduction: "Inserisci la nuova data per «%{title}». Cambia numero e foto, se sono nuovi anche quelli.",
    expiry: "Nuova scadenza",
    dateMissing: "Inserisci la nuova data di scadenza.",
    datePassed: "Questa data è già passata. Controlla l’anno.",
    saved: "Documento rinnovato: «%{title}»",
  },
};
