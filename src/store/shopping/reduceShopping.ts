import type { Action } from "@reduxjs/toolkit";

import { findRecord, putRecords, type AppData } from "../../domain/appData";
import { addItemsToList, applyItemEdit } from "../../domain/shopping/items";
import { getNextSortOrder } from "../../domain/shopping/shoppingList";
import { addItems, addList, editItem, renameList, toggleItem, uncheckAllItems } from "./actions";

export function reduceShopping(data: AppData, action: Action): AppData {
  if (addList.match(action)) {
    return putRecords(data, "lists", [{ ...action.payload, sortOrder: getNextSortOrder(data.lists) }]);
  }
  if (renameList.match(action)) {
    const list = findRecord(data, "lists", action.payload.listId);
    return list ? putRecords(data, "lists", [{ ...list, name: action.payload.name }]) : data;
  }
  if (addItems.match(action)) {
    return findRecord(data, "lists", action.payload.listId) ? addItemsToList(data, action.payload) : data;
  }
  if (editItem.match(action)) {
    return applyItemEdit(data, action.payload);
  }
  if (toggleItem.match(action)) {
    const item = findRecord(data, "items", action.payload.itemId);
    return item ? putRecords(data, "items", [{ ...item, checked: !item.checked }]) : data;
  }
  if (uncheckAllItems.match(action)) {
    const uncheckedItems = data.items
      .filter((item) => item.checked && item.listId === action.payload.listId)
      .map((item) => ({ ...item, checked: false }));
    return putRecords(data, "items", uncheckedItems);
  }
  return data;
}
