import { createSelector } from "@reduxjs/toolkit";

import { getYearMonth, type YearMonth } from "../../domain/dates";
import type { Money } from "../../domain/money/money";
import { getReceiptsOfMonth } from "../../domain/receipts/receiptMonths";
import { getBudgetStatus } from "../../domain/spending/budget";
import { summarizeMonth } from "../../domain/spending/monthSummary";
import { sumRecurringBills } from "../../domain/spending/recurringBills";
import { selectDefaultCurrency, selectSettings, selectToday } from "../core/selectors";
import { selectReceipts } from "../receipts/selectors";
import type { RootState } from "../rootReducer";
import { selectTasks } from "../tasks/selectors";

const selectMonthArgument = (_state: RootState, month: YearMonth): YearMonth => month;
const selectBudget = (state: RootState): Money | undefined => selectSettings(state).monthlyBudget;

export const selectCurrentMonth = (state: RootState): YearMonth => getYearMonth(selectToday(state));

export const selectReceiptsOfMonth = createSelector(
  [selectReceipts, selectMonthArgument],
  getReceiptsOfMonth,
);

export const selectMonthSummaries = createSelector(
  [selectReceipts, selectMonthArgument, selectCurrentMonth, selectDefaultCurrency],
  summarizeMonth,
);

export const selectBudgetStatus = createSelector(
  [selectBudget, selectReceiptsOfMonth],
  (budget, receipts) => budget && getBudgetStatus(budget, receipts),
);

export const selectRecurringTotals = createSelector(
  [selectTasks, selectToday, selectDefaultCurrency],
  sumRecurringBills,
);

/** A budget counts too, because what is left of it is worth showing before the first receipt. */
export const selectHasSpendingThisMonth = (state: RootState): boolean =>
  selectBudget(state) !== undefined || selectReceiptsOfMonth(state, selectCurrentMonth(state)).length > 0;
