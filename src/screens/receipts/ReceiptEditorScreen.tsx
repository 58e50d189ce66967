import { useState, type ReactNode } from "react";

import { Chip, ChipGroup } from "../../components/controls/Chip";
import { TextField } from "../../components/forms/TextField";
import { Section } from "../../components/layout/SectionLabel";
import { AmountField } from "../../components/money/AmountField";
import { findRecord } from "../../domain/appData";
import { RECEIPT_CATEGORIES, type Receipt } from "../../domain/receipts/receipt";
import { suggestShops } from "../../domain/receipts/shopSuggestions";
import { useAppDispatch, useAppSelector, useAppStore } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { useServices } from "../../services/ServicesContext";
import { selectDefaultCurrency, selectToday } from "../../store/core/selectors";
import { commitAction } from "../../store/core/thunks";
import { saveReceipt } from "../../store/receipts/actions";
import type { StackScreenProps } from "../../types/routes";
import { PhotoField } from "../photos/PhotoField";
import { usePhotoForm } from "../photos/usePhotoForm";
import { EditorScreen } from "../shared/EditorScreen";
import { RECEIPT_CATEGORY_ICONS } from "./categoryIcons";
import { ReceiptDatesCard } from "./ReceiptDatesCard";
import {
  createEmptyDraft,
  createReceiptDraft,
  getDraftCategory,
  parseReceiptDraft,
  type ReceiptDraft,
} from "./receiptDraft";
import { ShopSuggestions } from "./ShopSuggestions";
import { useShopIndex } from "./useShopIndex";

export function ReceiptEditorScreen({ route }: StackScreenProps<"ReceiptEditor">): ReactNode {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const services = useServices();
  const i18n = useI18n();
  const { t } = i18n;
  const today = useAppSelector(selectToday);
  const defaultCurrency = useAppSelector(selectDefaultCurrency);
  // Read once, so that the editor stays as it is while it closes after a save or a delete.
  const [storedReceipt] = useState(() => {
    const receiptId = route.params?.receiptId;
    return receiptId === undefined ? undefined : findRecord(store.getState().data, "receipts", receiptId);
  });
  const shopIndex = useShopIndex();

  const form = usePhotoForm<ReceiptDraft, Omit<Receipt, "id">>({
    createDraft: () =>
      storedReceipt
        ? createReceiptDraft(storedReceipt, i18n.language)
        : createEmptyDraft(defaultCurrency, today),
    parseDraft: (draft) => parseReceiptDraft(draft, { i18n, shopIndex, storedReceipt }),
    save: (fields) =>
      dispatch(commitAction(saveReceipt({ id: storedReceipt?.id ?? services.generateId(), ...fields }))),
  });
  const { draft, updateDraft } = form;
  const selectedCategory = getDraftCategory(draft, shopIndex);

  return (
    <EditorScreen
      title={t(storedReceipt ? "receipts.edit" : "receipts.new")}
      saveLabel={t("receipts.save")}
      form={form}
      deleteRequest={
        storedReceipt && { collection: "receipts", ids: [storedReceipt.id], name: storedReceipt.shop }
      }
    >
      <PhotoField {...form.bindPhotoField("photoPath")} />
      <AmountField
        {...form.bindTextField("amount")}
        currency={draft.currency}
        onChangeCurrency={(currency) => updateDraft({ currency })}
        submitBehavior="submit"
        onSubmitEditing={() => form.focusField("shop")}
      />
      <TextField
        {...form.bindTextField("shop")}
        label={t("receipts.shop")}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <ShopSuggestions receipts={suggestShops(shopIndex, draft.shop)} onSelect={updateDraft} />
      <Section title={t("receipts.category")}>
        <ChipGroup radioGroupLabel={t("receipts.category")}>
          {RECEIPT_CATEGORIES.map((category) => (
            <Chip
              key={category}
              role="radio"
              icon={RECEIPT_CATEGORY_ICONS[category]}
              label={t(`receipts.categories.${category}`)}
              isSelected={category === selectedCategory}
              onPress={() => updateDraft({ category })}
            />
          ))}
        </ChipGroup>
      </Section>
      <ReceiptDatesCard form={form} today={today} />
      <TextField {...form.bindTextField("note")} label={t("common.note")} multiline />
    </EditorScreen>
  );
}
