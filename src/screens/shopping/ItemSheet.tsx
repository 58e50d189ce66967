import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/controls/Button";
import { TextField } from "../../components/forms/TextField";
import { useCloseOverlay } from "../../components/overlays/OverlayHost";
import { parseQuantity } from "../../domain/money/numberInput";
import type { ItemEdit } from "../../domain/shopping/items";
import { MAX_ITEM_NAME_LENGTH, MAX_UNIT_LENGTH, type ShoppingItem } from "../../domain/shopping/shoppingList";
import { collapseWhitespace } from "../../domain/text";
import { useAppDispatch } from "../../hooks/storeHooks";
import { hasErrors, useForm, type ParseResult } from "../../hooks/useForm";
import type { I18n } from "../../i18n/createI18n";
import { getTextError } from "../../i18n/fieldMessages";
import { useI18n } from "../../i18n/I18nContext";
import { getNumberError } from "../../i18n/numberMessages";
import { saveItemEdit } from "../../store/shopping/thunks";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { FormSheet } from "../shared/FormSheet";

type ItemDraft = Record<"name" | "quantity" | "unit", string>;

function parseItemDraft(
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

interface ItemSheetProps {
  item: ShoppingItem;
  /** Resolves to whether the item is gone. */
  deleteItem: () => Promise<boolean>;
}

export function ItemSheet({ item, deleteItem }: ItemSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const close = useCloseOverlay();
  const i18n = useI18n();
  const { t } = i18n;
  const isSideBySide = useTheme().textScale <= 1;
  const form = useForm<ItemDraft, ItemEdit["fields"]>({
    createDraft: () => ({
      name: item.name,
      quantity: i18n.formatQuantity(item.quantity),
      unit: item.unit ?? "",
    }),
    parseDraft: (draft) => parseItemDraft(i18n, draft, item),
    save: (fields) => dispatch(saveItemEdit(item.id, fields)),
  });

  return (
    <FormSheet title={t("shopping.itemForm.title")} saveLabel={t("common.save")} form={form}>
      {(submit) => (
        <>
          <TextField
            label={t("shopping.itemForm.name")}
            {...form.bindTextField("name")}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.focusField("quantity")}
          />
          <View style={[styles.fields, isSideBySide && styles.sideBySide]}>
            <View style={isSideBySide && styles.quantity}>
              <TextField
                label={t("shopping.itemForm.quantity")}
                {...form.bindTextField("quantity")}
                inputMode="decimal"
                selectTextOnFocus
                onSubmitEditing={submit}
              />
            </View>
            <View style={isSideBySide && styles.unit}>
              <TextField
                label={t("shopping.itemForm.unit")}
                {...form.bindTextField("unit")}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="done"
                onSubmitEditing={submit}
              />
            </View>
          </View>
          <Button
            variant="destructive"
            icon="trash-outline"
            label={t("common.delete")}
            onPress={() => void deleteItem().then((isDeleted) => isDeleted && close())}
          />
        </>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  sideBySide: { flexDirection: "row" },
  quantity: { flex: 3 },
  unit: { flex: 2 },
});
