import { collapseWhitespace } from "../text";
import type { ItemInput } from "./shoppingList";

/** Invisible. It breaks up user text that would otherwise read as the syntax of the shared text. */
const WORD_JOINER = "\u2060";

const ITEM_SEPARATOR = /, (?=\[[ xX]\] )/;
const LIST_NAME_PREFIX = /^(?!\[[ xX]\] ).*?: (?=\[[ xX]\] )/;
// The quantity has no grouping and no trailing zero, so either separator is a decimal one in any language.
const SHARED_ITEM = /^\[([ xX])\] (.+) ×(\d{1,9}(?:[.,]\d{0,2}[1-9])?)(?: (.+))?$/;

/** Returns text such as "Weekend shop: [ ] Milk ×2 l, [x] Bread ×1". */
export function formatSharedText(
  listName: string,
  items: readonly ItemInput[],
  formatQuantity: (quantity: number) => string,
): string {
  const itemTexts = items.map(({ name, quantity = 1, unit, checked }) => {
    const unitText = unit ? ` ${escapeCheckboxes(unit).replaceAll("×", `×${WORD_JOINER}`)}` : "";
    return `[${checked ? "x" : " "}] ${escapeCheckboxes(name)} ×${formatQuantity(quantity)}${unitText}`;
  });
  return collapseWhitespace(`${escapeCheckboxes(listName)}: ${itemTexts.join(", ")}`);
}

/** Splits a shared list into one text per item, without the list's name. Any other line is returned whole. */
export function splitSharedText(line: string): string[] {
  return line.replace(LIST_NAME_PREFIX, "").split(ITEM_SEPARATOR);
}

/** Returns undefined unless `text` is one item exactly as `formatSharedText` writes it. */
export function parseSharedItem(text: string): ItemInput | undefined {
  const [, mark, name, quantityText, unit] = SHARED_ITEM.exec(text) ?? [];
  const quantity = Number(quantityText?.replace(",", "."));
  if (name === undefined || quantity === 0) {
    return undefined;
  }
  return {
    name: name.replaceAll(WORD_JOINER, ""),
    quantity,
    unit: unit?.replaceAll(WORD_JOINER, ""),
    checked: mark !== " ",
  };
}

function escapeCheckboxes(text: string): string {
  return text.replace(/\[(?=[ xX]\])/g, `[${WORD_JOINER}`);
}
