import { parseAmount } from "../domain/money/numberInput";
import { createI18n } from "./createI18n";
import { getNumberError } from "./numberMessages";

const BRITISH_LOCALE = { languageCodes: ["en"], regionCode: "GB", firstWeekday: 1 };

test.each([
  ["en", 1550, "EUR", "€15.50"],
  ["en", 2000, "JPY", "¥2,000"],
  ["en", 1234, "KWD", "KWD\u00a01.234"],
  ["de", 123456, "EUR", "1.234,56\u00a0€"],
  ["fr", 123456, "EUR", "1\u00a0234,56\u00a0€"],
  ["en", 150, "ZZZ", "ZZZ\u00a01.50"],
])("in %s, %d minor units of %s are %j whatever the region", (language, amountMinor, currency, expected) => {
  expect(createI18n(language, BRITISH_LOCALE).formatMoney({ amountMinor, currency })).toBe(expected);
});

test("a German quantity has a decimal comma", () => {
  expect(createI18n("de", BRITISH_LOCALE).formatQuantity(0.5)).toBe("0,5");
});

test.each([
  ["KWD", "1,234", "Do you mean 1234 or 1.234? Type it that way."],
  ["JPY", "12.5", "This currency has no decimals. Use a whole number."],
  ["EUR", "1.234", "Use up to 2 decimal places."],
  ["EUR", "100000000", "Use a number up to 99,999,999.99."],
  ["EUR", "ten", "Write the number like 12.50."],
  ["EUR", "10", undefined],
])("the message for %s %j is %j", (currency, text, expected) => {
  expect(getNumberError(createI18n("en", BRITISH_LOCALE), parseAmount(text, "en", currency))).toBe(expected);
});
