import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/controls/Touchable";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { MoneyTotal } from "../../components/money/MoneyTotal";
import { sumByCurrency } from "../../domain/money/money";
import { capitalizeText } from "../../domain/text";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectDefaultCurrency, selectMode } from "../../store/core/selectors";
import {
  selectBudgetStatus,
  selectCurrentMonth,
  selectHasSpendingThisMonth,
  selectReceiptsOfMonth,
} from "../../store/spending/selectors";
import { SPACING } from "../../theme/tokens";
import { HomeCard } from "../shared/HomeCard";
import { describeBudget } from "./describeBudget";

/** The Home card with this month's totals. */
export function SpendingCard(): ReactNode {
  const navigation = useNavigation();
  const i18n = useI18n();
  const { t, formatDate, formatMoney } = i18n;
  const mode = useAppSelector(selectMode);
  const month = useAppSelector(selectCurrentMonth);
  const defaultCurrency = useAppSelector(selectDefaultCurrency);
  const receipts = useAppSelector((state) => selectReceiptsOfMonth(state, month));
  const budgetStatus = useAppSelector((state) => selectBudgetStatus(state, month));
  const hasSpending = useAppSelector(selectHasSpendingThisMonth);

  const totals =
    receipts.length > 0
      ? sumByCurrency(receipts, defaultCurrency)
      : [{ amountMinor: 0, currency: budgetStatus?.budget.currency ?? defaultCurrency }];
  const countText = t("receipts.count", { count: receipts.length });
  const budgetText = budgetStatus && describeBudget(budgetStatus, i18n);
  const addPrompt = { label: t("receipts.add"), onPress: () => navigation.navigate("ReceiptEditor") };
  const openSpending = (): void =>
    mode === "student"
      ? navigation.navigate("Tabs", { screen: "Spending" })
      : navigation.navigate("SpendingOverview");

  return (
    <HomeCard
      icon="stats-chart-outline"
      title={hasSpending ? capitalizeText(formatDate(month, "month")) : t("common.modules.spending")}
      onOpen={openSpending}
      emptyPrompt={hasSpending ? undefined : addPrompt}
    >
      <Touchable
        role="button"
        aria-label={[t("common.modules.spending"), ...totals.map(formatMoney), countText, budgetText]
          .filter(Boolean)
          .join(", ")}
        onPress={openSpending}
        style={styles.body}
      >
        {totals.map((total, index) => (
          <MoneyTotal key={total.currency} money={total} variant={index === 0 ? "headline" : "cardTitle"} />
        ))}
        <AppText variant="detail" color="textMuted">
          {countText}
        </AppText>
        {budgetStatus && (
          <View style={styles.budget}>
            <ProgressBar
              fraction={budgetStatus.spentFraction}
              color={budgetStatus.isExceeded ? "warning" : "primary"}
            />
            <AppText variant="detailStrong" color={budgetStatus.isExceeded ? "warning" : "text"}>
              {budgetText}
            </AppText>
          </View>
        )}
      </Touchable>
    </HomeCard>
  );
}

const styles = StyleSheet.create({
  body: {
    flexGrow: 1,
    flexDirection: "column",
    alignItems: "stretch",
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  budget: { gap: 6, paddingTop: SPACING.sm },
});
