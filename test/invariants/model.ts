import type { AppData } from "../../src/domain/appData";
import { addMinutes } from "../../src/domain/dates";
import type { FakeServices } from "../fakes/createFakeServices";

const DAY_MINUTES = 24 * 60;

/** A record as its owner thinks of it. The model shares no rule with the app. */
export interface ModelRecord {
  id: string;
  collection: "tasks" | "lists" | "receipts" | "documents";
  name: string;
  /** The base64 contents. */
  photo?: string;
  itemCount?: number;
  progress?: TaskProgress;
}

export interface TaskProgress {
  dueAt: string;
  isDaily: boolean;
  isDone: boolean;
  completionCount: number;
  snoozedUntil?: string;
}

export interface Model {
  records: Map<string, ModelRecord>;
  deletions: Map<string, { record: ModelRecord; deletedAt: number }>;
  /** Reverts the change that the snackbar offers to undo. */
  undo?: () => void;
  backup?: { text: string; records: ModelRecord[] };
}

/** Returns the first daily occurrence that is later than both `dueAt` and `now`. */
export function getNextDailyDueAt(dueAt: string, now: string): string {
  const nextDueAt = addMinutes(dueAt, DAY_MINUTES);
  return nextDueAt > now ? nextDueAt : getNextDailyDueAt(nextDueAt, now);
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
        dueAt: task.movedTo ?? task.dueAt,
        isDaily: task.repeat === "daily",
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
