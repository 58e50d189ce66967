import type { CollectionChange } from "../../domain/changes";
import type { CollectionName } from "../../domain/collections";

// A change rewrites its own page, the last page and the index. These lengths keep that under 64 kB.
const MAX_PAGE_LENGTH = 16_000;
const MIN_PAGE_LENGTH = 12_000;

export interface Page {
  pageNumber: number;
  /** The record objects of the state, and each invalid entry exactly as it was read. */
  entries: readonly unknown[];
  /** The length of the page's JSON text. */
  length: number;
}

export type PageTable = Record<CollectionName, readonly Page[]>;

interface PageUpdate {
  pages: Page[];
  writes: { pageNumber: number; text: string }[];
}

/** Applies `change` to the pages of its collection. Rewritten pages are numbered from `firstPageNumber`. */
export function updatePages(
  pages: readonly Page[],
  change: CollectionChange,
  firstPageNumber: number,
): PageUpdate {
  const removedEntries = new Set<unknown>(change.removed);
  const isDirty = (page: Page): boolean =>
    // Rewriting a short last page with every change stops small pages from accumulating.
    (page === pages.at(-1) && page.length < MIN_PAGE_LENGTH) ||
    (removedEntries.size > 0 && page.entries.some((entry) => removedEntries.has(entry)));

  const dirtyPages = new Set(pages.filter(isDirty));
  const retainedEntries = [...dirtyPages]
    .flatMap((page) => page.entries)
    .filter((entry) => !removedEntries.has(entry));
  const update: PageUpdate = { pages: pages.filter((page) => !dirtyPages.has(page)), writes: [] };
  for (const { entries, texts } of splitIntoChunks([...retainedEntries, ...change.added])) {
    const pageNumber = firstPageNumber + update.writes.length;
    const text = `[${texts.join(",")}]`;
    update.pages.push({ pageNumber, entries, length: text.length });
    update.writes.push({ pageNumber, text });
  }
  return update;
}

interface Chunk {
  entries: unknown[];
  texts: string[];
  length: number;
}

function splitIntoChunks(entries: readonly unknown[]): Chunk[] {
  const chunks: Chunk[] = [];
  for (const entry of entries) {
    const text = JSON.stringify(entry);
    let chunk = chunks.at(-1);
    if (!chunk || chunk.length + text.length > MAX_PAGE_LENGTH) {
      chunk = { entries: [], texts: [], length: 0 };
      chunks.push(chunk);
    }
    chunk.entries.push(entry);
    chunk.texts.push(text);
    chunk.length += text.length + 1;
  }
  return chunks;
}
