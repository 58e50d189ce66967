import { DAY_MS, type Instant } from "../dates";
import type { Module } from "../modes";
import type { DeletedRecord } from "./deletedRecord";
import type { DeletionTarget } from "./deletion";

const RETENTION_DAYS = 30;

export type TargetEntry = Extract<DeletedRecord, { collection: DeletionTarget["collection"] }>;

/** What one action deleted: one row of Recently deleted. */
export interface DeletionGroup {
  /** The `deletionId` of its entries. */
  id: string;
  /** The first record that the user deleted. */
  target: TargetEntry;
  /** The number of records that the user deleted, without the completions or items that went with them. */
  targetCount: number;
}

export const MODULE_BY_COLLECTION: Record<TargetEntry["collection"], Module> = {
  tasks: "tasks",
  lists: "shopping",
  items: "shopping",
  receipts: "receipts",
  documents: "documents",
};

/** Keeps the order of `deletedRecords`, which is newest first. */
export function groupDeletions(deletedRecords: readonly DeletedRecord[]): DeletionGroup[] {
  const groupById = new Map<string, DeletionGroup>();
  for (const entry of deletedRecords) {
    if (entry.collection === "completions") {
      continue;
    }
    const group = groupById.get(entry.deletionId);
    if (group?.target.collection === entry.collection) {
      group.targetCount += 1;
    } else if (!group || entry.collection === "lists") {
      groupById.set(entry.deletionId, { id: entry.deletionId, target: entry, targetCount: 1 });
    }
  }
  return [...groupById.values()];
}

export function getTargetName({ collection, record }: TargetEntry): string {
  switch (collection) {
    case "tasks":
    case "documents":
      return record.title;
    case "lists":
    case "items":
      return record.name;
    case "receipts":
      return record.shop;
  }
}

/** A deletion has expired when its `deletedAt` is not after the result. */
export function getExpiryCutoff(now: Instant): Instant {
  return new Date(Date.parse(now) - RETENTION_DAYS * DAY_MS).toISOString();
}

/** Counts a started day as a whole one. */
export function countDaysLeft(deletedAt: Instant, now: Instant): number {
  // The store's `now` advances once a minute, so it can be before `deletedAt`.
  const elapsedMs = Math.max(0, Date.parse(now) - Date.parse(deletedAt));
  return RETENTION_DAYS - Math.floor(elapsedMs / DAY_MS);
}
