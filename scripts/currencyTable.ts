import type { CurrencyEntry, CurrencyTable } from "../src/domain/money/currencies";
import { LANGUAGES } from "../src/domain/settings";
import { capitalizeText } from "../src/domain/text";

export function readIntlCurrencies(): CurrencyTable {
  return Object.fromEntries(Intl.supportedValuesOf("currency").map((code) => [code, readIntlCurrency(code)]));
}

/** Stored amounts are in minor units, so a committed code stays and keeps its digits, whatever CLDR now says. */
export function mergeCurrencyTables(committedTable: CurrencyTable, intlTable: CurrencyTable): CurrencyTable {
  const updatedEntries = Object.entries(intlTable).map(([code, entry]) => [
    code,
    { ...entry, digits: committedTable[code]?.digits ?? entry.digits },
  ]);
  return { ...committedTable, ...Object.fromEntries(updatedEntries) };
}

function readIntlCurrency(currency: string): CurrencyEntry {
  const symbols = (["narrowSymbol", "symbol"] as const).flatMap((currencyDisplay) =>
    LANGUAGES.flatMap((language) =>
      new Intl.NumberFormat(language, { style: "currency", currency, currencyDisplay })
        .formatToParts(1)
        .filter((part) => part.type === "currency" && part.value !== currency)
        .map((part) => part.value.replace(/\s/g, " ")),
    ),
  );
  const options = new Intl.NumberFormat("en", { style: "currency", currency }).resolvedOptions();
  return {
    digits: options.maximumFractionDigits ?? 2,
    symbols: [...new Set(symbols)],
    names: LANGUAGES.map((language) =>
      capitalizeText(new Intl.DisplayNames(language, { type: "currency" }).of(currency) ?? currency),
    ),
  };
}
