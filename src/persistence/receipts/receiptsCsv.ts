import Papa from "papaparse";

import { formatAmountInput, getDecimalSeparator } from "../../domain/money/numberInput";
import { RECEIPT_CATEGORIES, type Receipt } from "../../domain/receipts/receipt";
import type { I18n } from "../../i18n/createI18n";

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";
/** The default pattern of Papa Parse misses a formula that has leading spaces or several lines. */
const FORMULA_PATTERN = /^(\s*[=+\-@]|[\t\r])/;

/** Dates are ISO 8601, which spreadsheets read in every region. */
export function createReceiptsCsv(receipts: readonly Receipt[], { t, language }: I18n): string {
  const labelByCategory = new Map(
    RECEIPT_CATEGORIES.map((category) => [category, t(`receipts.categories.${category}`)]),
  );
  const fields = [
    t("common.date"),
    t("receipts.shop"),
    t("money.amount"),
    t("money.currency"),
    t("receipts.category"),
    t("receipts.warranty.ends"),
    t("common.note"),
  ];
  const data = receipts.map((receipt) => [
    receipt.date,
    receipt.shop,
    formatAmountInput(receipt, language),
    receipt.currency,
    labelByCategory.get(receipt.category),
    receipt.warrantyUntil,
    receipt.note,
  ]);
  // A spreadsheet whose decimal separator is the comma expects semicolons between columns.
  const delimiter = getDecimalSeparator(language) === "," ? ";" : ",";
  return BYTE_ORDER_MARK + Papa.unparse({ fields, data }, { delimiter, escapeFormulae: FORMULA_PATTERN });
}
