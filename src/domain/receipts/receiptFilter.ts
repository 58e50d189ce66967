import type { LocalDate, YearMonth } from "../dates";
import { createTextFilter } from "../search/textFilter";
import type { Receipt, ReceiptCategory } from "./receipt";
import { getReceiptsOfMonth } from "./receiptMonths";
import { isWarrantyActive } from "./warranty";

/** A receipt must meet every condition that is set. */
export interface ReceiptFilter {
  category?: ReceiptCategory;
  month?: YearMonth;
  currency?: string;
  hasActiveWarranty?: boolean;
}

export const filterReceiptsByText = createTextFilter<Receipt>((receipt) => [receipt.shop, receipt.note]);

export function filterReceipts(
  receipts: readonly Receipt[],
  { category, month, currency, hasActiveWarranty }: ReceiptFilter,
  query: string,
  today: LocalDate,
): Receipt[] {
  return filterReceiptsByText(month ? getReceiptsOfMonth(receipts, month) : receipts, query).filter(
    (receipt) =>
      (!category || receipt.category === category) &&
      (!currency || receipt.currency === currency) &&
      (!hasActiveWarranty || isWarrantyActive(receipt, today)),
  );
}
