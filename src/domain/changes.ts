import { getRecords, putRecords, removeRecords, type AppData } from "./appData";
import {
  COLLECTION_NAMES,
  getComparator,
  type CollectionName,
  type Collections,
  type RecordTypes,
} from "./collections";

/** An edited record appears in both: its old version in `removed` and its new one in `added`. */
export interface CollectionChange<Name extends CollectionName = CollectionName> {
  name: Name;
  removed: RecordTypes[Name][];
  added: RecordTypes[Name][];
}

/** Compares by identity, in one pass over both sorted arrays. */
export function diffCollection<Name extends CollectionName>(
  before: Collections,
  after: Collections,
  name: Name,
): CollectionChange<Name> {
  const change: CollectionChange<Name> = { name, removed: [], added: [] };
  const oldRecords = getRecords(before, name);
  const newRecords = getRecords(after, name);
  if (oldRecords === newRecords) {
    return change;
  }
  const compare = getComparator(name);
  let oldIndex = 0;
  let newIndex = 0;
  while (oldIndex < oldRecords.length || newIndex < newRecords.length) {
    const oldRecord = oldRecords[oldIndex];
    const newRecord = newRecords[newIndex];
    if (oldRecord === newRecord) {
      oldIndex += 1;
      newIndex += 1;
    } else if (oldRecord && (!newRecord || compare(oldRecord, newRecord) <= 0)) {
      change.removed.push(oldRecord);
      oldIndex += 1;
    } else if (newRecord) {
      change.added.push(newRecord);
      newIndex += 1;
    }
  }
  return change;
}

/** Returns one change for each collection whose records differ. */
export function diffCollections(before: Collections, after: Collections): CollectionChange[] {
  return COLLECTION_NAMES.map((name) => diffCollection(before, after, name)).filter(
    (change) => change.removed.length > 0 || change.added.length > 0,
  );
}

/** Reverts `change` alone: whatever was edited after it keeps its later value. */
export function revertChange(data: AppData, { name, removed, added }: CollectionChange): AppData {
  const removedIds = new Set(removed.map((record) => record.id));
  const addedById = new Map(added.map((record) => [record.id, record]));
  const createdIds = [...addedById.keys()].filter((id) => !removedIds.has(id));
  const currentById = new Map(
    getRecords(data, name)
      .filter((record) => removedIds.has(record.id))
      .map((record) => [record.id, record]),
  );
  const revertedRecords = removed.flatMap((oldRecord) => {
    const newRecord = addedById.get(oldRecord.id);
    if (!newRecord) {
      return [oldRecord];
    }
    const currentRecord = currentById.get(oldRecord.id);
    return currentRecord ? [revertFields(oldRecord, newRecord, currentRecord)] : [];
  });
  return putRecords(removeRecords(data, name, createdIds), name, revertedRecords);
}

function revertFields<Entry extends object>(oldRecord: Entry, newRecord: Entry, currentRecord: Entry): Entry {
  if (currentRecord === newRecord) {
    return oldRecord;
  }
  const revertedRecord = { ...currentRecord };
  for (const field of Object.keys({ ...oldRecord, ...newRecord }) as (keyof Entry)[]) {
    if (currentRecord[field] === newRecord[field]) {
      revertedRecord[field] = oldRecord[field];
    }
  }
  return revertedRecord;
}
