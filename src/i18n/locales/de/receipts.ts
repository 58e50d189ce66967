import type { Translation } from "../../translationTypes";
import type { receipts as english } from "../en/receipts";

export const receipts: Translation<typeof english> = {
  new: "Neuer Beleg",
  add: "Beleg hinzufügen",
  edit: "Beleg bearbeiten",
  save: "Beleg speichern",
  count: {
    one: "%{count} Beleg",
    other: "%{count} Belege",
  },
  shop: "Geschäft",
  shopRequired: "Gib den Namen des Geschäfts ein.",
  useShop: "%{shop} übernehmen",
  category: "Kategorie",
  month: "Monat",
  categories: {
    food: "Essen",
    household: "Haushalt",
    clothing: "Kleidung",
    electronics: "Elektronik",
    health: "Gesundheit",
    transport: "Mobilität",
    leisure: "Freizeit",
    other: "Sonstiges",
  },
  search: "Geschäft oder Notiz suchen",
  filters: {
    allCategories: "Alle Kategorien",
    allMonths: "Alle Monate",
    allCurrencies: "Alle Währungen",
    warrantyActive: "Garantie läuft",
  },
  empty: {
    title: "Noch keine Belege",
    message: "Fotografiere deine Belege, dann hast du sie im Garantiefall gleich zur Hand.",
  },
  noResults: {
    title: "Keine passenden Belege",
    message: "Versuche ein anderes Wort oder weniger Filter.",
    action: "Alle Belege zeigen",
  },
  warranty: {
    ends: "Garantie bis",
    length: "Dauer der Garantie",
    none: "Keine",
    years: {
      one: "%{count} Jahr",
      other: "%{count} Jahre",
    },
    until: "Garantie bis %{date}",
    ended: "Garantie abgelaufen",
    beforeDate: "Wähle einen Tag ab dem Datum des Belegs.",
    remind: "%{days} Tage vorher erinnern",
    remindDescription: "Sie steht dann auch auf der Startseite.",
    ending: {
      one: "%{count} Garantie endet bald",
      other: "%{count} Garantien enden bald",
    },
  },
  export: {
    label: "Als CSV exportieren",
    title: {
      one: "%{count} Beleg exportieren",
      other: "%{count} Belege exportieren",
    },
    message:
      "Was die Liste gerade zeigt, wird zu einer CSV-Datei für deine Tabellen. Fotos sind nicht dabei.",
    share: "Datei teilen",
    save: "In Ordner speichern",
    saved: "Die CSV-Datei ist gespeichert",
    failed:
      "Der Export hat nicht geklappt. Prüfe, ob auf deinem Handy Speicher frei ist, und versuche es noch einmal.",
  },
};
