import type { Translation } from "../../translationTypes";
import type { tasks as english } from "../en/tasks";

export const tasks: Translation<typeof english> = {
  notices: {
    done: "«%{title}»: hecho",
    doneWithNext: "«%{title}»: hecho. La próxima vez, el %{date}.",
    reopened: "«%{title}» vuelve a tu lista",
    snoozed: "«%{title}»: nuevo aviso, %{time}",
    skippedWithNext: "«%{title}»: esta vez no. La próxima, el %{date}.",
    skipped: {
      one: "%{count} tarea omitida",
      other: "%{count} tareas omitidas",
    },
    movedOne: {
      today: "«%{title}» pasa a hoy",
      tomorrow: "«%{title}» pasa a mañana",
    },
    movedToToday: {
      one: "%{count} tarea pasa a hoy",
      other: "%{count} tareas pasan a hoy",
    },
  },
};
