import type { Translation } from "../../translationTypes";
import type { recentlyDeleted as english } from "../en/recentlyDeleted";

export const recentlyDeleted: Translation<typeof english> = {
  title: "Ostatnio usunięte",
  explanation: "To, co usuniesz, zostaje tu przez 30 dni. Potem znika na zawsze, razem ze zdjęciami.",
  nothing: {
    title: "Nic tu nie ma",
    message: "To, co usuniesz, poczeka tu 30 dni na wypadek zmiany zdania.",
  },
  daysLeft: {
    one: "Jeszcze %{count} dzień",
    few: "Jeszcze %{count} dni",
    many: "Jeszcze %{count} dni",
    other: "Jeszcze %{count} dnia",
  },
  kinds: {
    tasks: "Zadanie",
    lists: "Lista zakupów",
    items: "Zakupy",
    receipts: "Paragon",
    documents: "Dokument",
  },
  lockedDocument: "Zablokowany dokument",
  restore: "Przywróć",
  restored: "Przywrócono „%{name}”",
  restoredToList: "Przywrócono „%{name}” na listę „%{listName}”",
  listReturnsToo: "Lista „%{listName}” też została usunięta i również wróci.",
  fallbackListName: "Przywrócone",
  purge: "Usuń na zawsze",
  purgeQuestion: "Usunąć „%{name}” na zawsze?",
  purgeWarning: "Tego nie da się cofnąć. Ewentualne zdjęcia też znikną na zawsze.",
  purged: "Usunięto na zawsze",
  purgeAll: "Usuń wszystko",
  purgeAllQuestion: "Usunąć stąd wszystko na zawsze?",
};
