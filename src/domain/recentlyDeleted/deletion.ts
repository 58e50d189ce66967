import { putRecords, removeRecords, type AppData } from "../appData";
import type { Instant } from "../dates";
import type { DeletedRecord } from "./deletedRecord";

export interface DeletionTarget {
  collection: "tasks" | "lists" | "items" | "receipts" | "documents";
  ids: readonly string[];
}

export interface Deletion extends DeletionTarget {
  deletionId: string;
  deletedAt: Instant;
}

/** Moves the records to Recently deleted: a task with its completions, and a list with its items. */
export function moveToRecentlyDeleted(data: AppData, deletion: Deletion): AppData {
  const deletedRecords = collectDeletedRecords(data, deletion);
  let result = data;
  for (const collection of new Set(deletedRecords.map((entry) => entry.collection))) {
    const entries = deletedRecords.filter((entry) => entry.collection === collection);
    result = removeRecords(
      result,
      collection,
      entries.map((entry) => entry.record.id),
    );
  }
  return putRecords(result, "deletedRecords", deletedRecords);
}

function collectDeletedRecords(
  data: AppData,
  { collection, ids, deletionId, deletedAt }: Deletion,
): DeletedRecord[] {
  const idSet = new Set(ids);
  const isTarget = (record: { id: string }): boolean => idSet.has(record.id);
  const wrapRecords = <Name extends DeletedRecord["collection"], Entry>(
    name: Name,
    records: Entry[],
  ): (Omit<DeletedRecord, "collection" | "record"> & { collection: Name; record: Entry })[] =>
    records.map((record, index) => ({
      id: `${deletionId}:${name}:${index}`,
      deletionId,
      deletedAt,
      collection: name,
      record,
    }));

  switch (collection) {
    case "tasks": {
      const tasks = data.tasks.filter(isTarget).map((task) => ({ ...task, snoozedUntil: undefined }));
      const completions = data.completions.filter((completion) => idSet.has(completion.taskId));
      return [...wrapRecords("tasks", tasks), ...wrapRecords("completions", completions)];
    }
    case "lists": {
      const items = data.items.filter((item) => idSet.has(item.listId));
      return [...wrapRecords("lists", data.lists.filter(isTarget)), ...wrapRecords("items", items)];
    }
    case "items":
      return wrapRecords("items", data.items.filter(isTarget));
    case "receipts":
      return wrapRecords("receipts", data.receipts.filter(isTarget));
    case "documents":
      return wrapRecords("documents", data.documents.filter(isTarget));
  }
}
