import { getYearMonth, type YearMonth } from "../dates";
import { findPartitionIndex } from "../sortedArrays";
import type { Receipt } from "./receipt";

/** `receipts` must be sorted newest first, as they are stored. */
export function getReceiptsOfMonth(receipts: readonly Receipt[], month: YearMonth): Receipt[] {
  return receipts.slice(
    findPartitionIndex(receipts, (receipt) => getYearMonth(receipt.date) > month),
    findPartitionIndex(receipts, (receipt) => getYearMonth(receipt.date) >= month),
  );
}

/** `receipts` must be sorted newest first, and so is the result. */
export function groupByMonth(receipts: readonly Receipt[]): { month: YearMonth; receipts: Receipt[] }[] {
  const groups = [];
  let startIndex = 0;
  for (let newest = receipts[0]; newest; newest = receipts[startIndex]) {
    const month = getYearMonth(newest.date);
    const monthReceipts = getReceiptsOfMonth(receipts, month);
    groups.push({ month, receipts: monthReceipts });
    startIndex += monthReceipts.length;
  }
  return groups;
}
