import type { ItemEdit } from "../../domain/shopping/items";
import { formatSharedText } from "../../domain/shopping/sharedText";
import type { ItemInput, ShoppingList } from "../../domain/shopping/shoppingList";
import { readClock } from "../core/deviceState";
import { showNotice } from "../core/noticeState";
import { selectI18n } from "../core/selectors";
import { commitAction, commitWithUndo } from "../core/thunks";
import { runWithSystemUi } from "../lock/thunks";
import type { AppThunk } from "../storeTypes";
import { addItems, addList, editItem } from "./actions";
import { selectListItems } from "./selectors";

/** Resolves to the `id` of the new list, or to undefined if it was not stored. */
export function createList(name: string): AppThunk<Promise<string | undefined>> {
  return async (dispatch, _getState, { services }) => {
    const list = { id: services.generateId(), name, createdAt: readClock(services.clock).instant };
    return (await dispatch(commitAction(addList(list)))) ? list.id : undefined;
  };
}

/** Resolves to whether the items were stored. Several at once come from a paste, and get Undo. */
export function saveNewItems(listId: string, inputs: readonly ItemInput[]): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services }) => {
    const action = addItems({
      listId,
      inputs: inputs.map((input) => ({ ...input, id: services.generateId() })),
      addedAt: readClock(services.clock).instant,
    });
    const message = selectI18n(getState()).t("shopping.added", { count: inputs.length });
    return dispatch(inputs.length > 1 ? commitWithUndo(action, { message }) : commitAction(action));
  };
}

export function saveItemEdit(itemId: string, fields: ItemEdit["fields"]): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { services }) => {
    const editedAt = readClock(services.clock).instant;
    return dispatch(
      commitAction(editItem({ itemId, fields, historyEntryId: services.generateId(), editedAt })),
    );
  };
}

export function shareList(list: ShoppingList): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    const { t, formatQuantity } = selectI18n(getState());
    const items = selectListItems(getState(), list.id);
    // The order of the screen: what is still needed comes first.
    const orderedItems = [...items.filter((item) => !item.checked), ...items.filter((item) => item.checked)];
    const text = formatSharedText(list.name, orderedItems, formatQuantity);
    try {
      await dispatch(runWithSystemUi(() => services.sharing.shareText(text)));
    } catch {
      dispatch(showNotice({ message: t("shopping.shareFailed"), isError: true }));
    }
  };
}
