import type { AppData } from "../../domain/appData";
import {
  getComparator,
  getCompiledSchema,
  mapCollections,
  type CollectionName,
  type Collections,
  type RecordTypes,
} from "../../domain/collections";
import type { KeyValueStorage } from "../../services/keyValueStorage";
import type { Page, PageTable } from "./pages";
import { getPageKey, type StorageIndex } from "./storageFormat";

/** The committed data, and the pages that contain it. */
export interface Snapshot {
  data: AppData;
  pageTable: PageTable;
}

interface ParsedCollection<Name extends CollectionName> {
  records: RecordTypes[Name][];
  pages: Page[];
}

/** Rejects when a page is missing or is not a JSON array. An invalid record is counted and left out of `data`. */
export async function readSnapshot(
  storage: KeyValueStorage,
  { settings, backupStatus, pageNumbers }: StorageIndex,
): Promise<Snapshot & { invalidRecordCount: number }> {
  const textByKey = new Map(await storage.multiGet(Object.values(pageNumbers).flat().map(getPageKey)));
  const parsedCollections = mapCollections((name) => parseCollection(name, pageNumbers[name], textByKey));

  let invalidRecordCount = 0;
  for (const { records, pages } of Object.values(parsedCollections)) {
    invalidRecordCount +=
      pages.reduce((entryCount, page) => entryCount + page.entries.length, 0) - records.length;
  }
  const collections = mapCollections((name) => parsedCollections[name].records) as Collections;
  return {
    data: { settings, backupStatus, ...collections },
    pageTable: mapCollections((name) => parsedCollections[name].pages),
    invalidRecordCount,
  };
}

function parseCollection<Name extends CollectionName>(
  name: Name,
  pageNumbers: readonly number[],
  textByKey: ReadonlyMap<string, string | null>,
): ParsedCollection<Name> {
  const recordById = new Map<string, RecordTypes[Name]>();
  const parseEntry = (entry: unknown): unknown => {
    const { data: record } = getCompiledSchema(name).safeParse(entry);
    if (!record || recordById.has(record.id)) {
      return entry;
    }
    recordById.set(record.id, record);
    return record;
  };

  const pages = pageNumbers.map((pageNumber): Page => {
    const text = textByKey.get(getPageKey(pageNumber)) ?? "null";
    const entries: unknown = JSON.parse(text);
    if (!Array.isArray(entries)) {
      throw new TypeError(`Page ${pageNumber} of collection "${name}" is missing or is not an array`);
    }
    return { pageNumber, entries: entries.map(parseEntry), length: text.length };
  });
  return { records: [...recordById.values()].sort(getComparator(name)), pages };
}
