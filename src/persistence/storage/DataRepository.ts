import type { AppData } from "../../domain/appData";
import { diffCollections } from "../../domain/changes";
import { mapCollections, type Collections } from "../../domain/collections";
import type { KeyValueStorage } from "../../services/keyValueStorage";
import { updatePages, type PageTable } from "./pages";
import { readSnapshot, type Snapshot } from "./readSnapshot";
import {
  getPageKey,
  getPageNumbers,
  INDEX_KEY,
  indexSchema,
  indexVersionSchema,
  STORAGE_FORMAT_VERSION,
  type StorageIndex,
} from "./storageFormat";

export type LoadFailure = "unreadable" | "missingIndex" | "newerVersion";

export type LoadResult =
  | { status: "loaded"; data: AppData; invalidRecordCount: number }
  | { status: "empty" }
  | { status: LoadFailure };

/**
 * Stores `AppData` all-or-nothing: changed pages go under new keys, and the one write of the index makes
 * them current. Calls must not overlap; `DataWriter` serialises them.
 */
export class DataRepository {
  private snapshot?: Snapshot;
  /** The stored index: null when there is none, and undefined when it could not be read. */
  private indexText?: string | null;

  constructor(private readonly storage: KeyValueStorage) {}

  /** Never rejects and never writes. */
  async load(): Promise<LoadResult> {
    try {
      this.indexText = await this.storage.getItem(INDEX_KEY);
      if (this.indexText === null) {
        const hasPages = getPageNumbers(await this.storage.getAllKeys()).length > 0;
        return { status: hasPages ? "missingIndex" : "empty" };
      }
      const index: unknown = JSON.parse(this.indexText);
      if (indexVersionSchema.parse(index).formatVersion > STORAGE_FORMAT_VERSION) {
        return { status: "newerVersion" };
      }
      const { invalidRecordCount, ...snapshot } = await readSnapshot(this.storage, indexSchema.parse(index));
      this.snapshot = snapshot;
      return { status: "loaded", data: snapshot.data, invalidRecordCount };
    } catch {
      return { status: "unreadable" };
    }
  }

  /** Writes what differs from the last committed data. On rejection, that data is still the stored one. */
  async commit(data: AppData): Promise<void> {
    if (!this.snapshot) {
      throw new Error("DataRepository.commit requires a successful load or replace first");
    }
    await this.write(data, this.snapshot.data, this.snapshot.pageTable);
  }

  /** Replaces everything that is stored, invalid records and unreadable pages included. */
  async replace(data: AppData): Promise<void> {
    const emptyCollections = mapCollections(() => []);
    await this.write(data, emptyCollections, emptyCollections);
  }

  private async write(data: AppData, baseData: Collections, basePageTable: PageTable): Promise<void> {
    const storedPageNumbers = getPageNumbers(await this.storage.getAllKeys());
    const firstPageNumber = storedPageNumbers.reduce((first, second) => Math.max(first, second), 0) + 1;

    const pageTable = { ...basePageTable };
    const pageEntries: [key: string, text: string][] = [];
    for (const change of diffCollections(baseData, data)) {
      const { pages, writes } = updatePages(
        pageTable[change.name],
        change,
        firstPageNumber + pageEntries.length,
      );
      pageTable[change.name] = pages;
      writes.forEach(({ pageNumber, text }) => pageEntries.push([getPageKey(pageNumber), text]));
    }
    const index: StorageIndex = {
      formatVersion: STORAGE_FORMAT_VERSION,
      settings: data.settings,
      backupStatus: data.backupStatus,
      pageNumbers: mapCollections((name) => pageTable[name].map((page) => page.pageNumber)),
    };

    await this.writePagesAndIndex(pageEntries, JSON.stringify(index));
    this.snapshot = { data, pageTable };

    const currentPageNumbers = new Set(Object.values(index.pageNumbers).flat());
    await this.removePages(
      storedPageNumbers.filter((pageNumber) => !currentPageNumbers.has(pageNumber)).map(getPageKey),
    );
  }

  private async writePagesAndIndex(
    pageEntries: [key: string, text: string][],
    indexText: string,
  ): Promise<void> {
    let isIndexAffected = false;
    try {
      if (pageEntries.length > 0) {
        await this.storage.multiSet(pageEntries);
      }
      isIndexAffected = true;
      await this.storage.setItem(INDEX_KEY, indexText);
      this.indexText = indexText;
    } catch (error) {
      // The new pages must stay for as long as the stored index might name them.
      if (!isIndexAffected || (await this.restoreIndex())) {
        await this.removePages(pageEntries.map(([key]) => key));
      }
      throw error;
    }
  }

  /** iOS keeps the value of a failed write in its cache, and persists it with the next write of any key. */
  private async restoreIndex(): Promise<boolean> {
    if (this.indexText === undefined) {
      return false;
    }
    try {
      await (this.indexText === null
        ? this.storage.multiRemove([INDEX_KEY])
        : this.storage.setItem(INDEX_KEY, this.indexText));
      return true;
    } catch {
      return false;
    }
  }

  private async removePages(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) {
      // A failure only wastes space, and the next commit removes every page that the index does not name.
      await this.storage.multiRemove(keys).catch(() => undefined);
    }
  }
}
