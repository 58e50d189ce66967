import { memo, type ReactNode } from "react";
import Animated from "react-native-reanimated";

import type { IconAction } from "../../components/controls/IconButton";
import { SwipeableRow } from "../../components/lists/SwipeableRow";
import { MenuSheet } from "../../components/overlays/MenuSheet";
import { useOverlay } from "../../components/overlays/OverlayHost";
import type { Task } from "../../domain/tasks/task";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useDeleteRecords } from "../../hooks/useDeleteRecords";
import { useI18n } from "../../i18n/I18nContext";
import { useServices } from "../../services/ServicesContext";
import { completeTask } from "../../store/tasks/completionThunks";
import { useTheme } from "../../theme/ThemeContext";
import { TaskRowLayout } from "./TaskRowLayout";
import { LIST_FREEZE_MS, useToggledRow, type FreezeList } from "./useFrozenList";
import { usePostponeActions } from "./usePostponeActions";
import { useTaskDetails } from "./useTaskDetails";

interface TaskRowProps {
  task: Task;
  freezeList: FreezeList;
  /** Leaves out "Today" and "Tomorrow". */
  isUnderDayHeading?: boolean;
}

/** An open task. Simple mode has no gestures, which unsteady hands would trigger by accident. */
export const TaskRow = memo(function TaskRow({
  task,
  freezeList,
  isUnderDayHeading = false,
}: TaskRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const { t } = useI18n();
  const { haptics } = useServices();
  const { isSimple, motionDuration } = useTheme();
  const showOverlay = useOverlay();
  const deleteRecords = useDeleteRecords();
  const details = useTaskDetails(task, isUnderDayHeading);
  const postponeActions = usePostponeActions(task);
  const { isToggled, markToggled } = useToggledRow(task.id, freezeList);

  const doneAction: IconAction = {
    label: t("tasks.actions.done"),
    icon: "checkmark",
    onPress: () => {
      haptics.playLightImpact();
      markToggled();
      void dispatch(completeTask({ taskId: task.id, dueAt: task.dueAt }));
    },
  };
  const deleteAction = {
    label: t("common.delete"),
    icon: "trash-outline",
    isDestructive: true,
    onPress: () => {
      haptics.playLightImpact();
      void deleteRecords({ collection: "tasks", ids: [task.id], name: task.title });
    },
  } as const;
  const actions = [doneAction, ...postponeActions, deleteAction];

  const renderRow = (isDisabled: boolean): ReactNode => (
    <TaskRowLayout
      task={task}
      details={details}
      isChecked={isToggled}
      isDisabled={isDisabled}
      toggle={{ ...doneAction, isFilled: isToggled }}
      actions={actions}
      onLongPress={
        isSimple ? undefined : () => showOverlay(<MenuSheet title={task.title} actions={actions} />)
      }
    />
  );
  if (isSimple) {
    return renderRow(false);
  }
  const isLeaving = isToggled && motionDuration > 0;
  return (
    <SwipeableRow
      recordId={task.id}
      rightSwipe={{ ...doneAction, icon: "checkmark-circle", tone: "success" }}
      leftSwipe={{ ...deleteAction, tone: "error" }}
    >
      {(isSwiping) => (
        <Animated.View
          style={{
            opacity: isLeaving ? 0.1 : 1,
            transitionProperty: "opacity",
            transitionDelay: isLeaving ? LIST_FREEZE_MS - motionDuration : 0,
            transitionDuration: isLeaving ? motionDuration : 0,
          }}
        >
          {renderRow(isSwiping)}
        </Animated.View>
      )}
    </SwipeableRow>
  );
});
