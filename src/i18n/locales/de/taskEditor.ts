import type { Translation } from "../../translationTypes";
import type { taskEditor as english } from "../en/taskEditor";

export const taskEditor: Translation<typeof english> = {
  editTitle: "Aufgabe bearbeiten",
  save: "Aufgabe speichern",
  title: "Was steht an?",
  category: "Kategorie",
  moreCategories: "Mehr …",
  when: "Wann",
  nextWeek: "Nächste Woche",
  repeat: "Wiederholen",
  notes: "Notizen",
  movedTo: "Nur diesmal verschoben: %{when}",
  interval: {
    daily: "Abstand in Tagen",
    weekly: "Abstand in Wochen",
    monthly: "Abstand in Monaten",
    yearly: "Abstand in Jahren",
  },
  weekdays: "An diesen Tagen",
  until: "Enddatum",
  endsOnSave: "Bis zu diesem Datum steht nichts mehr an. Mit dem Speichern endet die Aufgabe.",
  rule: {
    onWeekdays: "%{every} am %{weekdays}",
    onDay: "%{every} am %{day}.",
    onDayOrLast: "%{every} am %{day}., in kürzeren Monaten am letzten Tag",
    onDate: "%{every} am %{date}",
    until: "%{rule}, bis zum %{date}",
  },
  earlyReminder: {
    label: "Vorab-Erinnerung",
    none: "Keine",
    hour: "1 Stunde vorher",
    day: "1 Tag vorher",
    threeDays: "3 Tage vorher",
    week: "1 Woche vorher",
  },
  addTime: "Weitere Uhrzeit",
  alsoAt: "Auch um %{time}",
  removeTime: "Entfernen",
  remindAgain: "Noch einmal erinnern",
  remindAgainDescription: "Nach 30 Minuten, falls noch offen",
  doseAlreadyTaken:
    "Für diesen Tag ist schon eine Dosis als genommen markiert. Mit diesem Datum wäre sie noch einmal fällig.",
  history: {
    title: "Zuletzt genommen",
    takenAt: "Um %{time} genommen",
    takenOn: "Am %{date} um %{time} genommen",
  },
  errors: {
    title: "Schreib kurz, was ansteht.",
    interval: "Gib eine ganze Zahl von 1 bis %{maximum} ein.",
    until: "Wähle ein Enddatum, das nicht vor dem Datum der Aufgabe liegt.",
  },
};
