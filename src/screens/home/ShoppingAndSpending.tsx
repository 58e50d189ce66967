import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { isModuleVisible } from "../../domain/modes";
import { useAppSelector } from "../../hooks/storeHooks";
import { selectMode } from "../../store/core/selectors";
import { selectHasSpendingThisMonth } from "../../store/spending/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { ShoppingCard } from "../shopping/ShoppingCard";
import { SpendingCard } from "../spending/SpendingCard";

/** At text scale 1. Below it, a title such as "Boodschappen" no longer fits a card of half the width. */
const MIN_SIDE_BY_SIDE_WIDTH = 375;

/** The two cards share a row when there is room and neither shows its empty prompt. */
export function ShoppingAndSpending(): ReactNode {
  const { contentWidth, textScale } = useTheme();
  const isSpendingVisible = useAppSelector((state) => isModuleVisible(selectMode(state), "receipts"));
  const areBothFilled = useAppSelector(
    (state) => state.data.lists.length > 0 && selectHasSpendingThisMonth(state),
  );
  const isSideBySide =
    isSpendingVisible && areBothFilled && contentWidth / textScale >= MIN_SIDE_BY_SIDE_WIDTH;

  return (
    <View style={[styles.cards, isSideBySide && styles.row]}>
      <View style={isSideBySide && styles.column}>
        <ShoppingCard />
      </View>
      {isSpendingVisible && (
        <View style={isSideBySide && styles.column}>
          <SpendingCard />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  row: { flexDirection: "row" },
  column: { flex: 1 },
});
