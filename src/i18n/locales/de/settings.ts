import type { Translation } from "../../translationTypes";
import type { settings as english } from "../en/settings";

export const settings: Translation<typeof english> = {
  sections: {
    general: "Allgemein",
    look: "Aussehen",
    data: "Deine Daten",
    about: "Über die App",
  },
  mode: "Modus",
  modes: {
    student: {
      name: "Schule & Uni",
      description: "Hausaufgaben, Prüfungen, Einkäufe und Ausgaben",
    },
    everyday: {
      name: "Alltag",
      description: "Rechnungen, Einkäufe, Belege und Dokumente",
    },
    simple: {
      name: "Einfach",
      description: "Große Schrift, große Tasten und eine Anruftaste",
    },
  },
  language: "Sprache",
  theme: "Hell oder dunkel",
  themes: {
    light: "Hell",
    dark: "Dunkel",
    system: "System",
  },
  colour: "Farbe",
  colours: {
    sky: "Himmelblau",
    teal: "Petrol",
    sage: "Salbei",
    olive: "Oliv",
    honey: "Honig",
    clay: "Terrakotta",
    rose: "Rosé",
    plum: "Pflaume",
    lavender: "Lavendel",
    slate: "Schiefer",
  },
  textSize: "Schriftgröße",
  textSizes: {
    normal: "Normal",
    large: "Groß",
    extraLarge: "Sehr groß",
  },
  highContrast: "Hoher Kontrast",
  simpleLook: "Der einfache Modus hat immer große Schrift und hohen Kontrast.",
  confirmDelete: "Vor dem Löschen fragen",
  contact: {
    title: "Notfallkontakt",
    explanation: "Für die Anruftaste im einfachen Modus",
    name: "Name",
    phone: "Telefonnummer",
    phoneMissing: "Trag die Telefonnummer dieser Person ein.",
    phoneUnreadable: "Trag eine vollständige Telefonnummer ein, ohne Buchstaben.",
  },
  version: "Version %{version}",
  privacy:
    "Deine Aufgaben, Listen, Belege, Dokumente und Fotos bleiben auf diesem Handy. Nidelo hat kein Konto, keine Werbung und keine Verbindung ins Internet. Nur was du teilst oder sicherst, verlässt das Handy.",
};
