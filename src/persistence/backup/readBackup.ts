import { listPhotoPaths, type BackupContents } from "../../domain/backup/backupContents";
import { createPhotoPath, PHOTO_FIELDS, type PhotoOwner } from "../../domain/photoReferences";
import type { PickedFile } from "../../services/files";
import type { Services } from "../../services/services";
import { removePhotos } from "../photos/releasedPhotos";
import { BackupError, toBackupError, withFailureReason } from "./BackupError";
import { BackupParser, type ParsedBackup } from "./BackupParser";
import { reportProgress, type ProgressOptions } from "./progress";

/** A valid backup whose photos are on disk, under new names that no stored record refers to yet. */
export interface StagedBackup extends ParsedBackup {
  /** Photos that a record referred to, but that the file lacks or contains in an unreadable form. */
  missingPhotoCount: number;
}

/** Reads and closes `file`, one photo at a time. Rejects with a `BackupError`, and then leaves no photo. */
export async function readBackup(
  services: Services,
  file: PickedFile,
  options: ProgressOptions,
): Promise<StagedBackup> {
  const { files, photoStorage, clock, generateId } = services;
  const parser = new BackupParser({
    timeZone: clock.getTimeZone(),
    getPhotoPath: createPathMapper(generateId),
  });
  const writtenPaths = new Set<string>();
  try {
    if (file.sizeBytes > (await files.getAvailableBytes())) {
      throw new BackupError("notEnoughSpace");
    }
    let readByteCount = 0;
    for (let chunk = await file.readChunk(); chunk; chunk = await file.readChunk()) {
      for (const { path, base64 } of parser.write(chunk)) {
        // A failed write may leave a partial file, so the path is recorded first.
        writtenPaths.add(path);
        await withFailureReason("writeFailed", photoStorage.writeBase64(path, base64));
      }
      readByteCount += chunk.length;
      reportProgress(options, readByteCount / file.sizeBytes);
    }

    const { contents, createdAt } = parser.end();
    const referencedPaths = new Set(listPhotoPaths(contents));
    const missingPaths = new Set([...referencedPaths].filter((path) => !writtenPaths.has(path)));
    await removePhotos(
      photoStorage,
      [...writtenPaths].filter((path) => !referencedPaths.has(path)),
    );
    return {
      contents: detachPhotos(contents, missingPaths),
      createdAt,
      missingPhotoCount: missingPaths.size,
    };
  } catch (error) {
    await removePhotos(photoStorage, [...writtenPaths]);
    throw toBackupError(error, "readFailed");
  } finally {
    // The picker's copy is in the cache directory, which the system empties if this fails.
    await file.close().catch(() => undefined);
  }
}

/** A photo key comes from the file, so it is never used as a path. */
function createPathMapper(generateId: () => string): (photoKey: string) => string {
  const pathByKey = new Map<string, string>();
  return (photoKey) => {
    const path = pathByKey.get(photoKey) ?? createPhotoPath(generateId());
    pathByKey.set(photoKey, path);
    return path;
  };
}

function detachPhotos(contents: BackupContents, paths: ReadonlySet<string | undefined>): BackupContents {
  const detachFromRecord = <Owner extends PhotoOwner>(record: Owner): Owner =>
    PHOTO_FIELDS.reduce(
      (result, field) => (paths.has(result[field]) ? { ...result, [field]: undefined } : result),
      record,
    );
  return {
    ...contents,
    receipts: contents.receipts.map(detachFromRecord),
    documents: contents.documents.map(detachFromRecord),
  };
}
