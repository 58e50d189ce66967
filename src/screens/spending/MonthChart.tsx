import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/controls/Touchable";
import type { YearMonth } from "../../domain/dates";
import type { MonthTotal } from "../../domain/spending/monthSummary";
import { capitalizeText } from "../../domain/text";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 4;

interface MonthChartProps {
  totals: readonly MonthTotal[];
  selectedMonth: YearMonth;
  onSelect: (month: YearMonth) => void;
}

export function MonthChart({ totals, selectedMonth, onSelect }: MonthChartProps): ReactNode {
  const { t, formatDate, formatMoney } = useI18n();
  const { colors, isHighContrast, borderWidth, motionDuration } = useTheme();
  const maxAmountMinor = Math.max(1, ...totals.map(({ total }) => total.amountMinor));

  return (
    <View role="radiogroup" aria-label={t("spending.chart")} style={styles.chart}>
      {totals.map(({ month, total }) => {
        const isSelected = month === selectedMonth;
        return (
          <Touchable
            key={month}
            role="radio"
            aria-label={`${formatDate(month, "monthYear")}, ${formatMoney(total)}`}
            aria-checked={isSelected}
            onPress={() => onSelect(month)}
            style={styles.column}
          >
            <View style={styles.barArea}>
              <Animated.View
                style={[
                  styles.bar,
                  {
                    height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * total.amountMinor) / maxAmountMinor),
                    backgroundColor: isSelected ? colors.primary : colors.primaryContainer,
                    transitionProperty: ["height", "backgroundColor"],
                    transitionDuration: motionDuration,
                  },
                  isHighContrast && { borderWidth, borderColor: colors.primary },
                ]}
              />
            </View>
            <AppText
              variant={isSelected ? "detailStrong" : "detail"}
              color={isSelected ? "text" : "textMuted"}
              maxScale={1.1}
              style={styles.label}
            >
              {capitalizeText(formatDate(month, "shortMonth"))}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", paddingHorizontal: SPACING.md - 2, paddingBottom: SPACING.sm },
  column: {
    flex: 1,
    // Six columns of the usual minimum do not fit on a 320 dp screen.
    minWidth: 0,
    flexDirection: "column",
    alignItems: "stretch",
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.small,
  },
  barArea: { height: MAX_BAR_HEIGHT, justifyContent: "flex-end", paddingHorizontal: 6 },
  bar: { borderRadius: RADIUS.small },
  label: { textAlign: "center" },
});
