import type { Translation } from "../../translationTypes";
import type { tasks as english } from "../en/tasks";

export const tasks: Translation<typeof english> = {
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
  },
};
