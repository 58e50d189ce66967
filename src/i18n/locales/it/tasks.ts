import type { Translation } from "../../translationTypes";
import type { tasks as english } from "../en/tasks";

export const tasks: Translation<typeof english> = {
  notices: {
    done: "“%{title}”: fatto",
    doneWithNext: "“%{title}”: fatto. Prossima volta: %{date}.",
    reopened: "“%{title}” è di nuovo nella tua lista",
    snoozed: "“%{title}”: nuovo promemoria alle %{time}",
    skippedWithNext: "“%{title}”: questa volta no. Prossima volta: %{date}.",
    skipped: {
      one: "%{count} attività saltata",
      other: "%{count} attività saltate",
    },
    movedOne: {
      today: "“%{title}” passa a oggi",
      tomorrow: "“%{title}” passa a domani",
    },
    movedToToday: {
      one: "%{count} attività spostata a oggi",
      other: "%{count} attività spostate a oggi",
    },
  },
};
