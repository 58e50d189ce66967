import type { Translation } from "../../translationTypes";
import type { recentlyDeleted as english } from "../en/recentlyDeleted";

export const recentlyDeleted: Translation<typeof english> = {
  title: "Eliminati di recente",
  explanation: "Ciò che elimini resta qui per 30 giorni. Poi sparisce per sempre, foto comprese.",
  nothing: {
    title: "Qui non c’è niente",
    message: "Ciò che elimini resta qui per 30 giorni, nel caso tu voglia recuperarlo.",
  },
  daysLeft: {
    one: "Ancora %{count} giorno",
    other: "Ancora %{count} giorni",
  },
  kinds: {
    tasks: "Attività",
    lists: "Lista della spesa",
    items: "Spesa",
    receipts: "Scontrino",
    documents: "Documento",
  },
  lockedDocument: "Documento bloccato",
  restore: "Recupera",
  restored: "Hai recuperato «%{name}»",
  restoredToList: "Hai recuperato «%{name}» nella lista «%{listName}»",
  listReturnsToo: "Anche la lista «%{listName}» è stata eliminata e verrà recuperata.",
  fallbackListName: "Articoli recuperati",
  purge: "Elimina per sempre",
  purgeQuestion: "Eliminare «%{name}» per sempre?",
  purgeWarning: "Non si può annullare. Anche le eventuali foto spariscono per sempre.",
  purged: "Eliminato per sempre",
  purgeAll: "Elimina tutto",
  purgeAllQuestion: "Eliminare tutto per sempre?",
};
