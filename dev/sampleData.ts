import type { AppData } from "../src/domain/appData";
import { getDate } from "../src/domain/dates";
import type { ZonedTime } from "../src/domain/timeZones";
import { buildData } from "../test/builders";
import { createSampleDocuments } from "./samples/documents";
import { createSampleReceipts } from "./samples/receipts";
import { createSampleShopping } from "./samples/shopping";
import { createSampleTasks } from "./samples/tasks";

/** Returns an everyday user's data, with every date relative to `now`. */
export function createSampleData(now: ZonedTime): AppData {
  const today = getDate(now.local);
  return buildData({
    settings: { emergencyName: "Anna", emergencyPhone: "+44 7700 900123" },
    backupStatus: { reminderPeriodStartedAt: now.instant, hasChangesSinceBackup: false },
    ...createSampleTasks(now),
    ...createSampleShopping(now.instant),
    receipts: createSampleReceipts(today),
    documents: createSampleDocuments(today),
  });
}
