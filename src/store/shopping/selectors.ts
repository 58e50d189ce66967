import { createSelector } from "@reduxjs/toolkit";

import { findRecord } from "../../domain/appData";
import type {
  ListProgress,
  NamedRecord,
  ShoppingItem,
  ShoppingList,
} from "../../domain/shopping/shoppingList";
import type { RootState } from "../rootReducer";

const NO_ITEMS: readonly ShoppingItem[] = [];
const NO_PROGRESS: ListProgress = { checkedCount: 0, itemCount: 0 };

export const selectLists = (state: RootState): readonly ShoppingList[] => state.data.lists;

export const selectList = (state: RootState, listId: string): ShoppingList | undefined =>
  findRecord(state.data, "lists", listId);

const selectContentsByListId = createSelector([(state: RootState) => state.data.items], (items) => {
  const contentsByListId = new Map<string, ListProgress & { items: ShoppingItem[] }>();
  for (const item of items) {
    let contents = contentsByListId.get(item.listId);
    if (!contents) {
      contents = { ...NO_PROGRESS, items: [] };
      contentsByListId.set(item.listId, contents);
    }
    contents.items.push(item);
    contents.itemCount += 1;
    contents.checkedCount += item.checked ? 1 : 0;
  }
  return contentsByListId;
});

export const selectListItems = (state: RootState, listId: string): readonly ShoppingItem[] =>
  selectContentsByListId(state).get(listId)?.items ?? NO_ITEMS;

/** Returns a new object each time, so select it with `shallowEqual`. */
export function selectListProgress(state: RootState, listId: string): ListProgress {
  const { checkedCount, itemCount } = selectContentsByListId(state).get(listId) ?? NO_PROGRESS;
  return { checkedCount, itemCount };
}

/** The history, most often used first, then the items that came with a backup that has no history. */
export const selectSuggestionCandidates = createSelector(
  [(state: RootState) => state.data.itemHistory, (state: RootState) => state.data.items],
  (history, items) => ([] as NamedRecord[]).concat(history, items),
);
