import type { RecordTypes } from "../../domain/collections";
import type { SearchableRecords } from "../../domain/search/searchRecords";

type RecordResult<Name extends keyof SearchableRecords> = {
  [Key in Name]: { id: string; collection: Key; record: RecordTypes[Key] };
}[Name];

/** One row of the results. The "unlock" row replaces locked documents. */
export type SearchResult = RecordResult<keyof SearchableRecords> | { id: "unlock"; collection?: undefined };

/** Wraps the first `maxCount` matches of `collection`. An `id` is unique only within its collection. */
export function createResults<Name extends keyof SearchableRecords>(
  collection: Name,
  records: readonly RecordTypes[Name][],
  maxCount: number,
): RecordResult<Name>[] {
  return records
    .slice(0, maxCount)
    .map((record) => ({ id: `${collection}:${record.id}`, collection, record }));
}
