import type { Translation } from "../../translationTypes";
import type { taskEditor as english } from "../en/taskEditor";

export const taskEditor: Translation<typeof english> = {
  editTitle: "Modifica attività",
  save: "Salva attività",
  title: "Cosa c’è da fare?",
  category: "Categoria",
  moreCategories: "Altre…",
  when: "Quando",
  nextWeek: "Tra una settimana",
  repeat: "Ripeti",
  notes: "Note",
  movedTo: "Spostata solo questa volta: %{when}",
  interval: {
    daily: "Ogni quanti giorni?",
    weekly: "Ogni quante settimane?",
    monthly: "Ogni quanti mesi?",
    yearly: "Ogni quanti anni?",
  },
  weekdays: "In questi giorni",
  until: "Data di fine",
  endsOnSave: "Non resta nulla da fare entro questa data. Salvando, l’attività si conclude.",
  rule: {
    onWeekdays: "%{every}: %{weekdays}",
    onDay: "%{every}, il giorno %{day}",
    onDayOrLast: "%{every}, il giorno %{day} o l’ultimo se il mese è più corto",
    onDate: "%{every}, il giorno %{date}",
    until: "%{rule}, fino al giorno %{date}",
  },
  earlyReminder: {
    label: "Promemoria anticipato",
    none: "Nessuno",
    hour: "1 ora prima",
    day: "1 giorno prima",
    threeDays: "3 giorni prima",
    week: "1 settimana prima",
  },
  addTime: "Aggiungi un orario",
  alsoAt: "Anche alle %{time}",
  removeTime: "Rimuovi",
  remindAgain: "Ricordamelo di nuovo",
  remindAgainDescription: "Dopo 30 minuti, se non è fatto",
  doseAlreadyTaken:
    "Per questo giorno c’è già una dose segnata come presa. Con questa data risulterebbe di nuovo da prendere.",
  history: {
    title: "Ultime dosi",
    takenAt: "Preso alle %{time}",
    takenOn: "Preso il giorno %{date} alle %{time}",
  },
  errors: {
    title: "Scrivi cosa c’è da fare.",
    interval: "Scrivi un numero intero da 1 a %{maximum}.",
    until: "Scegli una data di fine non precedente a quella dell’attività.",
  },
};
