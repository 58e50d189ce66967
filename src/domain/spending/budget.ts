import { sumInCurrency, type Money } from "../money/money";
import type { Receipt } from "../receipts/receipt";

export interface BudgetStatus {
  budget: Money;
  isExceeded: boolean;
  /** What is left, or by how much the budget is exceeded. It is never negative. */
  difference: Money;
  /** Above 1 when the budget is exceeded. */
  spentFraction: number;
}

/** Only the receipts in the budget's currency count. */
export function getBudgetStatus(budget: Money, monthReceipts: readonly Receipt[]): BudgetStatus {
  const spentMinor = sumInCurrency(monthReceipts, budget.currency).amountMinor;
  return {
    budget,
    isExceeded: spentMinor > budget.amountMinor,
    difference: { amountMinor: Math.abs(budget.amountMinor - spentMinor), currency: budget.currency },
    // A restored budget may be 0.
    spentFraction: spentMinor / Math.max(budget.amountMinor, 1),
  };
}
