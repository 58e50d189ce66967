import { parseQuantity, type NumberError } from "../money/numberInput";
import type { Language } from "../settings";
import { capitalizeText, collapseWhitespace } from "../text";
import { splitQuantityPhrase } from "./quantityPhrase";
import { parseSharedItem, splitSharedText } from "./sharedText";
import { MAX_ITEM_NAME_LENGTH, type ItemInput } from "./shoppingList";

export interface RejectedLine {
  text: string;
  error: NumberError | { kind: "tooLong" };
}

const LINE_BREAK = /\r\n|[\r\n\u2028\u2029]/;
// A hyphen directly before a digit is a minus sign, and "1.5" is a number.
const BULLET = /^(?:[•◦▪●·*–—] ?|-(?!\d) ?|\d{1,3}[.)] )/;
const CHECKBOX = /^(?:\[([ xX]?)\]|[☐◻⬜]|([☑☒✓✔✅]))\ufe0f? ?/;

export function splitLines(text: string): string[] {
  return text.split(LINE_BREAK);
}

/** Reads the text of the add bar: one typed item, pasted lines, or a shared list. */
export function parseItemText(
  text: string,
  language: Language,
): { items: ItemInput[]; rejectedLines: RejectedLine[] } {
  const results = splitLines(text)
    .map(collapseWhitespace)
    .flatMap(splitSharedText)
    .map((line) => parseLine(line, language));
  return {
    items: results.filter((result) => "name" in result).filter((item) => item.name !== ""),
    rejectedLines: results.filter((result) => "error" in result),
  };
}

function parseLine(line: string, language: Language): ItemInput | RejectedLine {
  const result = parseSharedItem(line) ?? parseTypedItem(line, language);
  const isTooLong =
    "name" in result && Math.max(result.name.length, result.unit?.length ?? 0) > MAX_ITEM_NAME_LENGTH;
  return isTooLong ? { text: line, error: { kind: "tooLong" } } : result;
}

function parseTypedItem(line: string, language: Language): ItemInput | RejectedLine {
  const unbulletedLine = line.replace(BULLET, "");
  const [checkbox = "", mark, checkSymbol] = CHECKBOX.exec(unbulletedLine) ?? [];
  const { name, quantityText, unit } = splitQuantityPhrase(unbulletedLine.slice(checkbox.length));
  const quantity = quantityText === undefined ? undefined : parseQuantity(quantityText, language);
  if (quantity?.error) {
    return { text: line, error: quantity.error };
  }
  return {
    // A keyboard capitalises only the start of the line, which may be the quantity. "iPhone" stays as it is.
    name: /^\S*[A-Z]/.test(name) ? name : capitalizeText(name),
    quantity: quantity?.value,
    unit,
    checked: mark?.toLowerCase() === "x" || checkSymbol !== undefined,
  };
}
