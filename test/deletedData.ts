import type { AppData } from "../src/domain/appData";
import type { Instant } from "../src/domain/dates";
import { moveToRecentlyDeleted, type DeletionTarget } from "../src/domain/recentlyDeleted/deletion";
import { buildData, type DataOverrides } from "./builders";

type PastDeletion = [DeletionTarget["collection"], records: { id: string }[], deletedAt?: Instant];

/** Builds `data`, then applies each deletion in order. The default time is a day before the fake clock starts. */
export function buildDataWithDeletions(data: DataOverrides, deletions: PastDeletion[]): AppData {
  return deletions.reduce(
    (result, [collection, records, deletedAt = "2027-01-12T11:00:00.000Z"], index) =>
      moveToRecentlyDeleted(result, {
        collection,
        ids: records.map((record) => record.id),
        deletionId: `deletion-${index}`,
        deletedAt,
      }),
    buildData(data),
  );
}
