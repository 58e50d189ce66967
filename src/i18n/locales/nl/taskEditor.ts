import type { Translation } from "../../translationTypes";
import type { taskEditor as english } from "../en/taskEditor";

export const taskEditor: Translation<typeof english> = {
  editTitle: "Taak bewerken",
  save: "Taak opslaan",
  title: "Wat moet er gebeuren?",
  category: "Categorie",
  moreCategories: "Meer…",
  when: "Wanneer",
  nextWeek: "Volgende week",
  repeat: "Herhalen",
  notes: "Notities",
  movedTo: "Alleen deze keer verplaatst: %{when}",
  interval: {
    daily: "Om de hoeveel dagen?",
    weekly: "Om de hoeveel weken?",
    monthly: "Om de hoeveel maanden?",
    yearly: "Om de hoeveel jaar?",
  },
  weekdays: "Op deze dagen",
  until: "Einddatum",
  endsOnSave: "Tot en met deze datum staat er niets meer open. Als je opslaat, stopt de taak.",
  rule: {
    onWeekdays: "%{every} op %{weekdays}",
    onDay: "%{every} op de %{day}e",
    onDayOrLast: "%{every} op de %{day}e, of de laatste dag van een kortere maand",
    onDate: "%{every} op %{date}",
    until: "%{rule}, tot en met %{date}",
  },
  earlyReminder: {
    label: "Herinnering vooraf",
    none: "Geen",
    hour: "1 uur vooraf",
    day: "1 dag vooraf",
    threeDays: "3 dagen vooraf",
    week: "1 week vooraf",
  },
  addTime: "Nog een tijdstip",
  alsoAt: "Ook om %{time}",
  removeTime: "Weghalen",
  remindAgain: "Nog eens herinneren",
  remindAgainDescription: "Na 30 minuten, als het nog openstaat",
  doseAlreadyTaken:
    "Voor deze dag is al een dosis gemarkeerd als ingenomen. Met deze datum staat die opnieuw open.",
  history: {
    title: "Laatste doses",
    takenAt: "Ingenomen om %{time}",
    takenOn: "Ingenomen op %{date} om %{time}",
  },
  errors: {
    title: "Schrijf op wat er moet gebeuren.",
    interval: "Gebruik een heel getal van 1 tot en met %{maximum}.",
    until: "Kies een einddatum op of na de datum van de taak.",
  },
};
