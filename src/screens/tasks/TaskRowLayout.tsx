import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/controls/Button";
import { CheckMark } from "../../components/controls/CheckMark";
import type { IconAction } from "../../components/controls/IconButton";
import { Touchable } from "../../components/controls/Touchable";
import { Icon } from "../../components/Icon";
import type { Task } from "../../domain/tasks/task";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { TASK_CATEGORY_ICONS } from "./categories";
import { getAccessibleName, TaskDetails, type TaskDetail } from "./TaskDetails";

const CHECKBOX_WIDTH = 56;

/** The inset at which a divider lines up with the text of these rows. */
export function useTaskDividerInset(): number {
  return useTheme().isSimple ? 0 : CHECKBOX_WIDTH;
}

interface TaskRowLayoutProps {
  task: Task;
  details: readonly TaskDetail[];
  isChecked: boolean;
  isDisabled?: boolean;
  /** The checkbox, which in Simple mode is a labelled button. Without it the row's state cannot be changed. */
  toggle?: IconAction & { isFilled?: boolean };
  /** Offered to a screen reader. */
  actions?: readonly IconAction[];
  onLongPress?: () => void;
}

/** A press on the text opens the editor. */
export function TaskRowLayout({
  task,
  details,
  isChecked,
  isDisabled = false,
  toggle,
  actions = [],
  onLongPress,
}: TaskRowLayoutProps): ReactNode {
  const navigation = useNavigation();
  const { isSimple, isStacked } = useTheme();

  const text = (
    <Touchable
      role="button"
      aria-label={getAccessibleName(task.title, details)}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
      onPress={() => navigation.navigate("TaskEditor", { taskId: task.id })}
      onLongPress={onLongPress}
      disabled={isDisabled}
      style={[styles.text, isSimple && styles.simpleText, !(isSimple && isStacked) && styles.fill]}
    >
      <TaskDetails title={task.title} details={details} isDone={isChecked && !isSimple} />
      {!isSimple && !isStacked && (
        <Icon name={TASK_CATEGORY_ICONS[task.category]} size={20} color="textMuted" />
      )}
    </Touchable>
  );

  if (isSimple) {
    return (
      <View style={!isStacked && styles.simpleRow}>
        {text}
        {toggle && (
          <Button
            {...toggle}
            variant={toggle.isFilled ? "primary" : "tonal"}
            accessibleName={`${toggle.label}, ${task.title}`}
            style={isStacked ? styles.stackedButton : styles.button}
          />
        )}
      </View>
    );
  }
  const checkboxStyle = [styles.checkbox, isStacked && styles.stackedCheckbox];
  return (
    <View style={styles.row}>
      {toggle ? (
        <Touchable
          role="checkbox"
          aria-label={task.title}
          aria-checked={isChecked}
          onPress={toggle.onPress}
          disabled={isDisabled}
          style={checkboxStyle}
        >
          <CheckMark isChecked={isChecked} />
        </Touchable>
      ) : (
        <View style={checkboxStyle}>
          <Icon name="checkmark" color="textMuted" />
        </View>
      )}
      {text}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  checkbox: { width: CHECKBOX_WIDTH, flexDirection: "row", alignItems: "center", justifyContent: "center" },
  // A title of many lines would put a centred checkbox out of view.
  stackedCheckbox: { alignItems: "flex-start", paddingTop: SPACING.md },
  fill: { flex: 1 },
  text: { gap: SPACING.md, paddingRight: SPACING.lg, paddingVertical: 10 },
  simpleRow: { flexDirection: "row", alignItems: "center" },
  simpleText: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.md },
  button: { maxWidth: "48%", marginRight: SPACING.md, marginVertical: SPACING.md },
  stackedButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});
