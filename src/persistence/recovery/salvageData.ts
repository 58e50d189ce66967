import { JSONParser } from "@streamparser/json";
import { z } from "zod";

import {
  COLLECTION_NAMES,
  COLLECTIONS,
  getComparator,
  mapCollections,
  type RecordTypes,
  type CollectionName,
  type Collections,
} from "../../domain/collections";
import { settingsSchema, type Settings } from "../../domain/settings";
import type { KeyValueStorage } from "../../services/keyValueStorage";
import { assertNotCancelled } from "../backup/progress";
import { getPageKey, getPageNumbers, INDEX_KEY } from "../storage/storageFormat";

export interface SalvagedData {
  collections: Collections;
  settings?: Settings;
  /** The stored text of everything that was read but is not valid. */
  invalidEntries: string[];
}

type StoredRecord = RecordTypes[CollectionName];

const pageNumbersSchema = z.record(z.string(), z.array(z.int()));

/** Reads each key by itself, so that a failure loses that key alone. Never writes, and rejects only on cancel. */
export async function salvageData(storage: KeyValueStorage, signal?: AbortSignal): Promise<SalvagedData> {
  const readText = (key: string): Promise<string | null> => storage.getItem(key).catch(() => null);
  const indexText = await readText(INDEX_KEY);
  const index = Object.fromEntries(parseEntries(indexText ?? "").entries);
  const settings = settingsSchema.safeParse(index.settings).data;
  const invalidEntries = indexText !== null && !settings ? [indexText] : [];

  const recordsById = mapCollections(() => new Map<string, StoredRecord>());
  for (const pageNumber of await listPageNumbers(storage, index.pageNumbers)) {
    assertNotCancelled(signal);
    const text = await readText(getPageKey(pageNumber));
    const { entries, isComplete } = parseEntries(text ?? "[]");
    for (const [, entry] of entries) {
      const match = identifyRecord(entry);
      if (match) {
        recordsById[match.name].set(match.record.id, match.record);
      } else {
        invalidEntries.push(JSON.stringify(entry));
      }
    }
    if (text !== null && !isComplete) {
      invalidEntries.push(text);
    }
  }
  const collections = mapCollections((name) =>
    [...recordsById[name].values()].sort(getComparator(name)),
  ) as Collections;
  return { collections, settings, invalidEntries };
}

/** Oldest first: without an index a superseded page may be among them, and the newer record must win. */
async function listPageNumbers(storage: KeyValueStorage, indexedPageNumbers: unknown): Promise<number[]> {
  const pageNumbersByCollection = pageNumbersSchema.safeParse(indexedPageNumbers).data;
  const pageNumbers = pageNumbersByCollection
    ? Object.values(pageNumbersByCollection).flat()
    : getPageNumbers(await storage.getAllKeys().catch(() => []));
  return pageNumbers.sort((first, second) => first - second);
}

/** Returns the members of a JSON array or object, up to the point where `text` is cut off or invalid. */
function parseEntries(text: string): { entries: [key: string, value: unknown][]; isComplete: boolean } {
  const entries: [key: string, value: unknown][] = [];
  const parser = new JSONParser({ paths: ["$.*"] });
  parser.onValue = ({ key, value }) => entries.push([String(key), value]);
  try {
    parser.write(text);
    return { entries, isComplete: parser.isEnded };
  } catch {
    return { entries, isComplete: false };
  }
}

/** Only the index says which collection a page belongs to, but a record is valid in one collection alone. */
function identifyRecord(entry: unknown): { name: CollectionName; record: StoredRecord } | undefined {
  for (const name of COLLECTION_NAMES) {
    const { data: record } = COLLECTIONS[name].schema.safeParse(entry);
    if (record) {
      return { name, record };
    }
  }
  return undefined;
}
