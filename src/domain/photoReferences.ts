import type { Collections } from "./collections";

export const PHOTO_FIELDS = ["photoPath", "backPhotoPath"] as const;

export interface PhotoOwner {
  id: string;
  photoPath?: string;
  backPhotoPath?: string;
}

export function createPhotoPath(id: string): string {
  return `photos/${id}.jpg`;
}

export function getPhotoPaths(record: PhotoOwner): string[] {
  return PHOTO_FIELDS.map((field) => record[field]).filter((path) => path !== undefined);
}

/** Returns every photo that a record refers to, the records in Recently deleted included. */
export function collectPhotoPaths({ receipts, documents, deletedRecords }: Collections): Set<string> {
  const owners = [...receipts, ...documents, ...deletedRecords.map((entry) => entry.record)];
  return new Set(owners.flatMap(getPhotoPaths));
}
