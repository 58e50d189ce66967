import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { RowDivider } from "../layout/Card";

interface GroupedListCellProps<Item> {
  item: Item;
  renderItem: (item: Item) => ReactNode;
  /** `isFirst` and `isLast` are the item's position in its card. */
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
}

function Cell<Item>({
  item,
  renderItem,
  isFirst,
  isLast,
  dividerInset,
}: GroupedListCellProps<Item>): ReactNode {
  const { colors, borderWidth } = useTheme();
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
      {renderItem(item)}
    </View>
  );
}

/** One item of a `GroupedList`, with its part of the card's frame. The assertion restores the type parameter. */
export const GroupedListCell = memo(Cell) as typeof Cell;

const styles = StyleSheet.create({
  cell: { overflow: "hidden" },
  firstCell: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACING.sm,
  },
});
