import { createAction } from "@reduxjs/toolkit";

import type { ItemAddition, ItemEdit } from "../../domain/shopping/items";
import type { ShoppingList } from "../../domain/shopping/shoppingList";

export const addList = createAction<Omit<ShoppingList, "sortOrder">>("shopping/addList");
export const renameList = createAction<{ listId: string; name: string }>("shopping/renameList");
export const addItems = createAction<ItemAddition>("shopping/addItems");
export const editItem = createAction<ItemEdit>("shopping/editItem");
export const toggleItem = createAction<{ itemId: string }>("shopping/toggleItem");
export const uncheckAllItems = createAction<{ listId: string }>("shopping/uncheckAllItems");
