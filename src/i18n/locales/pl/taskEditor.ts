import type { Translation } from "../../translationTypes";
import type { taskEditor as english } from "../en/taskEditor";

export const taskEditor: Translation<typeof english> = {
  editTitle: "Edytuj zadanie",
  save: "Zapisz zadanie",
  title: "Co jest do zrobienia?",
  category: "Kategoria",
  moreCategories: "Więcej…",
  when: "Kiedy",
  nextWeek: "Za tydzień",
  repeat: "Powtarzaj",
  notes: "Notatki",
  movedTo: "Przeniesione tylko tym razem: %{when}",
  interval: {
    daily: "Co ile dni?",
    weekly: "Co ile tygodni?",
    monthly: "Co ile miesięcy?",
    yearly: "Co ile lat?",
  },
  weekdays: "W te dni",
  until: "Data końcowa",
  endsOnSave: "Do tej daty nie ma już nic do zrobienia. Zapisanie zakończy zadanie.",
  rule: {
    onWeekdays: "%{every}: %{weekdays}",
    onDay: "%{every}, %{day}. dnia miesiąca",
    onDayOrLast: "%{every}, %{day}. dnia lub ostatniego dnia krótszego miesiąca",
    onDate: "%{every}, %{date}",
    until: "%{rule}, do %{date}",
  },
  earlyReminder: {
    label: "Wcześniejsze przypomnienie",
    none: "Brak",
    hour: "Godzinę wcześniej",
    day: "Dzień wcześniej",
    threeDays: "3 dni wcześniej",
    week: "Tydzień wcześniej",
  },
  addTime: "Dodaj godzinę",
  alsoAt: "Także o %{time}",
  removeTime: "Usuń",
  remindAgain: "Przypomnij ponownie",
  remindAgainDescription: "Po 30 minutach, jeśli nie zaznaczysz",
  doseAlreadyTaken:
    "Dawka na ten dzień jest już zaznaczona jako przyjęta. Z tą datą znów czekałaby na przyjęcie.",
  history: {
    title: "Ostatnie dawki",
    takenAt: "Przyjęto o %{time}",
    takenOn: "Przyjęto %{date} o %{time}",
  },
  errors: {
    title: "Wpisz, co jest do zrobienia.",
    interval: "Wpisz liczbę całkowitą od 1 do %{maximum}.",
    until: "Wybierz datę końcową nie wcześniejszą niż data zadania.",
  },
};
