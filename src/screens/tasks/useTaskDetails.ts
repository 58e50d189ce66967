import { shallowEqual } from "react-redux";

import { addDays, getDate, getTime, type LocalDate } from "../../domain/dates";
import { isOverdue } from "../../domain/tasks/grouping";
import { getEffectiveDueAt, type Task } from "../../domain/tasks/task";
import { localizeInstant } from "../../domain/timeZones";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectNow, selectTimeZone, selectToday } from "../../store/core/selectors";
import { selectCurrentDose } from "../../store/tasks/selectors";
import { useTheme } from "../../theme/ThemeContext";
import type { TaskDetail } from "./TaskDetails";
import { describeDose, formatDueAt, formatRepeatLabel, formatTimeOfDay } from "./taskTexts";

/** Returns the line that answers "Did I take it?", for a medicine whose latest dose matters today. */
export function useDoseDetail(task: Task): TaskDetail | undefined {
  const i18n = useI18n();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const dose = useAppSelector((state) => selectCurrentDose(state, task), shallowEqual);
  return (
    dose && {
      text: describeDose(i18n, dose, today, timeZone),
      icon: "checkmark-circle",
      color: "success",
      isProminent: true,
    }
  );
}

/** `isUnderDayHeading` leaves out "Today" and "Tomorrow". It selects only values that outlast a minute. */
export function useTaskDetails(task: Task, isUnderDayHeading: boolean): TaskDetail[] {
  const i18n = useI18n();
  const { isSimple } = useTheme();
  const today = useAppSelector(selectToday);
  const timeZone = useAppSelector(selectTimeZone);
  const isTaskOverdue = useAppSelector((state) => isOverdue(task, selectNow(state).local));
  const isSnoozed = useAppSelector((state) => (task.snoozedUntil ?? "") > selectNow(state).instant);
  const doseDetail = useDoseDetail(task);

  const dueAt = getEffectiveDueAt(task);
  const dueText =
    isUnderDayHeading && !isTaskOverdue && isTodayOrTomorrow(getDate(dueAt), today)
      ? formatTimeOfDay(i18n, dueAt, task.allDay)
      : formatDueAt(i18n, dueAt, task.allDay, today);
  const details: TaskDetail[] = [
    isTaskOverdue ? { text: dueText, icon: "time-outline", color: "warning" } : { text: dueText },
  ];
  if (task.repeat !== "none" && !isSimple) {
    details.push({ text: formatRepeatLabel(i18n, task), icon: "repeat-outline" });
  }
  if (task.cost && !isSimple) {
    details.push({ text: i18n.formatMoney(task.cost) });
  }
  if (task.snoozedUntil && isSnoozed) {
    const time = i18n.formatTime(getTime(localizeInstant(task.snoozedUntil, timeZone)));
    details.push({ text: i18n.t("tasks.snoozedUntil", { time }), icon: "alarm-outline" });
  }
  return doseDetail ? [...details, doseDetail] : details;
}

function isTodayOrTomorrow(date: LocalDate, today: LocalDate): boolean {
  return date === today || date === addDays(today, 1);
}
