import type { Translation } from "../../translationTypes";
import type { settings as english } from "../en/settings";

export const settings: Translation<typeof english> = {
  sections: {
    general: "Generali",
    look: "Aspetto",
    data: "I tuoi dati",
    about: "Informazioni",
  },
  mode: "Modalità",
  modes: {
    student: {
      name: "Studio",
      description: "Compiti, esami, spesa e uscite",
    },
    everyday: {
      name: "Quotidiana",
      description: "Bollette, spesa, scontrini e documenti",
    },
    simple: {
      name: "Semplice",
      description: "Testo grande, tasti grandi e chiamata con un tocco",
    },
  },
  language: "Lingua",
  theme: "Chiaro o scuro",
  themes: {
    light: "Chiaro",
    dark: "Scuro",
    system: "Sistema",
  },
  colour: "Colore",
  colours: {
    sky: "Cielo",
    teal: "Ottanio",
    sage: "Salvia",
    olive: "Oliva",
    honey: "Miele",
    clay: "Terracotta",
    rose: "Rosa",
    plum: "Prugna",
    lavender: "Lavanda",
    slate: "Ardesia",
  },
  textSize: "Dimensione del testo",
  textSizes: {
    normal: "Normale",
    large: "Grande",
    extraLarge: "Molto grande",
  },
  highContrast: "Contrasto elevato",
  simpleLook: "La modalità Semplice usa sempre testo grande e contrasto elevato.",
  confirmDelete: "Chiedi prima di eliminare",
  contact: {
    title: "Contatto di emergenza",
    explanation: "Per il tasto di chiamata della modalità Semplice",
    name: "Nome",
    phone: "Numero di telefono",
    phoneMissing: "Aggiungi il numero di questa persona.",
    phoneUnreadable: "Scrivi un solo numero completo, senza lettere.",
  },
  version: "Versione %{version}",
  privacy:
    "Attività, liste, scontrini, documenti e foto restano su questo telefono. Nidelo non ha account, pubblicità né connessione a Internet. Esce solo ciò che condividi o salvi in un backup.",
};
