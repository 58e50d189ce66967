import type { Translation } from "../../translationTypes";
import type { documents as english } from "../en/documents";

export const documents: Translation<typeof english> = {
  new: "Neues Dokument",
  needsALook: "Bitte prüfen",
  allInOrder: "Alles in Ordnung",
  nextExpiry: "Das nächste läuft am %{date} ab.",
  moreToCheck: {
    one: "%{count} weiteres zu prüfen",
    other: "%{count} weitere zu prüfen",
  },
  noExpiry: "Kein Ablaufdatum",
  ended: "Endete am %{date}",
  lastDay: "Heute letzter Tag",
  daysLeft: {
    one: "Noch %{count} Tag",
    other: "Noch %{count} Tage",
  },
  numberEndsIn: "Nummer endet auf %{suffix}",
  statuses: {
    valid: "Gültig",
    expiresSoon: "Läuft bald ab",
    expired: "Abgelaufen",
  },
  types: {
    passport: "Reisepass",
    id_card: "Ausweis",
    driving_licence: "Führerschein",
    insurance: "Versicherung",
    vehicle: "Fahrzeug",
    health: "Gesundheit",
    contract: "Vertrag",
    other: "Sonstiges",
  },
  empty: {
    title: "Deine Papiere an einem Ort",
    message: "Füge Pass, Führerschein oder Versicherung hinzu, und Nidelo erinnert dich vor dem Ablauf.",
    action: "Dokument hinzufügen",
  },
  editor: {
    heading: "Dokument",
    save: "Dokument speichern",
    type: "Art",
    title: "Titel",
    titleMissing: "Gib einen Titel ein oder wähle oben eine Art.",
    number: "Nummer",
    show: "Zeigen",
    showNumber: "Nummer zeigen",
    hide: "Verbergen",
    hideNumber: "Nummer verbergen",
    expiry: "Gültig bis",
    inYears: {
      one: "In %{count} Jahr",
      other: "In %{count} Jahren",
    },
    lead: "Erinnerung",
    daysBefore: {
      one: "%{count} Tag vorher",
      other: "%{count} Tage vorher",
    },
    remindOnExpiry: "Auch am Ablauftag erinnern",
    backPhoto: "Foto der Rückseite",
  },
  renewal: {
    action: "Verlängert",
    description: "Datum, Nummer und Foto aktualisieren",
    introduction: "Trag das neue Datum für „%{title}“ ein. Ändere Nummer und Foto, falls auch sie neu sind.",
    expiry: "Jetzt gültig bis",
    dateMissing: "Trag das neue Ablaufdatum ein.",
    datePassed: "Dieses Datum ist schon vorbei. Prüfe das Jahr.",
    saved: "„%{title}“ verlängert",
  },
};
