import { COLLECTION_NAMES, type CollectionName, type Collections } from "../collections";
import { getPhotoPaths } from "../photoReferences";
import type { Settings } from "../settings";

export type BackupCollectionName = Exclude<CollectionName, "deletedRecords">;

/** The contents of a backup, apart from the photo files. */
export interface BackupContents extends Pick<Collections, BackupCollectionName> {
  readonly settings: Settings;
}

export const BACKUP_COLLECTION_NAMES = COLLECTION_NAMES.filter((name) => name !== "deletedRecords");

export function isBackupCollectionName(name: string): name is BackupCollectionName {
  return BACKUP_COLLECTION_NAMES.some((collectionName) => collectionName === name);
}

export function countRecords(contents: BackupContents): number {
  return BACKUP_COLLECTION_NAMES.reduce((recordCount, name) => recordCount + contents[name].length, 0);
}

export function listPhotoPaths({ receipts, documents }: BackupContents): string[] {
  return [...new Set([...receipts, ...documents].flatMap(getPhotoPaths))];
}

/** Compares by identity, which is enough because collections are immutable. */
export function hasRecordChanges(before: BackupContents, after: BackupContents): boolean {
  return BACKUP_COLLECTION_NAMES.some((name) => before[name] !== after[name]);
}
