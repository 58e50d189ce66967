import { findRecord, putRecords, removeRecords, type AppData } from "../appData";
import type { Instant } from "../dates";
import { getNextSortOrder } from "../shopping/shoppingList";
import type { DeletedRecord } from "./deletedRecord";

export interface Restoration {
  deletionId: string;
  /** Names the list that is created for items whose own list no longer exists anywhere. */
  fallbackListName: string;
  restoredAt: Instant;
}

export function findDeletedList(
  deletedRecords: readonly DeletedRecord[],
  listId: string,
): Extract<DeletedRecord, { collection: "lists" }> | undefined {
  return deletedRecords
    .filter((entry) => entry.collection === "lists")
    .find((entry) => entry.record.id === listId);
}

/** Moves the records of one deletion back. An item never returns without a list. */
export function restoreFromRecentlyDeleted(data: AppData, restoration: Restoration): AppData {
  const entries = data.deletedRecords.filter((entry) => entry.deletionId === restoration.deletionId);
  let result = removeDeletions(data, [restoration.deletionId]);
  for (const collection of new Set(entries.map((entry) => entry.collection))) {
    const records = entries.filter((entry) => entry.collection === collection).map((entry) => entry.record);
    result = putRecords(result, collection, records);
  }
  const listIds = entries.filter((entry) => entry.collection === "items").map((entry) => entry.record.listId);
  return [...new Set(listIds)].reduce((current, listId) => ensureList(current, listId, restoration), result);
}

/** The final delete. After its commit, the store removes the photos that nothing refers to any more. */
export function removeDeletions(data: AppData, deletionIds: readonly string[]): AppData {
  const idSet = new Set(deletionIds);
  const entryIds = data.deletedRecords
    .filter((entry) => idSet.has(entry.deletionId))
    .map((entry) => entry.id);
  return removeRecords(data, "deletedRecords", entryIds);
}

function ensureList(data: AppData, listId: string, restoration: Restoration): AppData {
  if (findRecord(data, "lists", listId)) {
    return data;
  }
  const deletedList = findDeletedList(data.deletedRecords, listId);
  if (deletedList) {
    return restoreFromRecentlyDeleted(data, { ...restoration, deletionId: deletedList.deletionId });
  }
  const { fallbackListName: name, restoredAt: createdAt } = restoration;
  return putRecords(data, "lists", [
    { id: listId, name, createdAt, sortOrder: getNextSortOrder(data.lists) },
  ]);
}
