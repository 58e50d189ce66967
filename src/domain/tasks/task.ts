import { z } from "zod";

import {
  instantSchema,
  localDateSchema,
  localDateTimeSchema,
  MINUTE_MS,
  type Instant,
  type LocalDateTime,
} from "../dates";
import { idSchema, moneySchema } from "../fields";

export const MAX_TASK_TITLE_LENGTH = 120;
export const MAX_REPEAT_INTERVAL = 999;
export const TASK_CATEGORIES = [
  "homework",
  "exam",
  "bill",
  "medicine",
  "appointment",
  "home",
  "subscription",
  "other",
] as const;
export const REPEATS = ["none", "daily", "weekly", "monthly", "yearly"] as const;
/** One hour, one day, three days and one week. */
export const EARLY_REMINDER_MINUTES = [60, 1440, 4320, 10080] as const;
const SNOOZE_MS = 15 * MINUTE_MS;

export const taskSchema = z.object({
  id: idSchema,
  title: z.string().min(1).max(MAX_TASK_TITLE_LENGTH),
  category: z.enum(TASK_CATEGORIES),
  allDay: z.boolean(),
  /** The open occurrence, as the repeat rule gives it. */
  dueAt: localDateTimeSchema,
  /** Overrides the date and time of the open occurrence alone; later occurrences follow `dueAt`. */
  movedTo: localDateTimeSchema.optional(),
  repeat: z.enum(REPEATS),
  /** The number of `repeat` periods between occurrences; 1 when absent. */
  repeatInterval: z.int().min(1).max(MAX_REPEAT_INTERVAL).optional(),
  /** ISO weekdays of a weekly task; the weekday of `dueAt` when absent. */
  repeatWeekdays: z.array(z.int().min(1).max(7)).min(1).optional(),
  /** The last date on which an occurrence may fall. */
  repeatUntil: localDateSchema.optional(),
  anchorDay: z.int().min(1).max(31).optional(),
  notes: z.string().optional(),
  status: z.enum(["open", "done"]),
  completedAt: instantSchema.optional(),
  snoozedUntil: instantSchema.optional(),
  earlyReminderMinutes: z.literal(EARLY_REMINDER_MINUTES).optional(),
  /** Adds a second reminder 30 minutes after each occurrence that is still open. */
  remindAgain: z.boolean().optional(),
  /** What one occurrence of a bill or subscription costs. */
  cost: moneySchema.optional(),
  /** Equals `id`, and prefixes the identifier of each notification of this task. */
  notificationId: idSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

/** One completed occurrence of a repeating task. */
export const completionSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  dueAt: localDateTimeSchema,
  completedAt: instantSchema,
});

export type Task = z.infer<typeof taskSchema>;
export type TaskCategory = Task["category"];
export type Completion = z.infer<typeof completionSchema>;

/** Returns when the open occurrence is shown and reminded. */
export function getEffectiveDueAt(task: Task): LocalDateTime {
  return task.movedTo ?? task.dueAt;
}

export function getSnoozeEnd(pressedAt: Instant): Instant {
  return new Date(Date.parse(pressedAt) + SNOOZE_MS).toISOString();
}

export function canHaveCost(category: TaskCategory): boolean {
  return category === "bill" || category === "subscription";
}
