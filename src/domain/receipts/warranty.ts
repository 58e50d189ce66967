import { addDays, addMonths, type LocalDate } from "../dates";
import { compareText } from "../text";
import { WARRANTY_REMINDER_DAYS, type Receipt } from "./receipt";

export const WARRANTY_YEAR_COUNTS = [1, 2, 3];

export type ReceiptWithWarranty = Receipt & { warrantyUntil: LocalDate };

export function isWarrantyActive(receipt: Receipt, today: LocalDate): receipt is ReceiptWithWarranty {
  return receipt.warrantyUntil !== undefined && receipt.warrantyUntil >= today;
}

export function getWarrantyEnd(purchaseDate: LocalDate, yearCount: number): LocalDate {
  return addMonths(purchaseDate, 12 * yearCount);
}

/** A warranty of one, two or three years moves with the purchase date. Any other end date stays. */
export function moveWarrantyEnd(
  { date, warrantyUntil }: Pick<Receipt, "date" | "warrantyUntil">,
  newDate: LocalDate,
): LocalDate | undefined {
  const yearCount = WARRANTY_YEAR_COUNTS.find((count) => getWarrantyEnd(date, count) === warrantyUntil);
  return yearCount === undefined ? warrantyUntil : getWarrantyEnd(newDate, yearCount);
}

/** Returns the receipts whose warranty reminder is on and whose warranty is in its last days, soonest first. */
export function listEndingWarranties(receipts: readonly Receipt[], today: LocalDate): ReceiptWithWarranty[] {
  const lastDate = addDays(today, WARRANTY_REMINDER_DAYS);
  return receipts
    .filter((receipt) => isWarrantyActive(receipt, today))
    .filter((receipt) => receipt.remindBeforeWarrantyEnds && receipt.warrantyUntil <= lastDate)
    .sort((first, second) => compareText(first.warrantyUntil, second.warrantyUntil));
}
