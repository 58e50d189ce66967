import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../components/controls/Button";
import { Banner } from "../../../components/feedback/Banner";
import { getDate } from "../../../domain/dates";
import { getEffectiveDueAt, type Task } from "../../../domain/tasks/task";
import { useAppDispatch, useAppSelector } from "../../../hooks/storeHooks";
import { useDiscardDialog } from "../../../hooks/useDiscardDialog";
import { useI18n } from "../../../i18n/I18nContext";
import { selectToday } from "../../../store/core/selectors";
import { completeTask, reopenTask } from "../../../store/tasks/completionThunks";
import { selectLatestCompletion } from "../../../store/tasks/selectors";
import { SPACING } from "../../../theme/tokens";
import { useFrozenList } from "../useFrozenList";
import { usePostponeActions, type TaskAction } from "../usePostponeActions";
import { useDoseDetail } from "../useTaskDetails";

interface OccurrenceActionsProps {
  task: Task;
  isDirty: boolean;
  closeAfter: (isStored: Promise<boolean>) => void;
}

/** Acts on the open occurrence, which may change while the editor stays open. Each action closes the editor. */
export function OccurrenceActions({ task, isDirty, closeAfter }: OccurrenceActionsProps): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  const askToDiscard = useDiscardDialog();
  const today = useAppSelector(selectToday);
  const latestCompletion = useAppSelector((state) => selectLatestCompletion(state, task.id));
  const doseDetail = useDoseDetail(task);
  // The second press of a double tap must meet the same occurrence as the first.
  const { shownValue: shownTask, freezeList } = useFrozenList(task);
  const postponeActions = usePostponeActions(shownTask);

  const doneAction: TaskAction = {
    label: t("tasks.actions.done"),
    icon: "checkmark",
    onPress: () => dispatch(completeTask({ taskId: task.id, dueAt: shownTask.dueAt })),
  };
  const endingCompletion = latestCompletion?.completedAt === task.completedAt ? latestCompletion : undefined;
  const reopenAction: TaskAction = {
    label: t("tasks.actions.reopen"),
    icon: "arrow-undo-outline",
    onPress: () => dispatch(reopenTask(task.id, endingCompletion?.id)),
  };
  // Beside "Taken today", a Done or Skip for a later day's dose would be read as today's.
  const isLaterDose = task.category === "medicine" && getDate(getEffectiveDueAt(shownTask)) > today;
  const openActions = isLaterDose ? [] : [doneAction, ...postponeActions];
  const isUnchanged =
    task.status === shownTask.status && getEffectiveDueAt(task) === getEffectiveDueAt(shownTask);
  const actions = shownTask.status === "done" ? [reopenAction] : openActions;

  return (
    <>
      {doseDetail && <Banner tone="success" icon="checkmark-circle" message={doseDetail.text} />}
      {isUnchanged && actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ onPress, ...action }) => {
            const runAction = (): void => {
              freezeList();
              closeAfter(onPress());
            };
            return (
              <Button
                key={action.label}
                {...action}
                variant="tonal"
                onPress={isDirty ? () => askToDiscard(runAction) : runAction}
                style={styles.action}
              />
            );
          })}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: "100%" },
});
