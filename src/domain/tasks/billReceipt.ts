import type { LocalDate } from "../dates";
import { MAX_SHOP_LENGTH, type Receipt } from "../receipts/receipt";
import { canHaveCost, type Task } from "./task";

/** Returns the receipt for one payment of a bill or subscription, or undefined when `task` has no amount. */
export function createBillReceipt(task: Task, id: string, date: LocalDate): Receipt | undefined {
  if (!task.cost || !canHaveCost(task.category)) {
    return undefined;
  }
  // The cut must not leave the first half of a surrogate pair.
  const shop = task.title.slice(0, MAX_SHOP_LENGTH).replace(/[\ud800-\udbff]$/, "");
  return { id, shop, date, ...task.cost, category: task.category === "bill" ? "household" : "leisure" };
}
