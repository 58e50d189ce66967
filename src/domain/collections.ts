import { z } from "zod";

import { NEVER } from "./dates";
import { documentSchema, type PersonalDocument } from "./documents/document";
import { receiptSchema, type Receipt } from "./receipts/receipt";
import { deletedRecordSchema, type DeletedRecord } from "./recentlyDeleted/deletedRecord";
import {
  itemHistoryEntrySchema,
  shoppingItemSchema,
  shoppingListSchema,
  type ItemHistoryEntry,
  type ShoppingItem,
  type ShoppingList,
} from "./shopping/shoppingList";
import { completionSchema, getEffectiveDueAt, taskSchema, type Completion, type Task } from "./tasks/task";
import { compareText } from "./text";

export interface RecordTypes {
  tasks: Task;
  completions: Completion;
  lists: ShoppingList;
  items: ShoppingItem;
  itemHistory: ItemHistoryEntry;
  receipts: Receipt;
  documents: PersonalDocument;
  deletedRecords: DeletedRecord;
}

export type CollectionName = keyof RecordTypes;

/**
 * Each collection is an immutable array in the order that its screens show. Copying an array is far
 * cheaper than copying an object with as many keys, and no selector has to sort after a change.
 */
export type Collections = { readonly [Name in CollectionName]: readonly RecordTypes[Name][] };

interface CollectionDefinition<Entry> {
  schema: z.ZodType<Entry>;
  compare: (first: Entry, second: Entry) => number;
}

export const COLLECTIONS: { [Name in CollectionName]: CollectionDefinition<RecordTypes[Name]> } = {
  tasks: {
    schema: taskSchema,
    compare: (first, second) =>
      compareText(getEffectiveDueAt(first), getEffectiveDueAt(second)) ||
      compareText(first.createdAt, second.createdAt),
  },
  completions: {
    schema: completionSchema,
    compare: (first, second) =>
      compareText(second.completedAt, first.completedAt) || compareText(second.dueAt, first.dueAt),
  },
  lists: { schema: shoppingListSchema, compare: (first, second) => first.sortOrder - second.sortOrder },
  items: { schema: shoppingItemSchema, compare: (first, second) => first.sortOrder - second.sortOrder },
  itemHistory: {
    schema: itemHistoryEntrySchema,
    compare: (first, second) =>
      second.useCount - first.useCount || compareText(second.lastUsedAt, first.lastUsedAt),
  },
  receipts: { schema: receiptSchema, compare: (first, second) => compareText(second.date, first.date) },
  documents: {
    schema: documentSchema,
    compare: (first, second) => compareText(first.expiresOn ?? NEVER, second.expiresOn ?? NEVER),
  },
  deletedRecords: {
    schema: deletedRecordSchema,
    compare: (first, second) =>
      compareText(second.deletedAt, first.deletedAt) || compareText(first.deletionId, second.deletionId),
  },
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

const compiledSchemas = new Map<CollectionName, z.ZodType>();

/** Returns the schema of collection `name`, compiled at its first use. It validates a record in a quarter of the time. */
export function getCompiledSchema<Name extends CollectionName>(name: Name): z.ZodType<RecordTypes[Name]> {
  if (!compiledSchemas.has(name)) {
    compiledSchemas.set(name, z.compile(COLLECTIONS[name].schema));
  }
  return compiledSchemas.get(name) as z.ZodType<RecordTypes[Name]>;
}

/** Returns the total order of collection `name`: its own, with ties broken by `id`. */
export function getComparator<Name extends CollectionName>(
  name: Name,
): (first: RecordTypes[Name], second: RecordTypes[Name]) => number {
  const { compare } = COLLECTIONS[name];
  return (first, second) => compare(first, second) || compareText(first.id, second.id);
}

export function mapCollections<Value>(
  getValue: (name: CollectionName) => Value,
): Record<CollectionName, Value> {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, getValue(name)])) as Record<
    CollectionName,
    Value
  >;
}
