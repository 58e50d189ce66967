import { memo, type ReactNode } from "react";

import type { IconAction } from "../../components/controls/IconButton";
import { getDate } from "../../domain/dates";
import type { CompletedEntry } from "../../domain/tasks/history";
import { localizeInstant } from "../../domain/timeZones";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectTimeZone, selectToday } from "../../store/core/selectors";
import { reopenTask } from "../../store/tasks/completionThunks";
import { selectLatestCompletion } from "../../store/tasks/selectors";
import type { TaskDetail } from "./TaskDetails";
import { TaskRowLayout } from "./TaskRowLayout";
import { formatDueAt } from "./taskTexts";
import { useToggledRow, type FreezeList } from "./useFrozenList";

interface CompletedRowProps extends CompletedEntry {
  freezeList: FreezeList;
}

/** A done task, or a completion. Of a task's completions, only the latest can be reopened. */
export const CompletedRow = memo(function CompletedRow({
  id,
  task,
  completion,
  completedAt,
  freezeList,
}: CompletedRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const i18n = useI18n();
  const { t, formatNearDate } = i18n;
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const { isToggled, markToggled } = useToggledRow(id, freezeList);
  const canReopen = useAppSelector(
    (state) => !completion || selectLatestCompletion(state, task.id) === completion,
  );

  const localCompletedAt = localizeInstant(completedAt, timeZone);
  const details: TaskDetail[] = [{ text: formatDueAt(i18n, localCompletedAt, false, today) }];
  if (completion && getDate(completion.dueAt) !== getDate(localCompletedAt)) {
    const date = formatNearDate(getDate(completion.dueAt), today);
    details.push({ text: t("tasks.completedFor", { date }), icon: "repeat-outline" });
  } else if (!completion && task.repeat !== "none") {
    details.push({ text: t("tasks.ended"), icon: "repeat-outline" });
  }

  const reopenAction: IconAction = {
    label: t("tasks.actions.reopen"),
    icon: "arrow-undo-outline",
    onPress: () => {
      markToggled();
      void dispatch(reopenTask(task.id, completion?.id));
    },
  };
  return (
    <TaskRowLayout
      task={task}
      details={details}
      isChecked={!isToggled}
      toggle={canReopen || isToggled ? { ...reopenAction, isFilled: isToggled } : undefined}
      actions={canReopen ? [reopenAction] : []}
    />
  );
});
