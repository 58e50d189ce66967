import type { Translation } from "../../translationTypes";
import type { documents as english } from "../en/documents";

export const documents: Translation<typeof english> = {
  new: "Nieuw document",
  needsALook: "Even bekijken",
  allInOrder: "Alles in orde",
  nextExpiry: "Het eerstvolgende verloopt op %{date}.",
  moreToCheck: {
    one: "Nog %{count} om te bekijken",
    other: "Nog %{count} om te bekijken",
  },
  noExpiry: "Geen vervaldatum",
  ended: "Verlopen op %{date}",
  lastDay: "Vandaag laatste dag",
  daysLeft: {
    one: "Nog %{count} dag",
    other: "Nog %{count} dagen",
  },
  numberEndsIn: "nummer eindigt op %{suffix}",
  statuses: {
    valid: "Geldig",
    expiresSoon: "Verloopt bijna",
    expired: "Verlopen",
  },
  types: {
    passport: "Paspoort",
    id_card: "ID-kaart",
    driving_licence: "Rijbewijs",
    insurance: "Verzekering",
    vehicle: "Voertuig",
    health: "Gezondheid",
    contract: "Contract",
    other: "Overig",
  },
  empty: {
    title: "Je papieren op één plek",
    message:
      "Voeg een paspoort, rijbewijs of polis toe en Nidelo laat het je weten voordat er iets verloopt.",
    action: "Document toevoegen",
  },
  editor: {
    heading: "Document",
    save: "Document opslaan",
    type: "Soort",
    title: "Titel",
    titleMissing: "Vul een titel in of kies hierboven een soort.",
    number: "Nummer",
    show: "Tonen",
    showNumber: "Nummer tonen",
    hide: "Verbergen",
    hideNumber: "Nummer verbergen",
    expiry: "Geldig tot",
    inYears: {
      one: "Over %{count} jaar",
      other: "Over %{count} jaar",
    },
    lead: "Herinnering",
    daysBefore: {
      one: "%{count} dag vooraf",
      other: "%{count} dagen vooraf",
    },
    remindOnExpiry: "Ook op de vervaldag herinneren",
    backPhoto: "Foto van de achterkant",
  },
  renewal: {
    question: "Heb je al een nieuwe?",
    action: "Verlengd",
    description: "Werk de datum, het nummer en de foto bij",
    introduction:
      "Vul de nieuwe datum voor ‘%{title}’ in. Pas het nummer en de foto aan als die ook nieuw zijn.",
    expiry: "Nu geldig tot",
    dateMissing: "Vul de nieuwe vervaldatum in.",
    datePassed: "Die datum is al voorbij. Controleer het jaar.",
    saved: "‘%{title}’ verlengd",
  },
};
