import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { RowDivider } from "../layout/Card";
import { FLOATING_CLEARANCE } from "../layout/ScreenLayout";
import { SectionLabel, type SectionLabelProps } from "../layout/SectionLabel";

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
  /** Return a memoised row: this runs for every mounted row whenever `sections` changes. */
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

function getEntryKey<Item extends { id: string }>(entry: ListEntry<Item>): string {
  return isSection(entry) ? entry.key : entry.id;
}

function getEntryType<Item extends { id: string }>(entry: ListEntry<Item>): string {
  return isSection(entry) ? "section" : "item";
}

// By default FlashList keeps the visible rows at their position, which hides a row that is inserted at the top.
const SCROLL_ANCHOR_DISABLED = { disabled: true };

/** The virtualised list of every screen: labelled sections, each drawn as a card of rows. */
export function GroupedList<Item extends { id: string }>({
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
  const { colors, borderWidth } = useTheme();
  const entries = useMemo(
    () =>
      ([] as ListEntry<Item>[]).concat(
        ...sections
          .filter((section) => section.items.length > 0)
          .flatMap((section) => [[section], section.items]),
      ),
    [sections],
  );

  const isCardEdge = (neighbourIndex: number): boolean => {
    const neighbour = entries[neighbourIndex];
    return hasSeparateCards || !neighbour || isSection(neighbour);
  };

  const renderEntry = ({ item: entry, index }: { item: ListEntry<Item>; index: number }): ReactElement => {
    if (isSection(entry)) {
      return (
        <View style={entry.label ? styles.label : styles.unlabelledSection}>
          {entry.label && <SectionLabel {...entry.label} />}
        </View>
      );
    }
    const isFirst = isCardEdge(index - 1);
    const isLast = isCardEdge(index + 1);
    return (
      <View
        style={[
          styles.cell,
          {
            borderLeftWidth: borderWidth,
            borderRightWidth: borderWidth,
            // Android draws no children in a clipping view whose border width was removed, so it is 0 instead.
            borderTopWidth: isFirst ? borderWidth : 0,
            borderBottomWidth: isLast ? borderWidth : 0,
            borderColor: colors.divider,
            backgroundColor: colors.surface,
          },
          isFirst && styles.firstCell,
          isLast && styles.lastCell,
        ]}
      >
        {!isFirst && <RowDivider inset={dividerInset} />}
        {renderItem(entry)}
      </View>
    );
  };

  return (
    <FlashList
      ref={ref}
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<>{empty}</>}
      maintainVisibleContentPosition={maintainVisibleContentPosition}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: FLOATING_CLEARANCE },
  header: { gap: SPACING.sm },
  label: { minHeight: 40, justifyContent: "center", paddingVertical: SPACING.xs },
  unlabelledSection: { height: SPACING.sm },
  cell: { overflow: "hidden" },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACING.sm,
  },
});
