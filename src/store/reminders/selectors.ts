import { getSnoozeEnd } from "../../domain/tasks/task";
import type { PlanInput } from "../../reminders/ReminderScheduler";
import type { NotificationPermission } from "../../services/notifier";
import { selectCommittedData, selectI18n } from "../core/selectors";
import type { RootState } from "../rootReducer";
import { recordSnooze } from "../tasks/actions";
import { reduceTasks } from "../tasks/reduceTasks";

export type ReminderProblem = "off" | "blocked" | "failed";

export const selectNotificationPermission = (state: RootState): NotificationPermission | undefined =>
  state.reminders.scheduler?.permission;

/** The committed data, plus each snooze that could not be stored yet: a full disk must not silence it. */
export function selectPlanInput(state: RootState): PlanInput | undefined {
  const committedData = selectCommittedData(state);
  if (!committedData) {
    return undefined;
  }
  const data = state.reminders.queuedResponses
    .filter(({ action }) => action === "snooze")
    .map(({ occurrence, pressedAt: { instant } }) =>
      recordSnooze({ ...occurrence, snoozedUntil: getSnoozeEnd(instant), updatedAt: instant }),
    )
    .reduce(reduceTasks, committedData);
  return { data, i18n: selectI18n({ ...state, data }) };
}

/** Returns why reminders cannot fire. A denial always counts; any other cause only while there are reminders. */
export function selectReminderProblem({ reminders }: RootState): ReminderProblem | undefined {
  const { permission, nextFireAt, hasFailed } = reminders.scheduler ?? {};
  const hasPlan = nextFireAt !== undefined;
  const isUnasked = permission === "undetermined" && reminders.permissionDialog !== "open";
  if (permission === "denied" || (isUnasked && hasPlan)) {
    return "off";
  }
  if (permission === "blocked" && hasPlan) {
    return "blocked";
  }
  return hasFailed ? "failed" : undefined;
}
