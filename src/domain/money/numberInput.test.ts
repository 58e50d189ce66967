import fc from "fast-check";

import { createNumberFormats } from "../../i18n/numberFormats";
import { MAX_AMOUNT_MINOR } from "../fields";
import { LANGUAGES } from "../settings";
import { listCurrencyCodes } from "./currencies";
import { formatAmountInput, parseAmount, parseQuantity } from "./numberInput";

const languageArbitrary = fc.constantFrom(...LANGUAGES);
const moneyArbitrary = fc.record({
  amountMinor: fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
  currency: fc.constantFrom(...listCurrencyCodes()),
});

describe("parseAmount", () => {
  test.each([
    ["de", "EUR", "8,41", 841],
    ["de", "EUR", "19,99", 1999],
    ["de", "EUR", "1.234,56", 123456],
    ["de", "EUR", "8.41", 841],
    ["de", "EUR", "1.234", 123400],
    ["de", "EUR", "12,-", 1200],
    ["de", "CHF", "CHF 1’234.50", 123450],
    ["es", "CLP", "10.000", 10000],
    ["es", "CLP", "$10.000", 10000],
    ["fr", "EUR", "1\u202f234,5\u00a0€", 123450],
    ["pl", "PLN", "12,50 ZŁ", 1250],
    ["en", "JPY", "2,000", 2000],
    ["en", "EUR", " 5,5 ", 550],
    ["en", "EUR", ".5", 50],
    ["en", "EUR", "7.", 700],
    ["en", "EUR", "0", 0],
    ["en", "EUR", "99,999,999.99", MAX_AMOUNT_MINOR],
    ["en", "KWD", "1.234", 1234],
    ["en", "KWD", "0,234", 234],
    ["en", "KWD", "1,234.5", 1234500],
    ["en", "ZZZ", "1.5", 150],
  ])("in %s, %s %j is %d minor units", (language, currency, text, expected) => {
    expect(parseAmount(text, language, currency)).toEqual({ value: expected });
  });

  test.each([
    ["en", "EUR", "", "empty"],
    ["en", "EUR", " € ", "empty"],
    ["en", "EUR", "-5", "negative"],
    ["en", "EUR", "-€5", "negative"],
    ["de", "EUR", "5,00-", "negative"],
    ["en", "JPY", "12.5", "tooManyDecimals"],
    ["en", "JPY", "2.000", "tooManyDecimals"],
    ["de", "EUR", "1,234", "tooManyDecimals"],
    ["en", "EUR", "100000000", "tooLarge"],
    ["en", "EUR", "9".repeat(400), "tooLarge"],
    ["en", "EUR", ".", "malformed"],
    ["en", "EUR", "1e3", "malformed"],
    ["en", "EUR", "$5", "malformed"],
    ["en", "EUR", "1,23,456", "malformed"],
    ["en", "EUR", "1.2.3", "malformed"],
  ])("in %s, %s %j is refused as %s", (language, currency, text, expected) => {
    expect(parseAmount(text, language, currency).error.kind).toBe(expected);
  });

  test("a separator that may group or be decimal gives both readings", () => {
    expect(parseAmount("1,234", "en", "KWD").error).toEqual({
      kind: "ambiguous",
      groupedText: "1234",
      decimalText: "1.234",
    });
  });

  test("reads back what formatAmountInput wrote", () => {
    fc.assert(
      fc.property(moneyArbitrary, languageArbitrary, (money, language) => {
        const text = formatAmountInput(money, language);
        expect(parseAmount(text, language, money.currency)).toEqual({ value: money.amountMinor });
      }),
    );
  });

  test("reads back a pasted amount as the app displays it", () => {
    fc.assert(
      fc.property(moneyArbitrary, languageArbitrary, (money, language) => {
        const text = createNumberFormats(language).formatMoney(money);
        expect(parseAmount(text, language, money.currency)).toEqual({ value: money.amountMinor });
      }),
      { numRuns: 500 },
    );
  });
});

describe("parseQuantity", () => {
  test.each([
    ["0,5", 0.5],
    ["0.500", 0.5],
    ["1,500", 1.5],
    ["1.000,5", 1000.5],
    ["", 1],
  ])("in German, %j is %d", (text, expected) => {
    expect(parseQuantity(text, "de")).toEqual({ value: expected });
  });

  test.each([
    ["0", "zero"],
    ["-1", "zero"],
    ["0,0001", "tooManyDecimals"],
    ["1.500", "ambiguous"],
    ["1000000", "tooLarge"],
    ["zwei", "malformed"],
  ])("in German, %j is refused as %s", (text, expected) => {
    expect(parseQuantity(text, "de").error.kind).toBe(expected);
  });

  test("reads back what formatQuantity wrote", () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 999_999_000 }), languageArbitrary, (thousandths, language) => {
        const text = createNumberFormats(language).formatQuantity(thousandths / 1000);
        expect(parseQuantity(text, language)).toEqual({ value: thousandths / 1000 });
      }),
    );
  });
});
