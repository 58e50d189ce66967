import type { ReactNode } from "react";

import { InlineButton } from "../../components/controls/InlineButton";
import { Dialog } from "../../components/overlays/Dialog";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { getDate } from "../../domain/dates";
import { getMoveTarget } from "../../domain/tasks/reschedule";
import type { Task } from "../../domain/tasks/task";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectNow } from "../../store/core/selectors";
import { moveTasksToToday, skipTasks } from "../../store/tasks/rescheduleThunks";

/** Moves the overdue tasks to today. Once only those that cannot move are left, it offers to skip them. */
export function OverdueAction({ tasks }: { tasks: readonly Task[] }): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  const showOverlay = useOverlay();
  const now = useAppSelector(selectNow).local;
  const canMove = (task: Task): boolean => getMoveTarget(task, getDate(now), now) !== undefined;

  const moveToToday = (): void => void dispatch(moveTasksToToday(tasks.filter(canMove)));
  const askToSkip = (): void => {
    showOverlay(
      <Dialog
        title={t("tasks.skipQuestion.title", { count: tasks.length })}
        message={t("tasks.skipQuestion.message")}
        actions={[{ label: t("tasks.actions.skip"), onPress: () => void dispatch(skipTasks(tasks)) }]}
      />,
    );
  };
  const action = tasks.some(canMove)
    ? { label: t("tasks.actions.moveToToday"), onPress: moveToToday }
    : { label: t("tasks.actions.skip"), onPress: askToSkip };

  return <InlineButton {...action} />;
}
