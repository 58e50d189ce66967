import type { LocalDate } from "../../domain/dates";
import { MAX_NOTE_LENGTH } from "../../domain/fields";
import { formatAmountInput, parseAmount } from "../../domain/money/numberInput";
import { MAX_SHOP_LENGTH, type Receipt, type ReceiptCategory } from "../../domain/receipts/receipt";
import { findLatestReceipt, type ShopIndex } from "../../domain/receipts/shopSuggestions";
import type { Language } from "../../domain/settings";
import { hasErrors, type FieldErrors, type ParseResult } from "../../hooks/useForm";
import type { I18n } from "../../i18n/createI18n";
import { getTextError } from "../../i18n/fieldMessages";
import { getNumberError } from "../../i18n/numberMessages";

export interface ReceiptDraft {
  photoPath?: string;
  amount: string;
  currency: string;
  shop: string;
  /** Undefined until the user chooses one. */
  category?: ReceiptCategory;
  date: LocalDate;
  warrantyUntil?: LocalDate;
  remindBeforeWarrantyEnds: boolean;
  note: string;
}

interface DraftContext {
  i18n: I18n;
  shopIndex: ShopIndex;
  /** The receipt before editing. */
  storedReceipt?: Receipt;
}

export function createEmptyDraft(currency: string, date: LocalDate): ReceiptDraft {
  return { amount: "", currency, shop: "", date, remindBeforeWarrantyEnds: false, note: "" };
}

export function createReceiptDraft(receipt: Receipt, language: Language): ReceiptDraft {
  const { id, amountMinor, remindBeforeWarrantyEnds = false, note = "", ...fields } = receipt;
  return { ...fields, amount: formatAmountInput(receipt, language), remindBeforeWarrantyEnds, note };
}

/** Until the user chooses a category, it is the one of the shop's latest receipt. */
export function getDraftCategory(draft: ReceiptDraft, shopIndex: ShopIndex): ReceiptCategory {
  return draft.category ?? findLatestReceipt(shopIndex, draft.shop)?.category ?? "other";
}

export function parseReceiptDraft(
  draft: ReceiptDraft,
  { i18n, shopIndex, storedReceipt }: DraftContext,
): ParseResult<ReceiptDraft, Omit<Receipt, "id">> {
  const { t, language } = i18n;
  const { photoPath, currency, date, warrantyUntil } = draft;
  const amount = parseAmount(draft.amount, language, currency);
  const errors: FieldErrors<ReceiptDraft> = {
    amount: getNumberError(i18n, amount),
    shop: getTextError(t, draft.shop, {
      maxLength: MAX_SHOP_LENGTH,
      requiredMessage: t("receipts.shopRequired"),
    }),
    warrantyUntil: hasNewWarrantyConflict(draft, storedReceipt)
      ? t("receipts.warranty.beforeDate")
      : undefined,
    note: getTextError(t, draft.note, { maxLength: MAX_NOTE_LENGTH, storedText: storedReceipt?.note }),
  };
  if (amount.error || hasErrors(errors)) {
    return { errors };
  }
  return {
    value: {
      shop: draft.shop.trim(),
      amountMinor: amount.value,
      currency,
      date,
      category: getDraftCategory(draft, shopIndex),
      warrantyUntil,
      remindBeforeWarrantyEnds: warrantyUntil && draft.remindBeforeWarrantyEnds ? true : undefined,
      photoPath,
      note: draft.note.trim() || undefined,
    },
  };
}

/** A restored receipt whose warranty ends before its date must still save. */
function hasNewWarrantyConflict({ date, warrantyUntil }: ReceiptDraft, storedReceipt?: Receipt): boolean {
  const isUnchanged = date === storedReceipt?.date && warrantyUntil === storedReceipt.warrantyUntil;
  return warrantyUntil !== undefined && warrantyUntil < date && !isUnchanged;
}
