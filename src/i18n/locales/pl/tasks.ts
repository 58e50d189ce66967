import type { Translation } from "../../translationTypes";
import type { tasks as english } from "../en/tasks";

export const tasks: Translation<typeof english> = {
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
  },
};
