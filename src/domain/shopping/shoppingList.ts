import { z } from "zod";

import { instantSchema } from "../dates";
import { idSchema } from "../fields";
import { memoizeByRecord } from "../memoizeByRecord";
import { createTextFilter } from "../search/textFilter";
import { collapseWhitespace } from "../text";

export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_ITEM_NAME_LENGTH = 80;
/** Applies to typed input only: a stored or restored unit may be longer. */
export const MAX_UNIT_LENGTH = 20;

export const shoppingListSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_LIST_NAME_LENGTH),
  sortOrder: z.int(),
  createdAt: instantSchema,
});

export const shoppingItemSchema = z.object({
  id: idSchema,
  listId: idSchema,
  name: z.string().min(1).max(MAX_ITEM_NAME_LENGTH),
  quantity: z.number().positive().default(1),
  unit: z.string().optional(),
  checked: z.boolean(),
  sortOrder: z.int(),
});

/** An item name that the user has added before. It outlives the item, and is the source of the suggestions. */
export const itemHistoryEntrySchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_ITEM_NAME_LENGTH),
  useCount: z.int().min(1),
  lastUsedAt: instantSchema,
});

export type ShoppingList = z.infer<typeof shoppingListSchema>;
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
export type ItemHistoryEntry = z.infer<typeof itemHistoryEntrySchema>;

/** An item as it was typed or pasted. `quantity` is absent when the text had none. */
export type ItemInput = Pick<ShoppingItem, "name" | "unit" | "checked"> & { quantity?: number };

export interface NamedRecord {
  name: string;
}

export interface ListProgress {
  checkedCount: number;
  itemCount: number;
}

/** Equal for names that differ only in case and spacing. Accents count: "pâte" is not "pâté". */
export const getNameKey = memoizeByRecord(({ name }: NamedRecord) =>
  collapseWhitespace(name).normalize("NFC").toLowerCase(),
);

export const filterByName = createTextFilter<NamedRecord>((record) => [record.name]);

export function getNextSortOrder(sortedRecords: readonly { sortOrder: number }[]): number {
  return (sortedRecords.at(-1)?.sortOrder ?? -1) + 1;
}
