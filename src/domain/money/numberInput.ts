import { MAX_AMOUNT_MINOR } from "../fields";
import type { Language } from "../settings";
import { getCurrencyDigits, getCurrencySymbols } from "./currencies";
import type { Money } from "./money";

const QUANTITY_DIGITS = 3;
const MAX_QUANTITY = 999_999;

export type NumberError =
  | { kind: "empty" | "negative" | "zero" }
  | { kind: "malformed" | "tooManyDecimals"; digits: number }
  | { kind: "tooLarge"; maximum: number }
  /** Both readings, each as text that has only that reading. */
  | { kind: "ambiguous"; groupedText: string; decimalText: string };

export type NumberResult = { value: number; error?: undefined } | { value?: undefined; error: NumberError };

interface Reading {
  integer: string;
  fraction: string;
}

export function getDecimalSeparator(language: Language): "." | "," {
  return language === "en" ? "." : ",";
}

/** Returns the amount in the minor units of `currency`. */
export function parseAmount(text: string, language: Language, currency: string): NumberResult {
  // "12,-" is how a whole price is written in German and Dutch.
  const numberText = removeCurrencySymbol(removeSpacing(text), currency).replace(/(\d)[.,][-–—]+$/, "$1");
  return parseScaledInteger(numberText, language, getCurrencyDigits(currency), MAX_AMOUNT_MINOR);
}

/** Returns a quantity above 0 with at most three decimals. Empty text is 1. */
export function parseQuantity(text: string, language: Language): NumberResult {
  const scale = 10 ** QUANTITY_DIGITS;
  const numberText = removeSpacing(text) || "1";
  const { value, error } = parseScaledInteger(numberText, language, QUANTITY_DIGITS, MAX_QUANTITY * scale);
  if (value === 0 || error?.kind === "negative") {
    return { error: { kind: "zero" } };
  }
  return error ? { error } : { value: value / scale };
}

/** The inverse of `parseAmount`: digits and the decimal separator, with no grouping and no symbol. */
export function formatAmountInput({ amountMinor, currency }: Money, language: Language): string {
  const digits = getCurrencyDigits(currency);
  const text = String(amountMinor).padStart(digits + 1, "0");
  return digits === 0 ? text : text.slice(0, -digits) + getDecimalSeparator(language) + text.slice(-digits);
}

/** Also removes the invisible direction marks that come with a pasted amount. */
function removeSpacing(text: string): string {
  return text.replace(/[\s'’‘ʼ`´\u200b-\u200f\u202a-\u202e]/g, "");
}

function removeCurrencySymbol(text: string, currency: string): string {
  const symbols = [currency, ...getCurrencySymbols(currency)]
    .map((symbol) => removeSpacing(symbol).toLowerCase())
    .sort((first, second) => second.length - first.length);
  const lowerCaseText = text.toLowerCase();
  const prefix = symbols.find((symbol) => lowerCaseText.startsWith(symbol)) ?? "";
  const suffix = symbols.find((symbol) => lowerCaseText.endsWith(symbol)) ?? "";
  return lowerCaseText.slice(prefix.length, lowerCaseText.length - suffix.length);
}

/** Returns the number in `text` multiplied by 10 to the power of `digits`, by moving digits and never by a float. */
function parseScaledInteger(
  text: string,
  language: Language,
  digits: number,
  maxValue: number,
): NumberResult {
  if (text === "") {
    return { error: { kind: "empty" } };
  }
  if (/^[-−–].*\d|\d[-−–]$/.test(text)) {
    return { error: { kind: "negative" } };
  }
  const decimalSeparator = getDecimalSeparator(language);
  const readings = listReadings(text, decimalSeparator);
  const [reading, decimalReading] = readings.filter(({ fraction }) => fraction.length <= digits);
  if (!reading) {
    return { error: { kind: readings.length > 0 ? "tooManyDecimals" : "malformed", digits } };
  }
  if (decimalReading) {
    const decimalText = decimalReading.integer + decimalSeparator + decimalReading.fraction;
    return { error: { kind: "ambiguous", groupedText: reading.integer, decimalText } };
  }
  const value = Number(reading.integer + reading.fraction.padEnd(digits, "0"));
  return value > maxValue ? { error: { kind: "tooLarge", maximum: maxValue / 10 ** digits } } : { value };
}

/** The separator that is not `decimalSeparator` may group thousands (listed first) or be a decimal separator. */
function listReadings(text: string, decimalSeparator: "." | ","): Reading[] {
  if (!/\d/.test(text)) {
    return [];
  }
  const otherSeparator = decimalSeparator === "." ? "," : ".";
  const patterns = [
    `^(\\d*|[1-9]\\d{0,2}(?:[${otherSeparator}]\\d{3})+)(?:[${decimalSeparator}](\\d*))?$`,
    `^(\\d*)[${otherSeparator}](\\d*)$`,
  ];
  return patterns
    .map((pattern) => new RegExp(pattern).exec(text))
    .filter((match) => match !== null)
    .map(([, integer = "", fraction = ""]) => ({ integer: integer.replace(/\D/g, ""), fraction }));
}
