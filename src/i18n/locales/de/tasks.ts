import type { Translation } from "../../translationTypes";
import type { tasks as english } from "../en/tasks";

export const tasks: Translation<typeof english> = {
  newTask: "Neue Aufgabe",
  addFirst: "Erste Aufgabe anlegen",
  allDay: "Ganztägig",
  snoozedUntil: "Erinnert wieder um %{time}",
  completedFor: "Für den %{date}",
  ended: "Beendet",
  filters: {
    label: "Anzeigen",
    open: "Offen",
    completed: "Erledigt",
  },
  groups: {
    overdue: "Überfällig",
    today: "Heute",
    tomorrow: "Morgen",
    thisWeek: "Diese Woche",
    later: "Später",
  },
  categories: {
    homework: "Hausaufgaben",
    exam: "Prüfung",
    bill: "Rechnung",
    medicine: "Medikament",
    appointment: "Termin",
    home: "Haushalt",
    subscription: "Abo",
    other: "Sonstiges",
  },
  repeats: {
    none: "Nie",
    daily: "Täglich",
    weekly: "Wöchentlich",
    monthly: "Monatlich",
    yearly: "Jährlich",
  },
  every: {
    daily: {
      one: "Jeden Tag",
      other: "Alle %{count} Tage",
    },
    weekly: {
      one: "Jede Woche",
      other: "Alle %{count} Wochen",
    },
    monthly: {
      one: "Jeden Monat",
      other: "Alle %{count} Monate",
    },
    yearly: {
      one: "Jedes Jahr",
      other: "Alle %{count} Jahre",
    },
  },
  actions: {
    done: "Erledigt",
    reopen: "Nicht erledigt",
    moveToToday: "Auf heute verschieben",
    moveToTomorrow: "Auf morgen verschieben",
    skip: "Diesmal auslassen",
  },
  skipQuestion: {
    title: {
      one: "Diese Aufgabe diesmal auslassen?",
      other: "Diese %{count} Aufgaben diesmal auslassen?",
    },
    message:
      "Regelmäßige Medikamente werden nie verschoben, und auch keine Aufgabe, die bis dahin wieder fällig ist. Spätere Termine bleiben, wie sie sind.",
  },
  empty: {
    title: "Noch keine Aufgaben",
    message: "Schreib es einmal auf, und Nidelo erinnert dich rechtzeitig.",
  },
  allDone: {
    title: "Alles erledigt",
    message: "Nichts wartet auf dich. Genieß die Ruhe.",
  },
  noCompleted: {
    title: "Noch nichts erledigt",
    message: "Was du abhakst, findest du hier wieder.",
  },
  card: {
    title: "Als Nächstes",
    overdue: {
      one: "%{count} überfällig",
      other: "%{count} überfällig",
    },
    more: {
      one: "%{count} weitere Aufgabe",
      other: "%{count} weitere Aufgaben",
    },
    addAnother: "Aufgabe anlegen",
    nothingToday: "Heute steht nichts an.",
  },
  dose: {
    takenToday: "Heute um %{time} genommen",
    otherTakenToday: "Dosis vom %{doseDate} heute um %{time} genommen",
    takenOnOtherDay: "Dosis vom %{doseDate} am %{date} um %{time} genommen",
  },
  whichDose: {
    title: "Welche Dosis hast du genommen?",
    message:
      "Eine frühere Dosis von „%{title}“ ist nicht als genommen markiert, und die heutige ist noch nicht fällig.",
  },
  laterDose: {
    title: "Diese Dosis ist nicht für heute",
    message:
      "Die nächste Dosis von „%{title}“ ist am %{date}. Wenn du sie jetzt als genommen markierst, kommt an dem Tag keine Erinnerung.",
    confirm: "%{date} als genommen markieren",
  },
  notices: {
    done: "„%{title}“ erledigt",
    doneWithNext: "„%{title}“ erledigt. Wieder am %{date}.",
    reopened: "„%{title}“ steht wieder auf deiner Liste",
    snoozed: "„%{title}“: nächste Erinnerung um %{time}",
    skippedWithNext: "„%{title}“ ausgelassen. Wieder am %{date}.",
    skipped: {
      one: "%{count} Aufgabe ausgelassen",
      other: "%{count} Aufgaben ausgelassen",
    },
    movedOne: {
      today: "„%{title}“ auf heute verschoben",
      tomorrow: "„%{title}“ auf morgen verschoben",
    },
    movedToToday: {
      one: "%{count} Aufgabe auf heute verschoben",
      other: "%{count} Aufgaben auf heute verschoben",
    },
    addToSpending: "Als Ausgabe erfassen",
    addedToSpending: "%{amount} als Ausgabe erfasst",
  },
};
