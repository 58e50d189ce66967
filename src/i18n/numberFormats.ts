import { getCurrencyDigits } from "../domain/money/currencies";
import type { Money } from "../domain/money/money";
import type { Language } from "../domain/settings";
import { replaceNarrowSpaces } from "./replaceNarrowSpaces";

export interface NumberFormats {
  /** With grouping and up to three decimals. */
  formatNumber: (value: number) => string;
  /** With no grouping, so that `parseQuantity` reads it back. */
  formatQuantity: (quantity: number) => string;
  formatMoney: (money: Money) => string;
}

/** Uses `language` alone, because a region would turn "¥2,000" into "JP¥2,000". */
export function createNumberFormats(language: Language): NumberFormats {
  // Constructing a formatter is slow on Android, so each is made once, on first use.
  const formatterByKey = new Map<string, Intl.NumberFormat>();
  const format = (value: number, key: string, options: Intl.NumberFormatOptions): string => {
    const formatter = formatterByKey.get(key) ?? new Intl.NumberFormat(language, options);
    formatterByKey.set(key, formatter);
    return replaceNarrowSpaces(formatter.format(value));
  };

  return {
    formatNumber: (value) => format(value, "number", { maximumFractionDigits: 3 }),
    formatQuantity: (quantity) =>
      format(quantity, "quantity", { maximumFractionDigits: 3, useGrouping: false }),
    formatMoney: ({ amountMinor, currency }) => {
      const digits = getCurrencyDigits(currency);
      return format(amountMinor / 10 ** digits, currency, {
        style: "currency",
        currency,
        minimumFractionDigits: digits,
        maximumFractionDigits: digits,
      });
    },
  };
}
