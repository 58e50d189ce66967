import {
  BACKUP_COLLECTION_NAMES,
  countRecords,
  type BackupContents,
} from "../../domain/backup/backupContents";
import { BackupError, locateRecord } from "./BackupError";
import { MAX_PHOTO_BYTES, MAX_RECORD_BYTES, MAX_RECORD_COUNT } from "./backupFormat";

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** The writer and the reader both apply this, so each accepts whatever the other produces. */
export function assertRecordLimits(contents: BackupContents): void {
  if (countRecords(contents) > MAX_RECORD_COUNT) {
    throw new BackupError("tooManyRecords");
  }
  if (isRecordTooLarge(contents.settings)) {
    throw new BackupError("recordTooLarge", { section: "settings" });
  }
  for (const name of BACKUP_COLLECTION_NAMES) {
    const index = contents[name].findIndex(isRecordTooLarge);
    if (index >= 0) {
      throw new BackupError("recordTooLarge", locateRecord(name, index, contents[name][index]));
    }
  }
}

function isRecordTooLarge(record: object): boolean {
  const text = JSON.stringify(record);
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_RECORD_BYTES &&
    new TextEncoder().encode(text).length > MAX_RECORD_BYTES
  );
}

export function assertPhotoLimit(base64: string): void {
  if (base64.length > Math.ceil(MAX_PHOTO_BYTES / 3) * 4) {
    throw new BackupError("photoTooLarge");
  }
}
