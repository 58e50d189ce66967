import type { Translation } from "../../translationTypes";
import type { shopping as english } from "../en/shopping";

export const shopping: Translation<typeof english> = {
  newList: "Nuova lista",
  startList: "Crea una lista della spesa",
  noLists: {
    title: "Ancora nessuna lista",
    message: "Segna quello che ti serve e spuntalo in negozio.",
  },
  moreLists: {
    one: "Ancora %{count} lista",
    other: "Altre %{count} liste",
  },
  progress: "Spuntati: %{checkedCount} su %{itemCount}",
  namesAndMore: "%{names} e %{count} in più",
  noItemsYet: "Ancora vuota",
  inBasket: "Nel carrello",
  allInBasket: "Tutto nel carrello",
  noItems: {
    title: "Che cosa ti serve?",
    message: "Scrivi un articolo qui sotto o incolla un’intera lista.",
  },
  menu: {
    open: "Altro",
    openFor: "Altro per «%{name}»",
    clearChecked: "Elimina gli articoli spuntati",
    uncheckAll: "Togli tutte le spunte",
    rename: "Rinomina la lista",
    delete: "Elimina la lista",
  },
  clearQuestion: {
    one: "Eliminare %{count} articolo spuntato?",
    other: "Eliminare %{count} articoli spuntati?",
  },
  cleared: {
    one: "%{count} articolo eliminato",
    other: "%{count} articoli eliminati",
  },
  added: {
    one: "%{count} articolo aggiunto",
    other: "%{count} articoli aggiunti",
  },
  uncheckedAll: "Spunte tolte",
  shareFailed: "Non è stato possibile condividere. Riprova.",
  listForm: {
    name: "Nome della lista",
    nameRequired: "Dai un nome alla lista.",
    create: "Crea lista",
  },
  itemForm: {
    title: "Modifica articolo",
    openFor: "Modifica «%{name}»",
    name: "Articolo",
    nameRequired: "Scrivi il nome dell’articolo.",
    quantity: "Quantità",
    unit: "Unità",
  },
  addBar: {
    label: "Aggiungi un articolo",
    placeholder: "Per esempio «2 l di latte»",
    addSuggestion: "Aggiungi %{name}",
    rejected: {
      one: "Questa riga non è ancora nella lista. %{reason}",
      other: "%{count} righe non sono ancora nella lista. Per la prima: %{reason}",
    },
  },
};
