import { LANGUAGES, type Language } from "../settings";
import currencyTable from "./currencyTable.json";

export interface CurrencyEntry {
  digits: number;
  /** Every symbol that one of the languages uses, the narrow English one first. */
  symbols: readonly string[];
  /** In the order of `LANGUAGES`. */
  names: readonly string[];
}

export type CurrencyTable = Readonly<Record<string, CurrencyEntry>>;

// Written by `npm run currencies`. The digits that `Intl` reports differ between phones.
const CURRENCIES: CurrencyTable = currencyTable;
/** What ECMA-402 gives a code that it does not know. */
const DEFAULT_DIGITS = 2;

export function listCurrencyCodes(): string[] {
  return Object.keys(CURRENCIES);
}

export function getCurrencyDigits(currency: string): number {
  return CURRENCIES[currency]?.digits ?? DEFAULT_DIGITS;
}

export function getCurrencySymbols(currency: string): readonly string[] {
  return CURRENCIES[currency]?.symbols ?? [];
}

export function getCurrencyName(currency: string, language: Language): string {
  return CURRENCIES[currency]?.names[LANGUAGES.indexOf(language)] ?? currency;
}
