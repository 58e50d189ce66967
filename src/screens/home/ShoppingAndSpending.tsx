import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { isModuleVisible } from "../../domain/modes";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectMode } from "../../store/core/selectors";
import { selectCurrentMonth, selectHasSpendingThisMonth } from "../../store/spending/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { ShoppingCard } from "../shopping/ShoppingCard";
import { SpendingCard } from "../spending/SpendingCard";

// A title needs about this much per character at text scale 1, beside its icon, chevron and padding.
const TITLE_CHARACTER_WIDTH = 10.5;
const TITLE_MARGIN_WIDTH = 84;

/** The two cards share a row when their titles fit and neither shows its empty prompt. */
export function ShoppingAndSpending(): ReactNode {
  const { contentWidth, textScale } = useTheme();
  const { t, formatDate } = useI18n();
  const isSpendingVisible = useAppSelector((state) => isModuleVisible(selectMode(state), "receipts"));
  const areBothFilled = useAppSelector(
    (state) => state.data.lists.length > 0 && selectHasSpendingThisMonth(state),
  );
  const month = useAppSelector(selectCurrentMonth);

  const titleLength = Math.max(t("common.modules.shopping").length, formatDate(month, "month").length);
  const halfWidth = (contentWidth - 2 * SPACING.lg - SPACING.md) / 2;
  const doTitlesFit = titleLength * TITLE_CHARACTER_WIDTH * textScale + TITLE_MARGIN_WIDTH <= halfWidth;
  const isSideBySide = isSpendingVisible && areBothFilled && doTitlesFit;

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
