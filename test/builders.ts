import { createEmptyData, putRecords, type AppData } from "../src/domain/appData";
import { COLLECTION_NAMES, type Collections } from "../src/domain/collections";
import { addDays } from "../src/domain/dates";
import type { PersonalDocument } from "../src/domain/documents/document";
import type { Receipt } from "../src/domain/receipts/receipt";
import { createDefaultSettings, type Settings } from "../src/domain/settings";
import type { ShoppingItem, ShoppingList } from "../src/domain/shopping/shoppingList";
import type { OccurrenceReference } from "../src/domain/tasks/completion";
import type { Completion, Task } from "../src/domain/tasks/task";

const CREATED_AT = "2027-01-01T08:00:00.000Z";

let recordCount = 0;

function createId() {
  recordCount += 1;
  return `b0000000-0000-4000-8000-${String(recordCount).padStart(12, "0")}`;
}

export function buildTask({ id = createId(), ...overrides }: Partial<Task> = {}): Task {
  return {
    id,
    notificationId: id,
    title: "Water the plants",
    category: "other",
    allDay: false,
    dueAt: "2027-01-14T10:00",
    repeat: "none",
    status: "open",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** Builds one task a day, at 10:00. */
export function buildTaskSeries(taskCount: number, startDate = "2027-01-14"): Task[] {
  return Array.from({ length: taskCount }, (_, index) =>
    buildTask({ dueAt: `${addDays(startDate, index)}T10:00` }),
  );
}

export function getOccurrence({ id, dueAt }: Task): OccurrenceReference {
  return { taskId: id, dueAt };
}

export function buildCompletion(overrides: Partial<Completion> & { taskId: string }): Completion {
  return { id: createId(), dueAt: "2027-01-12T10:00", completedAt: "2027-01-12T09:05:00.000Z", ...overrides };
}

export function buildList(overrides: Partial<ShoppingList> = {}): ShoppingList {
  return {
    id: createId(),
    name: "Weekend shop",
    sortOrder: recordCount,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildItem(overrides: Partial<ShoppingItem> & { listId: string }): ShoppingItem {
  return { id: createId(), name: "Milk", quantity: 1, checked: false, sortOrder: recordCount, ...overrides };
}

export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    id: createId(),
    shop: "Corner market",
    amountMinor: 1000,
    currency: "EUR",
    date: "2027-01-12",
    category: "food",
    ...overrides,
  };
}

export function buildDocument({
  id = createId(),
  ...overrides
}: Partial<PersonalDocument> = {}): PersonalDocument {
  return { id, notificationId: id, type: "passport", title: "Passport", leadDays: 30, ...overrides };
}

export type DataOverrides = Partial<Collections> & {
  settings?: Partial<Settings>;
  backupStatus?: AppData["backupStatus"];
};

/** Builds the data of an install that has finished first run, in English and Everyday mode. */
export function buildData(overrides: DataOverrides = {}): AppData {
  const emptyData = createEmptyData({ ...createDefaultSettings(["en"]), ...overrides.settings }, CREATED_AT);
  const data = COLLECTION_NAMES.reduce(
    (result, name) => putRecords(result, name, overrides[name] ?? []),
    emptyData,
  );
  return { ...data, backupStatus: overrides.backupStatus ?? data.backupStatus };
}
