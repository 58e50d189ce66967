import type { BackupCollectionName } from "../../domain/backup/backupContents";

export const BACKUP_FORMAT = "organiser-backup";
export const BACKUP_VERSION = 1;
export const BACKUP_MIME_TYPE = "application/json";

/** A file may leave out the other collections. */
export const REQUIRED_COLLECTION_NAMES: readonly BackupCollectionName[] = [
  "tasks",
  "lists",
  "items",
  "receipts",
  "documents",
];

export const MAX_PHOTO_BYTES = 16 * 1024 ** 2;
export const MAX_RECORD_BYTES = 100 * 1024;
export const MAX_NESTING_DEPTH = 16;
export const MAX_RECORD_COUNT = 100_000;
/** A record has at most two photos. */
export const MAX_PHOTO_COUNT = 2 * MAX_RECORD_COUNT;
