import { z } from "zod";

import { backupStatusSchema } from "../../domain/backup/backupStatus";
import { COLLECTION_NAMES } from "../../domain/collections";
import { settingsSchema } from "../../domain/settings";

export const STORAGE_FORMAT_VERSION = 1;
export const INDEX_KEY = "nidelo:index";
const PAGE_KEY_PREFIX = "nidelo:page:";

export const indexVersionSchema = z.object({ formatVersion: z.int() });

export const indexSchema = z.object({
  formatVersion: z.literal(STORAGE_FORMAT_VERSION),
  settings: settingsSchema,
  backupStatus: backupStatusSchema,
  pageNumbers: z.record(z.enum(COLLECTION_NAMES), z.array(z.int())),
});

export type StorageIndex = z.infer<typeof indexSchema>;

export function getPageKey(pageNumber: number): string {
  return `${PAGE_KEY_PREFIX}${pageNumber}`;
}

/** Returns the page numbers among `keys`, and ignores every other key. */
export function getPageNumbers(keys: readonly string[]): number[] {
  return keys
    .filter((key) => key.startsWith(PAGE_KEY_PREFIX))
    .map((key) => Number(key.slice(PAGE_KEY_PREFIX.length)));
}
