import type { ShoppingItem } from "../../domain/shopping/shoppingList";
import type { I18n } from "../../i18n/createI18n";

/** Returns text such as "×0,5 kg". */
export function formatItemQuantity({ formatQuantity }: I18n, { quantity, unit }: ShoppingItem): string {
  return `×${formatQuantity(quantity)}${unit ? ` ${unit}` : ""}`;
}
