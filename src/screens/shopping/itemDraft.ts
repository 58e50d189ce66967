import { parseQuantity } from "../../domain/money/numberInput";
import type { ItemEdit } from "../../domain/shopping/items";
import { MAX_ITEM_NAME_LENGTH, MAX_UNIT_LENGTH, type ShoppingItem } from "../../domain/shopping/shoppingList";
import { collapseWhitespace } from "../../domain/text";
import { hasErrors, type ParseResult } from "../../hooks/useForm";
import type { I18n } from "../../i18n/createI18n";
import { getTextError } from "../../i18n/fieldMessages";
import { getNumberError } from "../../i18n/numberMessages";

export type ItemDraft = Record<"name" | "quantity" | "unit", string>;

export function parseItemDraft(
  i18n: I18n,
  draft: ItemDraft,
  item: ShoppingItem,
): ParseResult<ItemDraft, ItemEdit["fields"]> {
  const { t, language, formatQuantity } = i18n;
  // A restored quantity may exceed the limits on typed input, and must still save.
  const isQuantityUnchanged = draft.quantity === formatQuantity(item.quantity);
  const quantity = isQuantityUnchanged ? { value: item.quantity } : parseQuantity(draft.quantity, language);
  const errors = {
    name: getTextError(t, draft.name, {
      maxLength: MAX_ITEM_NAME_LENGTH,
      requiredMessage: t("shopping.itemForm.nameRequired"),
    }),
    quantity: getNumberError(i18n, quantity),
    unit: getTextError(t, draft.unit, { maxLength: MAX_UNIT_LENGTH, storedText: item.unit }),
  };
  if (quantity.value === undefined || hasErrors(errors)) {
    return { errors };
  }
  const unit = collapseWhitespace(draft.unit) || undefined;
  return { value: { name: collapseWhitespace(draft.name), quantity: quantity.value, unit } };
}
