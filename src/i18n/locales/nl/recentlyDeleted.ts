import type { Translation } from "../../translationTypes";
import type { recentlyDeleted as english } from "../en/recentlyDeleted";

export const recentlyDeleted: Translation<typeof english> = {
  title: "Onlangs verwijderd",
  explanation: "Wat je verwijdert, blijft hier 30 dagen. Daarna is het voorgoed weg, ook de foto’s.",
  nothing: {
    title: "Hier staat niets",
    message: "Wat je verwijdert, wacht hier 30 dagen, voor als je het terug wilt.",
  },
  daysLeft: {
    one: "Nog %{count} dag",
    other: "Nog %{count} dagen",
  },
  kinds: {
    tasks: "Taak",
    lists: "Lijst",
    items: "Boodschappen",
    receipts: "Bon",
    documents: "Document",
  },
  lockedDocument: "Vergrendeld document",
  restore: "Terugzetten",
  restored: "‘%{name}’ is terug",
  restoredToList: "‘%{name}’ is terug, op de lijst ‘%{listName}’",
  listReturnsToo: "De lijst ‘%{listName}’ is ook verwijderd en komt mee terug.",
  fallbackListName: "Teruggezet",
  purge: "Voorgoed verwijderen",
  purgeQuestion: "‘%{name}’ voorgoed verwijderen?",
  purgeWarning: "Dit kun je niet ongedaan maken. Ook eventuele foto’s zijn dan voorgoed weg.",
  purged: "Voorgoed verwijderd",
  purgeAll: "Alles verwijderen",
  purgeAllQuestion: "Alles hier voorgoed verwijderen?",
};
