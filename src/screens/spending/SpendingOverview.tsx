import { useCallback, useDeferredValue, useState, type ReactNode } from "react";

import { EmptyState } from "../../components/feedback/EmptyState";
import { Card } from "../../components/layout/Card";
import { Row } from "../../components/lists/Row";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { MonthSheet } from "../../components/pickers/MonthSheet";
import { PeriodStepper } from "../../components/pickers/PeriodStepper";
import { shiftMonth, type YearMonth } from "../../domain/dates";
import { capitalizeText } from "../../domain/text";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectToday } from "../../store/core/selectors";
import { selectBudgetStatus, selectCurrentMonth, selectMonthSummaries } from "../../store/spending/selectors";
import { BudgetSheet } from "./BudgetSheet";
import { CurrencySummaryCard } from "./CurrencySummaryCard";
import { describeBudget } from "./describeBudget";
import { ProgressRow } from "./ProgressRow";
import { RecurringBills } from "./RecurringBills";

export function SpendingOverview(): ReactNode {
  const showOverlay = useOverlay();
  const i18n = useI18n();
  const { t, formatDate, formatMoney } = i18n;
  const today = useAppSelector(selectToday);
  const currentMonth = useAppSelector(selectCurrentMonth);
  // Undefined stands for the current month, so that an open screen follows it into the next one.
  const [otherMonth, setOtherMonth] = useState<YearMonth>();
  const month = otherMonth ?? currentMonth;
  const summaries = useAppSelector((state) => selectMonthSummaries(state, month));
  // The cards of other currencies are below the first, and render after it is painted.
  const otherSummaries = useDeferredValue(summaries, []).slice(1);
  const budgetStatus = useAppSelector((state) => selectBudgetStatus(state, month));
  const monthTitle = capitalizeText(formatDate(month, "monthYear"));

  const selectMonth = useCallback(
    (newMonth: YearMonth) => setOtherMonth(newMonth === currentMonth ? undefined : newMonth),
    [currentMonth],
  );
  const editBudget = (): void => void showOverlay(<BudgetSheet budget={budgetStatus?.budget} />);
  const chooseMonth = (): void => {
    showOverlay(
      <MonthSheet
        title={t("receipts.month")}
        value={month}
        today={today}
        onChange={selectMonth}
        resetAction={{ label: t("spending.thisMonth"), onPress: () => selectMonth(currentMonth) }}
      />,
    );
  };

  return (
    <>
      <PeriodStepper
        title={monthTitle}
        titleAccessibleName={t("spending.chooseMonth", { month: monthTitle })}
        onPressTitle={chooseMonth}
        onStep={(direction) => selectMonth(shiftMonth(month, direction))}
      />
      {budgetStatus && (
        <Card>
          <ProgressRow
            icon={budgetStatus.isExceeded ? "alert-circle-outline" : "wallet-outline"}
            label={t("spending.budget.label")}
            value={formatMoney(budgetStatus.budget)}
            description={describeBudget(budgetStatus, i18n)}
            fraction={budgetStatus.spentFraction}
            tone={budgetStatus.isExceeded ? "warning" : "primary"}
            onPress={editBudget}
          />
        </Card>
      )}
      {summaries[0] ? (
        <CurrencySummaryCard summary={summaries[0]} isFirst onSelectMonth={selectMonth} />
      ) : (
        <EmptyState
          illustration="spending"
          title={t("spending.empty.title")}
          message={t("spending.empty.message")}
        />
      )}
      {otherSummaries.map((summary) => (
        <CurrencySummaryCard key={summary.total.currency} summary={summary} onSelectMonth={selectMonth} />
      ))}
      <RecurringBills />
      {!budgetStatus && (
        <Card>
          <Row icon="wallet-outline" label={t("spending.budget.set")} onPress={editBudget} />
        </Card>
      )}
    </>
  );
}
