import { addMinutes, DAY_MS, getDate, type LocalDateTime } from "../domain/dates";
import { findOccurrenceAfter, getLastDueAtBefore, type Occurrence } from "../domain/tasks/repeat";
import { getEffectiveDueAt, type Task } from "../domain/tasks/task";
import { toLocalDateTime } from "../domain/timeZones";
import { mergeByTime } from "./iterators";
import {
  createTiming,
  DAY_MINUTES,
  isUpcoming,
  type Reminder,
  type ReminderContext,
  type TaskReminderKind,
} from "./reminder";

const REMIND_AGAIN_MINUTES = 30;
const MIN_PERIOD_DAYS = { none: Infinity, daily: 1, weekly: 7, monthly: 28, yearly: 365 };

export interface TaskReminder extends Reminder<TaskReminderKind> {
  /** The occurrence as the repeat rule gives it. */
  dueAt: LocalDateTime;
}

/** Yields the upcoming reminders of `task`, earliest first. A repeating task may yield without end. */
export function iterateTaskReminders(task: Task, context: ReminderContext): IterableIterator<TaskReminder> {
  if (task.status === "done") {
    return [].values();
  }
  const iterators = [iterateOccurrenceReminders(task, "due", 0, context)];
  if (task.earlyReminderMinutes && !isEarlyReminderUnsafe(task)) {
    iterators.push(iterateOccurrenceReminders(task, "early", -task.earlyReminderMinutes, context));
  }
  if (task.remindAgain) {
    iterators.push(iterateOccurrenceReminders(task, "again", REMIND_AGAIN_MINUTES, context));
  }
  if (task.snoozedUntil && task.snoozedUntil > context.now.instant) {
    iterators.push([createSnoozeReminder(task, Date.parse(task.snoozedUntil), context)].values());
  }
  return mergeByTime(iterators);
}

/** A reminder of the next dose must not arrive at or before the time of the previous one. */
export function isEarlyReminderUnsafe(task: Task): boolean {
  const hasSeveralWeekdays = task.repeat === "weekly" && (task.repeatWeekdays?.length ?? 1) > 1;
  const minGapDays = hasSeveralWeekdays ? 1 : MIN_PERIOD_DAYS[task.repeat] * (task.repeatInterval ?? 1);
  return task.category === "medicine" && (task.earlyReminderMinutes ?? 0) >= minGapDays * DAY_MINUTES;
}

function* iterateOccurrenceReminders(
  task: Task,
  kind: Exclude<TaskReminderKind, "snooze">,
  offsetMinutes: number,
  context: ReminderContext,
): Iterator<TaskReminder> {
  const after =
    offsetMinutes === 0 ? context.ambiguityStart : addMinutes(context.ambiguityStart, -offsetMinutes);
  let occurrence = findOccurrenceAfter(task, after, context.defaultReminderTime);
  while (occurrence) {
    const { dueAt, scheduledAt } = occurrence;
    // Across a daylight-saving change, an offset of whole days keeps the wall clock and a shorter one its length.
    const timing =
      offsetMinutes <= -DAY_MINUTES
        ? createTiming(addMinutes(scheduledAt, offsetMinutes), context)
        : createTiming(scheduledAt, context, offsetMinutes);
    const reminder: TaskReminder = { kind, dueAt, deadline: scheduledAt, ...timing };
    if (isUpcoming(reminder, context) && !isReplacedBySnooze(reminder, task)) {
      yield reminder;
    }
    occurrence = findOccurrenceAfter(task, scheduledAt, context.defaultReminderTime);
  }
}

function isReplacedBySnooze(reminder: TaskReminder, { snoozedUntil }: Task): boolean {
  if (reminder.kind !== "again" || snoozedUntil === undefined) {
    return false;
  }
  // A restored file or a corrected clock can put `snoozedUntil` years ahead, which must not silence those years.
  const leadMs = Date.parse(snoozedUntil) - reminder.getFireAt();
  return leadMs >= 0 && leadMs < DAY_MS;
}

/** A snooze is about the latest occurrence that is due when it ends, or about the open one if none is. */
function createSnoozeReminder(task: Task, fireAt: number, context: ReminderContext): TaskReminder {
  const localTime = toLocalDateTime(fireAt, context.now.timeZone);
  const findNext = (after: LocalDateTime): Occurrence | undefined =>
    findOccurrenceAfter(task, after, context.defaultReminderTime);

  const lastDueAt = getLastDueAtBefore(task, getDate(localTime));
  let latest: Occurrence = { dueAt: task.dueAt, scheduledAt: getEffectiveDueAt(task) };
  let next = findNext(addMinutes(lastDueAt === task.dueAt ? latest.scheduledAt : lastDueAt, -DAY_MINUTES));
  while (next && next.scheduledAt <= localTime) {
    latest = next;
    next = findNext(next.scheduledAt);
  }
  return {
    kind: "snooze",
    dueAt: latest.dueAt,
    deadline: latest.scheduledAt,
    localTime,
    getFireAt: () => fireAt,
  };
}
