import type { Translation } from "../../translationTypes";
import type { tasks as english } from "../en/tasks";

export const tasks: Translation<typeof english> = {
  newTask: "Nowe zadanie",
  addFirst: "Dodaj pierwsze zadanie",
  allDay: "Cały dzień",
  snoozedUntil: "Odłożone do %{time}",
  completedFor: "Z dnia %{date}",
  ended: "Zakończone",
  filters: {
    label: "Pokaż",
    open: "Do zrobienia",
    completed: "Zrobione",
  },
  groups: {
    overdue: "Zaległe",
    today: "Dziś",
    tomorrow: "Jutro",
    thisWeek: "W tym tygodniu",
    later: "Później",
  },
  categories: {
    homework: "Praca domowa",
    exam: "Egzamin",
    bill: "Rachunek",
    medicine: "Lek",
    appointment: "Wizyta",
    home: "Dom",
    subscription: "Subskrypcja",
    other: "Inne",
  },
  repeats: {
    none: "Nigdy",
    daily: "Codziennie",
    weekly: "Co tydzień",
    monthly: "Co miesiąc",
    yearly: "Co rok",
  },
  every: {
    daily: {
      one: "Codziennie",
      few: "Co %{count} dni",
      many: "Co %{count} dni",
      other: "Co %{count} dnia",
    },
    weekly: {
      one: "Co tydzień",
      few: "Co %{count} tygodnie",
      many: "Co %{count} tygodni",
      other: "Co %{count} tygodnia",
    },
    monthly: {
      one: "Co miesiąc",
      few: "Co %{count} miesiące",
      many: "Co %{count} miesięcy",
      other: "Co %{count} miesiąca",
    },
    yearly: {
      one: "Co rok",
      few: "Co %{count} lata",
      many: "Co %{count} lat",
      other: "Co %{count} roku",
    },
  },
  actions: {
    done: "Zrobione",
    reopen: "Niezrobione",
    moveToToday: "Przenieś na dziś",
    moveToTomorrow: "Przenieś na jutro",
    skip: "Pomiń tym razem",
  },
  skipQuestion: {
    title: {
      one: "Pominąć tym razem to zadanie?",
      few: "Pominąć tym razem %{count} zadania?",
      many: "Pominąć tym razem %{count} zadań?",
      other: "Pominąć tym razem %{count} zadania?",
    },
    message:
      "Nie przenosi się leków przyjmowanych regularnie ani zadań, które do tego czasu wypadają ponownie. Późniejsze terminy się nie zmienią.",
  },
  empty: {
    title: "Nie ma jeszcze zadań",
    message: "Zapisz raz, a Nidelo przypomni we właściwej chwili.",
  },
  allDone: {
    title: "Wszystko zrobione",
    message: "Nic na ciebie nie czeka. Ciesz się spokojem.",
  },
  noCompleted: {
    title: "Brak zrobionych zadań",
    message: "Tu trafiają zadania, które odhaczysz.",
  },
  card: {
    title: "Najbliższe",
    overdue: {
      one: "%{count} zaległe",
      few: "%{count} zaległe",
      many: "%{count} zaległych",
      other: "%{count} zaległego",
    },
    more: {
      one: "Jeszcze %{count} zadanie",
      few: "Jeszcze %{count} zadania",
      many: "Jeszcze %{count} zadań",
      other: "Jeszcze %{count} zadania",
    },
    addAnother: "Dodaj zadanie",
    nothingToday: "Na dziś nie ma nic do zrobienia.",
  },
  dose: {
    takenToday: "Przyjęto dziś o %{time}",
    otherTakenToday: "Dawkę z dnia %{doseDate} przyjęto dziś o %{time}",
    takenOnOtherDay: "Dawkę z dnia %{doseDate} przyjęto %{date} o %{time}",
  },
  whichDose: {
    title: "Którą dawkę zaznaczyć jako przyjętą?",
    message:
      "Wcześniejsza dawka leku „%{title}” nie jest zaznaczona jako przyjęta, a na dzisiejszą jeszcze nie pora.",
  },
  laterDose: {
    title: "Ta dawka nie jest na dziś",
    message:
      "Następna dawka leku „%{title}” wypada %{date}. Jeśli zaznaczysz ją teraz jako przyjętą, tego dnia nie będzie przypomnienia.",
    confirm: "Zaznacz jako przyjętą: %{date}",
  },
  notices: {
    done: "„%{title}”: zrobione",
    doneWithNext: "„%{title}”: zrobione. Następny termin: %{date}.",
    reopened: "„%{title}” wraca na listę",
    snoozed: "„%{title}”: kolejne przypomnienie o %{time}",
    skippedWithNext: "„%{title}”: pominięte. Następny termin: %{date}.",
    skipped: {
      one: "Pominięto %{count} zadanie",
      few: "Pominięto %{count} zadania",
      many: "Pominięto %{count} zadań",
      other: "Pominięto %{count} zadania",
    },
    movedOne: {
      today: "Przeniesiono „%{title}” na dziś",
      tomorrow: "Przeniesiono „%{title}” na jutro",
    },
    movedToToday: {
      one: "Przeniesiono %{count} zadanie na dziś",
      few: "Przeniesiono %{count} zadania na dziś",
      many: "Przeniesiono %{count} zadań na dziś",
      other: "Przeniesiono %{count} zadania na dziś",
    },
    addToSpending: "Dodaj do wydatków",
    addedToSpending: "Dodano do wydatków: %{amount}",
  },
};
