import { diffCollection } from "../../domain/changes";
import type { Collections } from "../../domain/collections";
import { collectPhotoPaths, getPhotoPaths } from "../../domain/photoReferences";
import type { PhotoStorage } from "../../services/photos";

/** Returns the photos that `before` refers to and `after` does not. */
export function findReleasedPhotoPaths(before: Collections, after: Collections): string[] {
  const candidatePaths = [
    ...diffCollection(before, after, "receipts").removed,
    ...diffCollection(before, after, "documents").removed,
    ...diffCollection(before, after, "deletedRecords").removed.map((entry) => entry.record),
  ].flatMap(getPhotoPaths);
  if (candidatePaths.length === 0) {
    return [];
  }
  const referencedPaths = collectPhotoPaths(after);
  return candidatePaths.filter((path) => !referencedPaths.has(path));
}

/** Never rejects: a file that cannot be removed now is removed as an orphan at a later start-up. */
export async function removePhotos(photoStorage: PhotoStorage, paths: readonly string[]): Promise<void> {
  for (const path of paths) {
    await photoStorage.remove(path).catch(() => undefined);
  }
}
