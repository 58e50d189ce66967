import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from "@shopify/flash-list";
import { memo, useCallback, useDeferredValue, useMemo, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { FLOATING_CLEARANCE } from "../layout/ScreenLayout";
import { SectionLabel, type SectionLabelProps } from "../layout/SectionLabel";
import { GroupedListCell } from "./GroupedListCell";

export interface ListSection<Item> {
  key: string;
  label?: SectionLabelProps;
  items: readonly Item[];
}

/** A section stands for its own header, so that no object is allocated per item. */
export type ListEntry<Item> = Item | ListSection<Item>;

interface GroupedListProps<Item> extends Pick<
  FlashListProps<Item>,
  "maintainVisibleContentPosition" | "keyboardDismissMode" | "onLoad" | "onScroll"
> {
  /** Memoise it. A section with no items is left out. */
  sections: readonly ListSection<Item>[];
  /** Memoise it: a new function renders every mounted row again. */
  renderItem: (item: Item) => ReactNode;
  /** Scrolls with the list. */
  header?: ReactNode;
  empty?: ReactNode;
  dividerInset?: number;
  /** Draws each item as a card of its own, in place of one card per section. */
  hasSeparateCards?: boolean;
  ref?: Ref<FlashListRef<ListEntry<Item>>>;
}

function isSection<Item extends { id: string }>(entry: ListEntry<Item>): entry is ListSection<Item> {
  return !("id" in entry);
}

function isItem<Item extends { id: string }>(entry: ListEntry<Item> | undefined): boolean {
  return entry !== undefined && !isSection(entry);
}

function getEntryKey<Item extends { id: string }>(entry: ListEntry<Item>): string {
  return isSection(entry) ? entry.key : entry.id;
}

function getEntryType<Item extends { id: string }>(entry: ListEntry<Item>): string {
  return isSection(entry) ? "section" : "item";
}

// By default FlashList keeps the visible rows at their position, which hides a row that is inserted at the top.
const SCROLL_ANCHOR_DISABLED = { disabled: true };
const DRAW_DISTANCE = 250;

function List<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  empty,
  dividerInset,
  hasSeparateCards = false,
  maintainVisibleContentPosition = SCROLL_ANCHOR_DISABLED,
  ref,
  ...listProps
}: GroupedListProps<Item>): ReactNode {
  const entries = useMemo(
    () =>
      ([] as ListEntry<Item>[]).concat(
        ...sections
          .filter((section) => section.items.length > 0)
          .flatMap((section) => [[section], section.items]),
      ),
    [sections],
  );

  const hasLargeText = useTheme().textScale > 1;
  const bottomInset = useSafeAreaInsets().bottom;
  const contentStyle = {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: FLOATING_CLEARANCE + bottomInset,
  };
  // The rows beyond the screen mount after the visible ones are painted.
  const drawDistance = useDeferredValue(entries.length > 0 ? DRAW_DISTANCE : 0, 0);

  const renderEntry = useCallback<ListRenderItem<ListEntry<Item>>>(
    ({ item: entry, index }) => {
      if (isSection(entry)) {
        return (
          <View style={entry.label ? styles.label : styles.unlabelledSection}>
            {entry.label && <SectionLabel {...entry.label} />}
          </View>
        );
      }
      return (
        <GroupedListCell
          item={entry}
          renderItem={renderItem}
          isFirst={hasSeparateCards || !isItem(entries[index - 1])}
          isLast={hasSeparateCards || !isItem(entries[index + 1])}
          dividerInset={dividerInset}
        />
      );
    },
    [dividerInset, entries, hasSeparateCards, renderItem],
  );

  return (
    <FlashList
      ref={ref}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      drawDistance={drawDistance}
      ListHeaderComponent={
        <View style={[styles.header, hasLargeText && Boolean(header) && styles.spaciousHeader]}>
          {header}
        </View>
      }
      ListEmptyComponent={<>{empty}</>}
      maintainVisibleContentPosition={maintainVisibleContentPosition}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
      contentContainerStyle={contentStyle}
    />
  );
}

/** The virtualised list of every screen: labelled sections, each drawn as a card of rows. */
export const GroupedList = memo(List) as typeof List;

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
  spaciousHeader: { paddingBottom: SPACING.xs },
  label: { minHeight: 40, justifyContent: "center", paddingVertical: SPACING.xs },
  unlabelledSection: { height: SPACING.sm },
});
