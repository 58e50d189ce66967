import { getDecimalSeparator, type NumberResult } from "../domain/money/numberInput";
import type { I18n } from "./createI18n";

/** Returns the field message for the result of `parseAmount` or `parseQuantity`, or undefined for a valid one. */
export function getNumberError(
  { t, language, formatNumber }: I18n,
  { error }: NumberResult,
): string | undefined {
  if (!error) {
    return undefined;
  }
  switch (error.kind) {
    case "empty":
    case "negative":
    case "zero":
      return t(`money.errors.${error.kind}`);
    case "malformed":
      return t("money.errors.malformed", {
        example: error.digits === 0 ? "1250" : `12${getDecimalSeparator(language)}50`,
      });
    case "tooManyDecimals":
      return error.digits === 0
        ? t("money.errors.noDecimals")
        : t("money.errors.tooManyDecimals", { digits: error.digits });
    case "tooLarge":
      return t("money.errors.tooLarge", { maximum: formatNumber(error.maximum) });
    case "ambiguous":
      return t("money.errors.ambiguous", { first: error.groupedText, second: error.decimalText });
  }
}
