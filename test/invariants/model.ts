import type { AppData } from "../../src/domain/appData";
import { addMinutes, getDate, getWeekday } from "../../src/domain/dates";
import type { Task } from "../../src/domain/tasks/task";
import type { FakeServices } from "../fakes/createFakeServices";

const DAY_MINUTES = 24 * 60;

/** The user-visible state of a record. The model shares no rule with the app. */
export interface ModelRecord {
  id: string;
  collection: "tasks" | "lists" | "receipts" | "documents";
  name: string;
  /** The base64 contents. */
  photo?: string;
  itemCount?: number;
  progress?: TaskProgress;
}

export interface ModelRule {
  intervalDays?: number;
  weekdays?: number[];
  until?: string;
}

export interface TaskProgress {
  dueAt: string;
  movedTo?: string;
  rule?: ModelRule;
  /** Minutes from each occurrence to each of its reminders. */
  reminderOffsets: number[];
  isMedicine: boolean;
  isDone: boolean;
  completionCount: number;
  snoozedUntil?: string;
}

export interface Model {
  records: Map<string, ModelRecord>;
  deletions: Map<string, { record: ModelRecord; deletedAt: number }>;
  /** Reverts the change that the snackbar offers to undo. */
  undo?: () => void;
  settings: { monthlyBudget?: object; lockDocuments?: boolean };
  backup?: { text: string; records: ModelRecord[]; settings: Model["settings"] };
}

/** Counts day by day to the first occurrence that is later than both `dueAt` and `after`, if there is one. */
export function findNextDueAt({ dueAt, rule }: TaskProgress, after = dueAt): string | undefined {
  for (let dayCount = 1; rule; dayCount += 1) {
    const candidate = addMinutes(dueAt, dayCount * DAY_MINUTES);
    if (rule.until && getDate(candidate) > rule.until) {
      break;
    }
    const isOccurrence =
      rule.weekdays?.includes(getWeekday(getDate(candidate))) ?? dayCount % (rule.intervalDays ?? 1) === 0;
    if (isOccurrence && candidate > after) {
      return candidate;
    }
  }
  return undefined;
}

/** The fields of a task that repeats by `rule`. */
export function toRepeatFields(rule: ModelRule | undefined): Partial<Task> {
  return rule
    ? {
        repeat: rule.weekdays ? "weekly" : "daily",
        repeatInterval: rule.intervalDays,
        repeatWeekdays: rule.weekdays,
        repeatUntil: rule.until,
      }
    : { repeat: "none" };
}

/** Reads the app's data in the terms of the model. */
export function toModelRecords(data: AppData, { photoStorage }: FakeServices): Map<string, ModelRecord> {
  const getPhoto = ({ photoPath }) => photoPath && (photoStorage.files.get(photoPath) ?? "missing");
  const records: ModelRecord[] = [
    ...data.tasks.map((task) => ({
      id: task.id,
      collection: "tasks",
      name: task.title,
      progress: {
        dueAt: task.dueAt,
        movedTo: task.movedTo,
        rule:
          task.repeat === "none"
            ? undefined
            : { intervalDays: task.repeatInterval, weekdays: task.repeatWeekdays, until: task.repeatUntil },
        reminderOffsets: [
          0,
          ...(task.earlyReminderMinutes ? [-task.earlyReminderMinutes] : []),
          ...(task.remindAgain ? [30] : []),
        ],
        isMedicine: task.category === "medicine",
        isDone: task.status === "done",
        completionCount: data.completions.filter(({ taskId }) => taskId === task.id).length,
        snoozedUntil: task.snoozedUntil,
      },
    })),
    ...data.lists.map(({ id, name }) => ({
      id,
      collection: "lists",
      name,
      itemCount: data.items.filter(({ listId }) => listId === id).length,
    })),
    ...data.receipts.map((receipt) => ({
      id: receipt.id,
      collection: "receipts",
      name: receipt.shop,
      photo: getPhoto(receipt),
    })),
    ...data.documents.map((document) => ({
      id: document.id,
      collection: "documents",
      name: document.title,
      photo: getPhoto(document),
    })),
  ];
  return new Map(records.map((record) => [record.id, record]));
}
