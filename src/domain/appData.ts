import type { BackupStatus } from "./backup/backupStatus";
import {
  getComparator,
  mapCollections,
  type CollectionName,
  type Collections,
  type RecordTypes,
} from "./collections";
import type { Instant } from "./dates";
import type { Settings } from "./settings";
import { mergeSorted } from "./sortedArrays";

/** Everything that the app stores, apart from the photo files. */
export interface AppData extends Collections {
  readonly settings: Settings;
  readonly backupStatus: BackupStatus;
}

export function createEmptyData(settings: Settings, createdAt: Instant): AppData {
  return {
    settings,
    backupStatus: { reminderPeriodStartedAt: createdAt, hasChangesSinceBackup: false },
    ...mapCollections(() => []),
  };
}

export function getRecords<Name extends CollectionName>(data: Collections, name: Name): Collections[Name] {
  return data[name];
}

export function findRecord<Name extends CollectionName>(
  data: Collections,
  name: Name,
  id: string,
): RecordTypes[Name] | undefined {
  return getRecords(data, name).find((record) => record.id === id);
}

/** Adds `records` to collection `name`, each replacing the record with its `id`, and keeps the order. */
export function putRecords<Name extends CollectionName>(
  data: AppData,
  name: Name,
  records: readonly RecordTypes[Name][],
): AppData {
  if (records.length === 0) {
    return data;
  }
  const compare = getComparator(name);
  const ids = records.map((record) => record.id);
  const retainedRecords = getRecords(removeRecords(data, name, ids), name);
  return { ...data, [name]: mergeSorted(retainedRecords, [...records].sort(compare), compare) };
}

export function removeRecords(data: AppData, name: CollectionName, ids: readonly string[]): AppData {
  if (ids.length === 0) {
    return data;
  }
  const idSet = new Set(ids);
  const records: readonly { id: string }[] = data[name];
  const retainedRecords = records.filter((record) => !idSet.has(record.id));
  return retainedRecords.length === records.length ? data : { ...data, [name]: retainedRecords };
}
