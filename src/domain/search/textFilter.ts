import { normalizeForSearch } from "../text";

/** Returns the entries of `records` that contain `query` in one of their texts. A blank `query` matches all. */
export type TextFilter<Entry> = (records: readonly Entry[], query: string) => readonly Entry[];

/** Records are immutable, so the texts of each are normalised once and cached for its lifetime. */
export function createTextFilter<Entry extends object>(
  getTexts: (record: Entry) => (string | undefined)[],
): TextFilter<Entry> {
  const searchTextByRecord = new WeakMap<Entry, string>();

  const cacheSearchText = (record: Entry): string => {
    // A normalised query has no line break, so it never matches across two texts.
    const searchText = getTexts(record)
      .map((text) => (text ? normalizeForSearch(text) : ""))
      .join("\n");
    searchTextByRecord.set(record, searchText);
    return searchText;
  };

  return (records, query) => {
    const normalizedQuery = normalizeForSearch(query);
    if (normalizedQuery === "") {
      return records;
    }
    return records.filter((record) =>
      (searchTextByRecord.get(record) ?? cacheSearchText(record)).includes(normalizedQuery),
    );
  };
}
