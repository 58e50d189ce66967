import { useCallback } from "react";

import { MenuSheet, type MenuAction } from "../../components/overlays/MenuSheet";
import { useOverlay } from "../../components/overlays/OverlayHost";
import type { ShoppingList } from "../../domain/shopping/shoppingList";
import { useAppStore } from "../../hooks/storeHooks";
import { useDeleteRecords } from "../../hooks/useDeleteRecords";
import { useI18n } from "../../i18n/I18nContext";
import { commitAction, commitWithUndo } from "../../store/core/thunks";
import { renameList, uncheckAllItems } from "../../store/shopping/actions";
import { selectListItems } from "../../store/shopping/selectors";
import { shareList } from "../../store/shopping/thunks";
import { ListNameSheet } from "./ListNameSheet";

/** Returns a stable function that opens the menu of a list. It offers only what applies to the list's items. */
export function useListMenu(): (list: ShoppingList) => void {
  const { dispatch, getState } = useAppStore();
  const showOverlay = useOverlay();
  const deleteRecords = useDeleteRecords();
  const { t } = useI18n();

  return useCallback(
    (list) => {
      const items = selectListItems(getState(), list.id);
      const checkedIds = items.filter((item) => item.checked).map((item) => item.id);
      const saveName = (name: string): Promise<boolean> =>
        dispatch(commitAction(renameList({ listId: list.id, name })));

      const checkedItemActions: MenuAction[] = [
        {
          icon: "checkmark-done-outline",
          label: t("shopping.menu.clearChecked"),
          onPress: () =>
            void deleteRecords({
              collection: "items",
              ids: checkedIds,
              question: t("shopping.clearQuestion", { count: checkedIds.length }),
              message: t("shopping.cleared", { count: checkedIds.length }),
            }),
        },
        {
          icon: "square-outline",
          label: t("shopping.menu.uncheckAll"),
          onPress: () =>
            void dispatch(
              commitWithUndo(uncheckAllItems({ listId: list.id }), { message: t("shopping.uncheckedAll") }),
            ),
        },
      ];
      const shareAction: MenuAction = {
        icon: "share-outline",
        label: t("common.share"),
        onPress: () => void dispatch(shareList(list)),
      };
      const actions: MenuAction[] = [
        ...(checkedIds.length > 0 ? checkedItemActions : []),
        ...(items.length > 0 ? [shareAction] : []),
        {
          icon: "create-outline",
          label: t("shopping.menu.rename"),
          onPress: () => showOverlay(<ListNameSheet currentName={list.name} saveName={saveName} />),
        },
        {
          icon: "trash-outline",
          label: t("shopping.menu.delete"),
          isDestructive: true,
          onPress: () => void deleteRecords({ collection: "lists", ids: [list.id], name: list.name }),
        },
      ];
      showOverlay(<MenuSheet title={list.name} actions={actions} />);
    },
    [deleteRecords, dispatch, getState, showOverlay, t],
  );
}
