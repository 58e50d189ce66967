import {
  isBackupCollectionName,
  type BackupCollectionName,
  type BackupContents,
} from "../../domain/backup/backupContents";
import { findOrphanedCompletions, findOrphanedItems } from "../../domain/backup/orphanedRecords";
import {
  mapCollections,
  type CollectionName,
  type Collections,
  type RecordTypes,
} from "../../domain/collections";
import { instantSchema, type Instant } from "../../domain/dates";
import type { Settings } from "../../domain/settings";
import { BackupError, locateRecord, toBackupError } from "./BackupError";
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_PHOTO_COUNT,
  MAX_RECORD_COUNT,
  REQUIRED_COLLECTION_NAMES,
} from "./backupFormat";
import { assertPhotoLimit, assertRecordLimits } from "./backupLimits";
import { BackupScanner } from "./BackupScanner";
import { normalizeBase64, normalizeInstant } from "./normalizeValues";
import { parseRecord, parseSettings, type ParseContext } from "./parseRecord";

interface ParsedPhoto {
  path: string;
  base64: string;
}

export interface ParsedBackup {
  /** In the order of the file. A record may refer to a photo that the file lacks. */
  contents: BackupContents;
  createdAt?: Instant;
}

/** Validates a backup chunk by chunk, in any key order. Every error that it throws is a `BackupError`. */
export class BackupParser {
  private readonly scanner = new BackupScanner((field, key, value) => this.addValue(field, key, value));
  private readonly recordsById = mapCollections(() => new Map<string, RecordTypes[CollectionName]>());
  private readonly pendingPhotos: ParsedPhoto[] = [];
  private hasFormat = false;
  private version?: number;
  private createdAt?: Instant;
  private settings?: Settings;
  private recordCount = 0;
  private photoCount = 0;
  /** Deferred until the format and the version are known, because either would be the real cause. */
  private recordError?: BackupError;

  constructor(private readonly context: ParseContext) {}

  /** Returns the photos that end in `chunk`. */
  write(chunk: Uint8Array): ParsedPhoto[] {
    try {
      this.scanner.write(chunk);
    } catch (error) {
      throw this.hasFormat
        ? toBackupError(error, "damaged", this.scanner.getLocation())
        : toBackupError(error, "notBackup");
    }
    return this.pendingPhotos.splice(0);
  }

  end(): ParsedBackup {
    if (!this.scanner.isEnded) {
      throw new BackupError("incomplete");
    }
    if (!this.hasFormat || this.version !== BACKUP_VERSION) {
      throw new BackupError(this.hasFormat ? "damaged" : "notBackup");
    }
    if (!this.settings || REQUIRED_COLLECTION_NAMES.some((name) => !this.scanner.fields.has(name))) {
      throw new BackupError("incomplete");
    }
    const collections = mapCollections((name) => [...this.recordsById[name].values()]) as Collections;
    const contents = { ...collections, settings: this.settings };
    assertNoOrphans(contents);
    assertRecordLimits(contents);
    return { contents, createdAt: this.createdAt };
  }

  private addValue(field: string, key: string | number | undefined, value: unknown): void {
    if (field === "format") {
      this.setFormat(value);
    } else if (field === "version") {
      this.version = Number(value);
    } else if (field === "createdAt") {
      this.createdAt = instantSchema.safeParse(normalizeInstant(String(value), this.context.timeZone)).data;
    } else if (field === "settings") {
      this.deferRecordError(() => (this.settings = parseSettings(value, this.context)));
    } else if (isBackupCollectionName(field)) {
      this.addRecord(field, Number(key), value);
    } else {
      this.addPhoto(String(key), value);
    }

    if (this.hasFormat && this.version !== undefined && this.version > BACKUP_VERSION) {
      throw new BackupError("newerVersion");
    }
    if (this.hasFormat && this.version === BACKUP_VERSION && this.recordError) {
      throw this.recordError;
    }
  }

  private setFormat(value: unknown): void {
    if (value !== BACKUP_FORMAT) {
      throw new BackupError("notBackup");
    }
    this.hasFormat = true;
  }

  private addRecord(name: BackupCollectionName, index: number, value: unknown): void {
    this.recordCount += 1;
    if (this.recordCount > MAX_RECORD_COUNT) {
      throw new BackupError("tooManyRecords");
    }
    this.deferRecordError(() => {
      const record = parseRecord(name, index, value, this.context);
      if (this.recordsById[name].has(record.id)) {
        throw new BackupError("duplicateId", locateRecord(name, index, record));
      }
      this.recordsById[name].set(record.id, record);
    });
  }

  private addPhoto(photoKey: string, value: unknown): void {
    this.photoCount += 1;
    if (this.photoCount > MAX_PHOTO_COUNT) {
      throw new BackupError("tooManyRecords");
    }
    const base64 = normalizeBase64(value);
    if (base64) {
      assertPhotoLimit(base64);
      this.pendingPhotos.push({ path: this.context.getPhotoPath(photoKey), base64 });
    }
  }

  private deferRecordError(parse: () => void): void {
    try {
      parse();
    } catch (error) {
      this.recordError ??= toBackupError(error, "damaged");
    }
  }
}

function assertNoOrphans(contents: BackupContents): void {
  const [item] = findOrphanedItems(contents);
  if (item) {
    throw new BackupError("missingList", locateRecord("items", contents.items.indexOf(item), item));
  }
  const [completion] = findOrphanedCompletions(contents);
  if (completion) {
    throw new BackupError("missingTask", {
      section: "completions",
      index: contents.completions.indexOf(completion),
    });
  }
}
