import { z } from "zod";

import { instantSchema } from "../dates";
import { idSchema } from "../fields";

export const MAX_LIST_NAME_LENGTH = 60;
export const MAX_ITEM_NAME_LENGTH = 80;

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

/** An item name that the user has added before. It outlives the item, and feeds the suggestion chips. */
export const itemHistoryEntrySchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_ITEM_NAME_LENGTH),
  useCount: z.int().min(1),
  lastUsedAt: instantSchema,
});

export type ShoppingList = z.infer<typeof shoppingListSchema>;
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
export type ItemHistoryEntry = z.infer<typeof itemHistoryEntrySchema>;
