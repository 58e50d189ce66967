import { compareText } from "../text";

export interface Money {
  amountMinor: number;
  currency: string;
}

/** Returns one total per currency, never converted: `preferredCurrency` first, then the others by code. */
export function sumByCurrency(amounts: readonly Money[], preferredCurrency: string): Money[] {
  const totalByCurrency = new Map<string, number>();
  for (const { amountMinor, currency } of amounts) {
    totalByCurrency.set(currency, (totalByCurrency.get(currency) ?? 0) + amountMinor);
  }
  const getSortKey = ({ currency }: Money): string => (currency === preferredCurrency ? "" : currency);
  return [...totalByCurrency]
    .map(([currency, amountMinor]) => ({ amountMinor, currency }))
    .sort((first, second) => compareText(getSortKey(first), getSortKey(second)));
}

/** Adds up the `amounts` that are in `currency`, and ignores the others. */
export function sumInCurrency(amounts: readonly Money[], currency: string): Money {
  const amountMinor = amounts.reduce(
    (total, amount) => (amount.currency === currency ? total + amount.amountMinor : total),
    0,
  );
  return { amountMinor, currency };
}
