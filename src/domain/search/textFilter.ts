import { memoizeByRecord } from "../memoizeByRecord";
import { normalizeForSearch } from "../text";

/** Returns the entries of `records` that contain `query` in one of their texts. A blank `query` matches all. */
export type TextFilter<Entry> = <Match extends Entry>(
  records: readonly Match[],
  query: string,
) => readonly Match[];

/** The texts of each record are normalised once, so a query costs one substring test per record. */
export function createTextFilter<Entry extends object>(
  getTexts: (record: Entry) => (string | undefined)[],
): TextFilter<Entry> {
  // A normalised query has no line break, so it never matches across two texts.
  const getSearchText = memoizeByRecord((record: Entry) =>
    getTexts(record)
      .map((text) => (text ? normalizeForSearch(text) : ""))
      .join("\n"),
  );

  return (records, query) => {
    const normalizedQuery = normalizeForSearch(query);
    return normalizedQuery === ""
      ? records
      : records.filter((record) => getSearchText(record).includes(normalizedQuery));
  };
}
