import type { IconName } from "../../components/Icon";
import { getPostponeOptions } from "../../domain/tasks/reschedule";
import type { Task } from "../../domain/tasks/task";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectToday } from "../../store/core/selectors";
import { moveTaskToTomorrow, skipTasks } from "../../store/tasks/rescheduleThunks";
import { useTheme } from "../../theme/ThemeContext";

export interface TaskAction {
  label: string;
  icon: IconName;
  /** Resolves to whether a change was stored. */
  onPress: () => Promise<boolean>;
}

/** "Move to tomorrow" and "Skip this time", where they apply. Simple mode has only the skip of a dose. */
export function usePostponeActions(task: Task): TaskAction[] {
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  const { isSimple } = useTheme();
  const { canMove, canSkip } = getPostponeOptions(task, useAppSelector(selectToday));

  const actions: TaskAction[] = [];
  if (canMove && !isSimple) {
    actions.push({
      label: t("tasks.actions.moveToTomorrow"),
      icon: "arrow-redo-outline",
      onPress: () => dispatch(moveTaskToTomorrow(task)),
    });
  }
  if (canSkip && (!isSimple || task.category === "medicine")) {
    actions.push({
      label: t("tasks.actions.skip"),
      icon: "play-skip-forward-outline",
      onPress: () => dispatch(skipTasks([task])),
    });
  }
  return actions;
}
