import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useEffectEvent, useRef, type ReactNode } from "react";

import { EmptyState } from "../../components/feedback/EmptyState";
import { GroupedList, type ListEntry } from "../../components/lists/GroupedList";
import { useOverlay } from "../../components/overlays/OverlayHost";
import type { ShoppingItem } from "../../domain/shopping/shoppingList";
import { useAppDispatch, useAppSelector } from "../../hooks/storeHooks";
import { useDeleteRecords } from "../../hooks/useDeleteRecords";
import { useI18n } from "../../i18n/I18nContext";
import { useServices } from "../../services/ServicesContext";
import { toggleItem } from "../../store/shopping/actions";
import { selectListItems } from "../../store/shopping/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { ItemRow } from "./ItemRow";
import { ItemSheet } from "./ItemSheet";
import { useItemSections } from "./useItemSections";

const DIVIDER_INSET = 56;

/** Selects the item to scroll to. Each new object scrolls once. */
export interface ScrollRequest {
  isTarget: (item: ShoppingItem) => boolean;
}

interface ItemListProps {
  listId: string;
  header?: ReactNode;
  scrollRequest?: ScrollRequest;
}

export function ItemList({ listId, header, scrollRequest }: ItemListProps): ReactNode {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { t } = useI18n();
  const { motionDuration } = useTheme();
  const showOverlay = useOverlay();
  const deleteRecords = useDeleteRecords();
  const items = useAppSelector((state) => selectListItems(state, listId));
  const { sections, pinItem, postponeMove } = useItemSections(items);
  const listRef = useRef<FlashListRef<ListEntry<ShoppingItem>>>(null);
  const isLoaded = useRef(false);

  const handleToggle = useCallback(
    (item: ShoppingItem) => {
      pinItem(item);
      dispatch(toggleItem({ itemId: item.id }));
      haptics.playLightImpact();
    },
    [dispatch, haptics, pinItem],
  );

  const handleEdit = useCallback(
    (item: ShoppingItem) => {
      const deleteItem = (): Promise<boolean> =>
        deleteRecords({ collection: "items", ids: [item.id], name: item.name });
      showOverlay(<ItemSheet item={item} deleteItem={deleteItem} />);
    },
    [deleteRecords, showOverlay],
  );

  const renderItem = useCallback(
    (item: ShoppingItem) => <ItemRow item={item} onToggle={handleToggle} onEdit={handleEdit} />,
    [handleEdit, handleToggle],
  );

  const scrollToTarget = (animated: boolean): void => {
    const item = scrollRequest && items.find(scrollRequest.isTarget);
    if (item) {
      listRef.current?.scrollToItem({ item, viewPosition: 0.5, animated });
    }
  };
  const handleScrollRequest = useEffectEvent(() => {
    if (isLoaded.current) {
      scrollToTarget(motionDuration > 0);
    }
  });
  // Before the first layout, and during an animation, FlashList aims by estimated row heights and misses.
  const handleLoad = (): void => {
    isLoaded.current = true;
    scrollToTarget(false);
  };
  useEffect(() => handleScrollRequest(), [scrollRequest]);

  return (
    <GroupedList
      ref={listRef}
      sections={sections}
      renderItem={renderItem}
      header={header}
      empty={
        <EmptyState
          illustration="shopping"
          title={t("shopping.noItems.title")}
          message={t("shopping.noItems.message")}
        />
      }
      dividerInset={DIVIDER_INSET}
      // Scrolling through the list must not take the focus from the add bar.
      keyboardDismissMode="interactive"
      onLoad={handleLoad}
      onScroll={postponeMove}
    />
  );
}
