import type { Translation } from "../../translationTypes";
import type { tasks as english } from "../en/tasks";

export const tasks: Translation<typeof english> = {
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
  },
};
