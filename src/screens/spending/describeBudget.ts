import type { BudgetStatus } from "../../domain/spending/budget";
import type { I18n } from "../../i18n/createI18n";

/** "€87.20 left", or "€12.00 over budget". */
export function describeBudget({ isExceeded, difference }: BudgetStatus, { t, formatMoney }: I18n): string {
  return t(isExceeded ? "spending.budget.over" : "spending.budget.left", { amount: formatMoney(difference) });
}
