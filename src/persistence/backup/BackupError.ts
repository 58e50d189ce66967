import type { BackupCollectionName } from "../../domain/backup/backupContents";

export type BackupFailureReason =
  | "cancelled"
  | "notBackup"
  | "incomplete"
  | "damaged"
  | "newerVersion"
  | "invalidField"
  | "impossibleDate"
  | "duplicateId"
  | "missingList"
  | "missingTask"
  | "notEnoughSpace"
  | "photoTooLarge"
  | "recordTooLarge"
  | "nestedTooDeeply"
  | "tooManyRecords"
  | "readFailed"
  | "writeFailed"
  | "shareFailed"
  | "nothingReadable";

/** Identifies the record that a failure is about. */
export interface RecordLocation {
  section: BackupCollectionName | "settings";
  /** The index in the section's array. The settings have none. */
  index?: number;
  /** The record's title, name or shop. */
  name?: string;
  field?: string;
}

/** Why a backup or a restore did not finish. */
export class BackupError extends Error {
  constructor(
    readonly reason: BackupFailureReason,
    readonly location?: RecordLocation,
    options?: ErrorOptions,
  ) {
    super(`Backup failure "${reason}"${location ? ` at ${JSON.stringify(location)}` : ""}`, options);
  }
}

/** Returns `error` if it already names a reason, and otherwise wraps it in `reason`. */
export function toBackupError(
  error: unknown,
  reason: BackupFailureReason,
  location?: RecordLocation,
): BackupError {
  return error instanceof BackupError ? error : new BackupError(reason, location, { cause: error });
}

/** Resolves like `promise`, and rejects with a `BackupError` only. */
export function withFailureReason<Result>(
  reason: BackupFailureReason,
  promise: Promise<Result>,
): Promise<Result> {
  return promise.catch((error: unknown) => Promise.reject(toBackupError(error, reason)));
}

const MAX_NAME_LENGTH = 120;

export function locateRecord(
  section: RecordLocation["section"],
  index: number | undefined,
  record: unknown,
): RecordLocation {
  const { title, name, shop } = Object(record) as Record<string, unknown>;
  const recordName = title ?? name ?? shop;
  const hasName = typeof recordName === "string" && recordName !== "";
  return { section, index, name: hasName ? recordName.slice(0, MAX_NAME_LENGTH) : undefined };
}
