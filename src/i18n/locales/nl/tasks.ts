import type { Translation } from "../../translationTypes";
import type { tasks as english } from "../en/tasks";

export const tasks: Translation<typeof english> = {
  newTask: "Nieuwe taak",
  addFirst: "Voeg je eerste taak toe",
  allDay: "Hele dag",
  snoozedUntil: "Uitgesteld tot %{time}",
  completedFor: "Voor %{date}",
  ended: "Afgelopen",
  filters: {
    label: "Tonen",
    open: "Te doen",
    completed: "Afgerond",
  },
  groups: {
    overdue: "Te laat",
    today: "Vandaag",
    tomorrow: "Morgen",
    thisWeek: "Deze week",
    later: "Later",
  },
  categories: {
    homework: "Huiswerk",
    exam: "Toets",
    bill: "Rekening",
    medicine: "Medicijn",
    appointment: "Afspraak",
    home: "Huishouden",
    subscription: "Abonnement",
    other: "Overig",
  },
  repeats: {
    none: "Nooit",
    daily: "Dagelijks",
    weekly: "Wekelijks",
    monthly: "Maandelijks",
    yearly: "Jaarlijks",
  },
  every: {
    daily: {
      one: "Elke dag",
      other: "Elke %{count} dagen",
    },
    weekly: {
      one: "Elke week",
      other: "Elke %{count} weken",
    },
    monthly: {
      one: "Elke maand",
      other: "Elke %{count} maanden",
    },
    yearly: {
      one: "Elk jaar",
      other: "Elke %{count} jaar",
    },
  },
  actions: {
    done: "Gedaan",
    reopen: "Niet gedaan",
    moveToToday: "Naar vandaag",
    moveToTomorrow: "Naar morgen",
    skip: "Deze keer overslaan",
  },
  skipQuestion: {
    title: {
      one: "Deze taak een keer overslaan?",
      other: "Deze %{count} taken een keer overslaan?",
    },
    message:
      "Vaste medicijnen worden nooit verplaatst, en een taak die dan alweer aan de beurt is ook niet. Latere datums blijven gelijk.",
  },
  empty: {
    title: "Nog geen taken",
    message: "Schrijf het één keer op, en Nidelo herinnert je er op tijd aan.",
  },
  allDone: {
    title: "Alles gedaan",
    message: "Er wacht niets op je. Geniet van de rust.",
  },
  noCompleted: {
    title: "Nog niets afgerond",
    message: "De taken die je afvinkt, vind je hier terug.",
  },
  card: {
    title: "Hierna",
    overdue: {
      one: "%{count} te laat",
      other: "%{count} te laat",
    },
    more: {
      one: "Nog %{count} taak",
      other: "Nog %{count} taken",
    },
    addAnother: "Taak toevoegen",
    nothingToday: "Vandaag hoef je niets te doen.",
  },
  dose: {
    takenToday: "Vandaag om %{time} ingenomen",
    otherTakenToday: "Dosis van %{doseDate} vandaag om %{time} ingenomen",
    takenOnOtherDay: "Dosis van %{doseDate} ingenomen op %{date} om %{time}",
  },
  whichDose: {
    title: "Welke dosis heb je ingenomen?",
    message:
      "Een eerdere dosis van ‘%{title}’ is niet gemarkeerd als ingenomen, en het is nog geen tijd voor die van vandaag.",
  },
  laterDose: {
    title: "Deze dosis is niet voor vandaag",
    message:
      "De volgende dosis van ‘%{title}’ is op %{date}. Als je die nu markeert als ingenomen, krijg je die dag geen herinnering.",
    confirm: "%{date} markeren als ingenomen",
  },
  notices: {
    done: "‘%{title}’ is gedaan",
    doneWithNext: "‘%{title}’ is gedaan. Volgende keer op %{date}.",
    reopened: "‘%{title}’ staat weer op je lijst",
    snoozed: "‘%{title}’: nieuwe herinnering om %{time}",
    skippedWithNext: "‘%{title}’ overgeslagen. Volgende keer op %{date}.",
    skipped: {
      one: "%{count} taak overgeslagen",
      other: "%{count} taken overgeslagen",
    },
    movedOne: {
      today: "‘%{title}’ verplaatst naar vandaag",
      tomorrow: "‘%{title}’ verplaatst naar morgen",
    },
    movedToToday: {
      one: "%{count} taak verplaatst naar vandaag",
      other: "%{count} taken verplaatst naar vandaag",
    },
    addToSpending: "Toevoegen aan uitgaven",
    addedToSpending: "%{amount} toegevoegd aan je uitgaven",
  },
};
