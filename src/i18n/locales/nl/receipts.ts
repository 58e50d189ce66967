import type { Translation } from "../../translationTypes";
import type { receipts as english } from "../en/receipts";

export const receipts: Translation<typeof english> = {
  new: "Nieuwe bon",
  add: "Bon toevoegen",
  edit: "Bon bewerken",
  save: "Bon opslaan",
  count: {
    one: "%{count} bon",
    other: "%{count} bonnen",
  },
  shop: "Winkel",
  shopRequired: "Vul de naam van de winkel in.",
  useShop: "%{shop} gebruiken",
  category: "Categorie",
  month: "Maand",
  categories: {
    food: "Eten",
    household: "Huishouden",
    clothing: "Kleding",
    electronics: "Elektronica",
    health: "Gezondheid",
    transport: "Vervoer",
    leisure: "Vrije tijd",
    other: "Overig",
  },
  search: "Zoek winkel of notitie",
  filters: {
    allCategories: "Alle categorieën",
    allMonths: "Alle maanden",
    allCurrencies: "Alle valuta’s",
    warrantyActive: "Garantie loopt",
  },
  empty: {
    title: "Nog geen bonnen",
    message: "Bewaar er een foto van, dan heb je die bij de hand voor de garantie.",
  },
  noResults: {
    title: "Geen bonnen gevonden",
    message: "Probeer een ander woord of minder filters.",
    action: "Alle bonnen tonen",
  },
  warranty: {
    ends: "Garantie tot",
    length: "Duur van de garantie",
    none: "Geen",
    years: {
      one: "%{count} jaar",
      other: "%{count} jaar",
    },
    until: "Garantie tot %{date}",
    ended: "Garantie verlopen",
    beforeDate: "Kies een dag vanaf de datum van de bon.",
    remind: "%{days} dagen vooraf herinneren",
    remindDescription: "Je ziet de garantie dan ook op Start.",
    ending: {
      one: "%{count} garantie loopt bijna af",
      other: "%{count} garanties lopen bijna af",
    },
  },
  export: {
    label: "Exporteren als CSV",
    title: {
      one: "%{count} bon exporteren",
      other: "%{count} bonnen exporteren",
    },
    message: "Wat de lijst nu toont, wordt een CSV-bestand voor je spreadsheet. Foto’s gaan niet mee.",
    share: "Bestand delen",
    save: "Opslaan in een map",
    saved: "Het CSV-bestand is opgeslagen",
    failed: "Exporteren is niet gelukt. Kijk of er ruimte vrij is op je telefoon en probeer het opnieuw.",
  },
};
