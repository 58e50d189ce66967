import type { Translation } from "../../translationTypes";
import type { tasks as english } from "../en/tasks";

export const tasks: Translation<typeof english> = {
  notices: {
    done: "« %{title} » : c’est fait",
    doneWithNext: "« %{title} » : c’est fait. Prochaine fois le %{date}.",
    reopened: "« %{title} » est de retour dans votre liste",
    snoozed: "« %{title} » : nouveau rappel à %{time}",
    skippedWithNext: "« %{title} » : pas cette fois. Prochaine fois le %{date}.",
    skipped: {
      one: "%{count} tâche passée",
      other: "%{count} tâches passées",
    },
    movedOne: {
      today: "« %{title} » passe à aujourd’hui",
      tomorrow: "« %{title} » passe à demain",
    },
    movedToToday: {
      one: "%{count} tâche reportée à aujourd’hui",
      other: "%{count} tâches reportées à aujourd’hui",
    },
  },
};
