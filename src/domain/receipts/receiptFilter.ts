import type { LocalDate, YearMonth } from "../dates";
import { normalizeForSearch } from "../text";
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

// Records are immutable, so each is normalised once and not at every keystroke.
const searchTextByReceipt = new WeakMap<Receipt, string>();

/** Searches the shop and the note. `normalizedQuery` comes from `normalizeForSearch`. */
export function matchesReceiptQuery(receipt: Receipt, normalizedQuery: string): boolean {
  let searchText = searchTextByReceipt.get(receipt);
  if (searchText === undefined) {
    // A normalised query has no line break, so it cannot match across the two fields.
    searchText = `${normalizeForSearch(receipt.shop)}\n${normalizeForSearch(receipt.note ?? "")}`;
    searchTextByReceipt.set(receipt, searchText);
  }
  return searchText.includes(normalizedQuery);
}

export function filterReceipts(
  receipts: readonly Receipt[],
  { category, month, currency, hasActiveWarranty }: ReceiptFilter,
  query: string,
  today: LocalDate,
): Receipt[] {
  const normalizedQuery = normalizeForSearch(query);
  return (month ? getReceiptsOfMonth(receipts, month) : receipts).filter(
    (receipt) =>
      (!category || receipt.category === category) &&
      (!currency || receipt.currency === currency) &&
      (!hasActiveWarranty || isWarrantyActive(receipt, today)) &&
      (!normalizedQuery || matchesReceiptQuery(receipt, normalizedQuery)),
  );
}
