import type { Money } from "../../domain/money/money";
import { parseAmount } from "../../domain/money/numberInput";
import type { ParseResult } from "../../hooks/useForm";
import type { I18n } from "../../i18n/createI18n";
import { getNumberError } from "../../i18n/numberMessages";

export interface BudgetDraft {
  amount: string;
  currency: string;
}

export function parseBudgetDraft(
  { amount, currency }: BudgetDraft,
  i18n: I18n,
): ParseResult<BudgetDraft, Money> {
  const result = parseAmount(amount, i18n.language, currency);
  return result.value
    ? { value: { amountMinor: result.value, currency } }
    : { errors: { amount: getNumberError(i18n, result) ?? i18n.t("money.errors.zero") } };
}
