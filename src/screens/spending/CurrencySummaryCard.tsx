import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card, DividedRows } from "../../components/layout/Card";
import { MoneyTotal } from "../../components/money/MoneyTotal";
import type { YearMonth } from "../../domain/dates";
import type { CurrencySummary } from "../../domain/spending/monthSummary";
import type { I18n } from "../../i18n/createI18n";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { RECEIPT_CATEGORY_ICONS } from "../receipts/categoryIcons";
import { MonthChart } from "./MonthChart";
import { PROGRESS_ROW_INSET, ProgressRow } from "./ProgressRow";

interface CurrencySummaryCardProps {
  summary: CurrencySummary;
  /** The first card has the larger total, and has its chart even with only one bar. */
  isFirst?: boolean;
  onSelectMonth: (month: YearMonth) => void;
}

export const CurrencySummaryCard = memo(function CurrencySummaryCard({
  summary,
  isFirst = false,
  onSelectMonth,
}: CurrencySummaryCardProps): ReactNode {
  const navigation = useNavigation();
  const i18n = useI18n();
  const { isStacked } = useTheme();
  const { month, total, previousMonth, categories, chartMonths } = summary;
  const hasOtherMonths = chartMonths.some((entry) => entry.month !== month && entry.total.amountMinor > 0);

  return (
    <Card>
      <DividedRows inset={isStacked ? SPACING.lg : PROGRESS_ROW_INSET}>
        <View>
          <View style={styles.heading}>
            <MoneyTotal money={total} variant={isFirst ? "title" : "headline"} />
            {previousMonth.total.amountMinor > 0 && (
              <AppText variant="detail" color="textMuted">
                {describeChange(summary, i18n)}
              </AppText>
            )}
          </View>
          {(isFirst || hasOtherMonths) && (
            <MonthChart totals={chartMonths} selectedMonth={month} onSelect={onSelectMonth} />
          )}
        </View>
        {categories.map(({ category, total: categoryTotal }) => (
          <ProgressRow
            key={category}
            icon={RECEIPT_CATEGORY_ICONS[category]}
            label={i18n.t(`receipts.categories.${category}`)}
            value={i18n.formatMoney(categoryTotal)}
            fraction={categoryTotal.amountMinor / Math.max(total.amountMinor, 1)}
            onPress={() => navigation.navigate("ReceiptList", { category, month, currency: total.currency })}
          />
        ))}
      </DividedRows>
    </Card>
  );
});

function describeChange(
  { total, previousMonth }: CurrencySummary,
  { t, formatDate, formatMoney }: I18n,
): string {
  const changeMinor = total.amountMinor - previousMonth.total.amountMinor;
  const month = formatDate(previousMonth.month, "month");
  if (changeMinor === 0) {
    return t("spending.change.same", { month });
  }
  const amount = formatMoney({ amountMinor: Math.abs(changeMinor), currency: total.currency });
  return t(changeMinor > 0 ? "spending.change.more" : "spending.change.less", { amount, month });
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
