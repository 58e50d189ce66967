import type { Language } from "../settings";
import { compareText, normalizeForSearch } from "../text";
import { getCurrencyName, getCurrencySymbols, listCurrencyCodes } from "./currencies";

export const COMMON_CURRENCIES = ["EUR", "GBP", "USD", "CHF", "PLN"];

export interface CurrencyOption {
  /** The ISO 4217 code. */
  id: string;
  name: string;
  normalizedName: string;
  /** The code and the symbols, normalised. */
  abbreviations: string[];
}

export function createCurrencyOption(currency: string, language: Language): CurrencyOption {
  const name = getCurrencyName(currency, language);
  return {
    id: currency,
    name,
    normalizedName: normalizeForSearch(name),
    abbreviations: [currency, ...getCurrencySymbols(currency)].map(normalizeForSearch),
  };
}

/** In alphabetical order of the names. */
export function listCurrencyOptions(language: Language): CurrencyOption[] {
  return listCurrencyCodes()
    .map((currency) => createCurrencyOption(currency, language))
    .sort((first, second) => compareText(first.normalizedName, second.normalizedName));
}

/** Keeps the order of `options`, but lists an exact code or symbol first. */
export function searchCurrencies(options: readonly CurrencyOption[], query: string): CurrencyOption[] {
  const normalizedQuery = normalizeForSearch(query);
  const isExactMatch = (option: CurrencyOption): boolean => option.abbreviations.includes(normalizedQuery);
  const matches = options.filter((option) =>
    [option.normalizedName, ...option.abbreviations].some((text) => text.includes(normalizedQuery)),
  );
  return [...matches.filter(isExactMatch), ...matches.filter((option) => !isExactMatch(option))];
}
