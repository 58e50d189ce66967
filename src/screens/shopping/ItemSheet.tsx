import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../components/controls/Button";
import { TextField } from "../../components/forms/TextField";
import { useCloseOverlay } from "../../components/overlays/OverlayHost";
import type { ItemEdit } from "../../domain/shopping/items";
import type { ShoppingItem } from "../../domain/shopping/shoppingList";
import { useAppDispatch } from "../../hooks/storeHooks";
import { useForm } from "../../hooks/useForm";
import { useI18n } from "../../i18n/I18nContext";
import { saveItemEdit } from "../../store/shopping/thunks";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { FormSheet } from "../shared/FormSheet";
import { type ItemDraft, parseItemDraft } from "./itemDraft";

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
