import {
  BACKUP_COLLECTION_NAMES,
  listPhotoPaths,
  type BackupContents,
} from "../../domain/backup/backupContents";
import { findOrphanedCompletions, findOrphanedItems } from "../../domain/backup/orphanedRecords";
import type { Instant } from "../../domain/dates";
import type { ZonedTime } from "../../domain/timeZones";
import type { ExportFile } from "../../services/files";
import type { Services } from "../../services/services";
import { discardExportFile } from "../exportFiles";
import { toBackupError, withFailureReason } from "./BackupError";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./backupFormat";
import { assertPhotoLimit, assertRecordLimits } from "./backupLimits";
import { reportProgress, type ProgressOptions } from "./progress";

const RECORDS_PER_WRITE = 500;

export interface BackupRequest {
  contents: BackupContents;
  now: ZonedTime;
  /** Names the list that is created for items whose own list could not be loaded. */
  recoveredListName: string;
  /** Stored text that is not a valid record. The file keeps it in a field that a restore ignores. */
  invalidEntries?: readonly string[];
}

export interface WrittenBackup {
  file: ExportFile;
  /** Photos that a record refers to, but whose file is missing or unreadable. */
  missingPhotoCount: number;
}

/** Writes a closed export file, one photo at a time. Rejects with a `BackupError`, and then leaves no file. */
export async function writeBackup(
  { files, photoStorage }: Services,
  request: BackupRequest,
  options: ProgressOptions,
): Promise<WrittenBackup> {
  const { contents, invalidEntries } = resolveOrphans(request);
  assertRecordLimits(contents);
  const textChunks = serializeRecords(contents, request.now.instant, invalidEntries);
  const photoPaths = listPhotoPaths(contents);
  const stepCount = textChunks.length + photoPaths.length;

  const file = await withFailureReason("writeFailed", files.createExportFile(getFileName(request.now)));
  try {
    for (const [index, getText] of textChunks.entries()) {
      reportProgress(options, index / stepCount);
      await file.write(getText());
    }
    let writtenPhotoCount = 0;
    for (const [index, path] of photoPaths.entries()) {
      reportProgress(options, (textChunks.length + index) / stepCount);
      // One unreadable photo must not block every future backup.
      const base64 = await photoStorage.readBase64(path).catch(() => undefined);
      if (base64) {
        assertPhotoLimit(base64);
        await file.write(`${writtenPhotoCount > 0 ? "," : ""}\n${JSON.stringify(path)}:"${base64}"`);
        writtenPhotoCount += 1;
      }
    }
    await file.write("\n}}\n");
    await file.close();
    reportProgress(options, 1);
    return { file, missingPhotoCount: photoPaths.length - writtenPhotoCount };
  } catch (error) {
    await discardExportFile(file);
    throw toBackupError(error, "writeFailed");
  }
}

function getFileName({ local }: ZonedTime): string {
  return `nidelo-backup-${local.replace("T", "-").replace(":", "")}.json`;
}

/** A stored list or task that is invalid leaves its items or completions without a parent, which a restore refuses. */
function resolveOrphans({ contents, now, recoveredListName, invalidEntries = [] }: BackupRequest): {
  contents: BackupContents;
  invalidEntries: string[];
} {
  const missingListIds = new Set(findOrphanedItems(contents).map((item) => item.listId));
  const recoveredLists = [...missingListIds].map((id) => ({
    id,
    name: recoveredListName,
    sortOrder: 0,
    createdAt: now.instant,
  }));
  const orphanedCompletions = new Set(findOrphanedCompletions(contents));
  return {
    contents: {
      ...contents,
      lists: [...contents.lists, ...recoveredLists],
      completions: contents.completions.filter((completion) => !orphanedCompletions.has(completion)),
    },
    invalidEntries: [...invalidEntries, ...[...orphanedCompletions].map((entry) => JSON.stringify(entry))],
  };
}

/** Returns the file up to the opening brace of `photos`. Each chunk is serialised only when it is written. */
function serializeRecords(
  contents: BackupContents,
  createdAt: Instant,
  invalidEntries: readonly string[],
): (() => string)[] {
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, settings: contents.settings };
  return [
    () => `${JSON.stringify(header).slice(0, -1)},\n`,
    ...BACKUP_COLLECTION_NAMES.flatMap((name) => serializeArray(name, contents[name])),
    ...(invalidEntries.length > 0 ? serializeArray("invalidEntries", invalidEntries) : []),
    () => '"photos":{',
  ];
}

function serializeArray(key: string, entries: readonly unknown[]): (() => string)[] {
  const chunkCount = Math.max(1, Math.ceil(entries.length / RECORDS_PER_WRITE));
  return Array.from({ length: chunkCount }, (_, index) => () => {
    const lines = entries
      .slice(index * RECORDS_PER_WRITE, (index + 1) * RECORDS_PER_WRITE)
      .map((entry) => `\n${JSON.stringify(entry)}`);
    return `${index === 0 ? `"${key}":[` : ","}${lines.join(",")}${index === chunkCount - 1 ? "],\n" : ""}`;
  });
}
