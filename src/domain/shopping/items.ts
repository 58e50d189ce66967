import { findRecord, putRecords, type AppData } from "../appData";
import type { Instant } from "../dates";
import { memoizeByRecord } from "../memoizeByRecord";
import { recordNameUses, removeSingleNameUse } from "./itemHistory";
import { getNameKey, getNextSortOrder, type ItemInput, type ShoppingItem } from "./shoppingList";
import { getUnitKey } from "./units";

export interface ItemAddition {
  listId: string;
  /** Each `id` is used only if the input is new to the list or to the history. */
  inputs: readonly (ItemInput & { id: string })[];
  addedAt: Instant;
}

export interface ItemEdit {
  itemId: string;
  fields: Pick<ShoppingItem, "name" | "quantity" | "unit">;
  /** The `id` of the history entry, if the name is a new one. */
  historyEntryId: string;
  editedAt: Instant;
}

/** Equal for two items that are one row of a list: the same name in the same unit. */
export const getMergeKey = memoizeByRecord(
  (item: ItemInput) => `${getNameKey(item)}\n${getUnitKey(item.unit)}`,
);

/** Appends each input to the list, or merges it into the item that has its name and unit. */
export function addItemsToList(data: AppData, { listId, inputs, addedAt }: ItemAddition): AppData {
  const listItems = data.items.filter((item) => item.listId === listId);
  const itemByKey = new Map(listItems.map((item) => [getMergeKey(item), item]));
  const changedItemByKey = new Map<string, ShoppingItem>();
  const firstSortOrder = getNextSortOrder(data.items);

  inputs.forEach((input, index) => {
    const key = getMergeKey(input);
    const item = changedItemByKey.get(key) ?? itemByKey.get(key);
    changedItemByKey.set(
      key,
      item
        ? mergeItem(item, input)
        : { ...input, listId, quantity: input.quantity ?? 1, sortOrder: firstSortOrder + index },
    );
  });
  return recordNameUses(putRecords(data, "items", [...changedItemByKey.values()]), inputs, addedAt);
}

function mergeItem(item: ShoppingItem, input: ItemInput): ShoppingItem {
  if (input.checked) {
    return { ...item, checked: true };
  }
  // A checked item is already bought, so its quantity is not added to the new one.
  return item.checked
    ? { ...item, checked: false, quantity: input.quantity ?? item.quantity }
    : { ...item, quantity: addQuantities(item.quantity, input.quantity ?? 1) };
}

/** Rounds to the three decimals of a quantity, because 0.1 + 0.2 is not 0.3 in floating point. */
function addQuantities(first: number, second: number): number {
  return Number((first + second).toFixed(3));
}

export function applyItemEdit(
  data: AppData,
  { itemId, fields, historyEntryId, editedAt }: ItemEdit,
): AppData {
  const item = findRecord(data, "items", itemId);
  if (!item) {
    return data;
  }
  const editedData = putRecords(data, "items", [{ ...item, ...fields }]);
  if (fields.name === item.name) {
    return editedData;
  }
  const nameUse = { id: historyEntryId, name: fields.name };
  return recordNameUses(removeSingleNameUse(editedData, item.name), [nameUse], editedAt);
}
