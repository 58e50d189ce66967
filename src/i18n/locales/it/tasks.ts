import type { Translation } from "../../translationTypes";
import type { tasks as english } from "../en/tasks";

export const tasks: Translation<typeof english> = {
  newTask: "Nuova attività",
  addFirst: "Aggiungi la prima attività",
  allDay: "Tutto il giorno",
  snoozedUntil: "Nuovo promemoria alle %{time}",
  completedFor: "Per il giorno %{date}",
  ended: "Conclusa",
  filters: {
    label: "Mostra",
    open: "Da fare",
    completed: "Completate",
  },
  groups: {
    overdue: "In ritardo",
    today: "Oggi",
    tomorrow: "Domani",
    thisWeek: "Questa settimana",
    later: "Più avanti",
  },
  categories: {
    homework: "Compiti",
    exam: "Esame",
    bill: "Bolletta",
    medicine: "Farmaco",
    appointment: "Appuntamento",
    home: "Casa",
    subscription: "Abbonamento",
    other: "Altro",
  },
  repeats: {
    none: "Mai",
    daily: "Ogni giorno",
    weekly: "Ogni settimana",
    monthly: "Ogni mese",
    yearly: "Ogni anno",
  },
  every: {
    daily: {
      one: "Ogni giorno",
      other: "Ogni %{count} giorni",
    },
    weekly: {
      one: "Ogni settimana",
      other: "Ogni %{count} settimane",
    },
    monthly: {
      one: "Ogni mese",
      other: "Ogni %{count} mesi",
    },
    yearly: {
      one: "Ogni anno",
      other: "Ogni %{count} anni",
    },
  },
  actions: {
    done: "Fatto",
    reopen: "Da fare",
    moveToToday: "Sposta a oggi",
    moveToTomorrow: "Sposta a domani",
    skip: "Salta questa volta",
  },
  skipQuestion: {
    title: {
      one: "Saltare l’attività per questa volta?",
      other: "Saltare %{count} attività per questa volta?",
    },
    message:
      "I farmaci abituali non si spostano mai, e nemmeno le attività che per allora si ripetono già. Le altre date restano uguali.",
  },
  empty: {
    title: "Ancora nessuna attività",
    message: "Scrivilo una volta e Nidelo te lo ricorda al momento giusto.",
  },
  allDone: {
    title: "Tutto fatto",
    message: "Non c’è nulla in sospeso. Goditi la calma.",
  },
  noCompleted: {
    title: "Ancora nulla di completato",
    message: "Le attività che spunti restano qui.",
  },
  card: {
    title: "In arrivo",
    overdue: {
      one: "%{count} in ritardo",
      other: "%{count} in ritardo",
    },
    more: {
      one: "Ancora %{count} attività",
      other: "Altre %{count} attività",
    },
    addAnother: "Aggiungi un’attività",
    nothingToday: "Oggi non c’è nulla da fare.",
  },
  dose: {
    takenToday: "Preso oggi alle %{time}",
    otherTakenToday: "Dose del giorno %{doseDate} presa oggi alle %{time}",
    takenOnOtherDay: "Dose del giorno %{doseDate} presa il giorno %{date} alle %{time}",
  },
  whichDose: {
    title: "Quale dose hai preso?",
    message:
      "Una dose precedente di «%{title}» non è segnata come presa, e non è ancora l’ora di quella di oggi.",
  },
  laterDose: {
    title: "Questa dose non è per oggi",
    message:
      "La prossima dose di «%{title}» è prevista per il giorno %{date}. Se la segni ora come presa, quel giorno non ci sarà il promemoria.",
    confirm: "Segna come presa: %{date}",
  },
  notices: {
    done: "«%{title}»: fatto",
    doneWithNext: "«%{title}»: fatto. Prossima volta: %{date}.",
    reopened: "«%{title}» è di nuovo nella tua lista",
    snoozed: "«%{title}»: nuovo promemoria alle %{time}",
    skippedWithNext: "«%{title}»: questa volta no. Prossima volta: %{date}.",
    skipped: {
      one: "%{count} attività saltata",
      other: "%{count} attività saltate",
    },
    movedOne: {
      today: "«%{title}» passa a oggi",
      tomorrow: "«%{title}» passa a domani",
    },
    movedToToday: {
      one: "%{count} attività spostata a oggi",
      other: "%{count} attività spostate a oggi",
    },
    addToSpending: "Aggiungi alle uscite",
    addedToSpending: "Uscita aggiunta: %{amount}",
  },
};
