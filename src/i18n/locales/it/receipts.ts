import type { Translation } from "../../translationTypes";
import type { receipts as english } from "../en/receipts";

export const receipts: Translation<typeof english> = {
  new: "Nuovo scontrino",
  add: "Aggiungi uno scontrino",
  edit: "Modifica scontrino",
  save: "Salva scontrino",
  count: {
    one: "%{count} scontrino",
    other: "%{count} scontrini",
  },
  shop: "Negozio",
  shopRequired: "Inserisci il nome del negozio.",
  useShop: "Usa %{shop}",
  category: "Categoria",
  month: "Mese",
  categories: {
    food: "Alimentari",
    household: "Casa",
    clothing: "Abbigliamento",
    electronics: "Elettronica",
    health: "Salute",
    transport: "Trasporti",
    leisure: "Tempo libero",
    other: "Altro",
  },
  search: "Cerca negozio o nota",
  filters: {
    allCategories: "Tutte le categorie",
    allMonths: "Tutti i mesi",
    allCurrencies: "Tutte le valute",
    warrantyActive: "In garanzia",
  },
  empty: {
    title: "Ancora nessuno scontrino",
    message: "Conservali in foto: li avrai a portata di mano quando serve la garanzia.",
  },
  noResults: {
    title: "Nessuno scontrino trovato",
    message: "Prova con un’altra parola o con meno filtri.",
    action: "Mostra tutti gli scontrini",
  },
  warranty: {
    ends: "Fine garanzia",
    length: "Durata della garanzia",
    none: "Nessuna",
    years: {
      one: "%{count} anno",
      other: "%{count} anni",
    },
    until: "Fine garanzia: %{date}",
    ended: "Garanzia scaduta",
    beforeDate: "Scegli un giorno a partire dalla data dello scontrino.",
    remind: "Avvisami %{days} giorni prima",
    remindDescription: "Comparirà anche nella Home.",
    ending: {
      one: "%{count} garanzia in scadenza",
      other: "%{count} garanzie in scadenza",
    },
  },
  export: {
    label: "Esporta in CSV",
    title: {
      one: "Esporta %{count} scontrino",
      other: "Esporta %{count} scontrini",
    },
    message: "L’elenco che vedi diventa un file CSV per il tuo foglio di calcolo. Le foto non sono incluse.",
    share: "Condividi il file",
    save: "Salva in una cartella",
    saved: "File CSV salvato",
    failed: "L’esportazione non è riuscita. Controlla che sul telefono ci sia spazio e riprova.",
  },
};
