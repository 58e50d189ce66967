import { getMonthIndex, shiftMonth, type YearMonth } from "../dates";
import { sumByCurrency, sumInCurrency, type Money } from "../money/money";
import { RECEIPT_CATEGORIES, type Receipt, type ReceiptCategory } from "../receipts/receipt";
import { getReceiptsOfMonth } from "../receipts/receiptMonths";

const CHART_MONTH_COUNT = 6;

export interface MonthTotal {
  month: YearMonth;
  total: Money;
}

export interface CategoryTotal {
  category: ReceiptCategory;
  total: Money;
}

/** One month's spending in one currency. */
export interface CurrencySummary extends MonthTotal {
  previousMonth: MonthTotal;
  /** The categories that have a receipt, largest first. */
  categories: CategoryTotal[];
  chartMonths: MonthTotal[];
}

/** Returns a summary for each currency that has a receipt in `month`, with `preferredCurrency` first. */
export function summarizeMonth(
  receipts: readonly Receipt[],
  month: YearMonth,
  currentMonth: YearMonth,
  preferredCurrency: string,
): CurrencySummary[] {
  const monthReceipts = getReceiptsOfMonth(receipts, month);
  return sumByCurrency(monthReceipts, preferredCurrency).map((total) => {
    const getMonthTotal = (otherMonth: YearMonth): MonthTotal => ({
      month: otherMonth,
      total: sumInCurrency(getReceiptsOfMonth(receipts, otherMonth), total.currency),
    });
    return {
      month,
      total,
      previousMonth: getMonthTotal(shiftMonth(month, -1)),
      categories: sumByCategory(monthReceipts, total.currency),
      chartMonths: listChartMonths(month, currentMonth).map(getMonthTotal),
    };
  });
}

function sumByCategory(receipts: readonly Receipt[], currency: string): CategoryTotal[] {
  return RECEIPT_CATEGORIES.flatMap((category) => {
    const matches = receipts.filter(
      (receipt) => receipt.category === category && receipt.currency === currency,
    );
    return matches.length > 0 ? [{ category, total: sumInCurrency(matches, currency) }] : [];
  }).sort((first, second) => second.total.amountMinor - first.total.amountMinor);
}

/** The chart moves in whole pages, one of which ends at `currentMonth`, so that a pressed bar stays in position. */
function listChartMonths(month: YearMonth, currentMonth: YearMonth): YearMonth[] {
  const monthOffset = getMonthIndex(month) - getMonthIndex(currentMonth);
  const lastOffset = Math.ceil(monthOffset / CHART_MONTH_COUNT) * CHART_MONTH_COUNT;
  const firstMonth = shiftMonth(currentMonth, lastOffset - CHART_MONTH_COUNT + 1);
  return Array.from({ length: CHART_MONTH_COUNT }, (_, index) => shiftMonth(firstMonth, index));
}
