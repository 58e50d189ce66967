import type { LocalDate } from "../dates";
import { sumByCurrency, type Money } from "../money/money";
import { canHaveCost, type Task } from "../tasks/task";

const PERIODS_PER_YEAR = { daily: 365, weekly: 52, monthly: 12, yearly: 1 };

export interface RecurringTotal {
  monthlyCost: Money;
  billCount: number;
}

/** Returns what the open, repeating bills and subscriptions add up to in an average month, per currency. */
export function sumRecurringBills(
  tasks: readonly Task[],
  today: LocalDate,
  preferredCurrency: string,
): RecurringTotal[] {
  const costs = tasks.map((task) => getMonthlyCost(task, today)).filter((cost) => cost !== undefined);
  return sumByCurrency(costs, preferredCurrency).map(({ amountMinor, currency }) => ({
    monthlyCost: { amountMinor: Math.round(amountMinor), currency },
    billCount: costs.filter((cost) => cost.currency === currency).length,
  }));
}

/** The result has a fraction of a minor unit, so that only the total is rounded. */
function getMonthlyCost(task: Task, today: LocalDate): Money | undefined {
  const { cost, repeat, repeatUntil = today, repeatInterval = 1 } = task;
  if (
    !cost ||
    !canHaveCost(task.category) ||
    repeat === "none" ||
    task.status === "done" ||
    repeatUntil < today
  ) {
    return undefined;
  }
  const occurrencesPerPeriod =
    repeat === "weekly" && task.repeatWeekdays ? new Set(task.repeatWeekdays).size : 1;
  const yearlyMinor = (cost.amountMinor * PERIODS_PER_YEAR[repeat] * occurrencesPerPeriod) / repeatInterval;
  return { amountMinor: yearlyMinor / 12, currency: cost.currency };
}
