import { useState, type ReactNode } from "react";

import { Chip, ChipGroup } from "../../components/controls/Chip";
import { ChipRow } from "../../components/controls/ChipRow";
import { ChoiceSheet } from "../../components/overlays/ChoiceSheet";
import { useOverlay } from "../../components/overlays/OverlayHost";
import { MonthSheet } from "../../components/pickers/MonthSheet";
import { getCurrencyName } from "../../domain/money/currencies";
import { sumByCurrency } from "../../domain/money/money";
import { RECEIPT_CATEGORIES } from "../../domain/receipts/receipt";
import type { ReceiptFilter } from "../../domain/receipts/receiptFilter";
import { capitalizeText } from "../../domain/text";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectDefaultCurrency, selectToday } from "../../store/core/selectors";
import { selectReceipts } from "../../store/receipts/selectors";
import { RECEIPT_CATEGORY_ICONS } from "./categoryIcons";

interface ReceiptFilterChipsProps {
  filter: ReceiptFilter;
  onChange: (changes: ReceiptFilter) => void;
}

export function ReceiptFilterChips({ filter, onChange }: ReceiptFilterChipsProps): ReactNode {
  const { t, language, formatDate } = useI18n();
  const showOverlay = useOverlay();
  const receipts = useAppSelector(selectReceipts);
  const defaultCurrency = useAppSelector(selectDefaultCurrency);
  const today = useAppSelector(selectToday);
  // A filter that the user did not set here must not start out of sight.
  const [isInitiallyFiltered] = useState(() => Object.values(filter).some(Boolean));

  const chooseCategory = (): void => {
    const options = RECEIPT_CATEGORIES.map((value) => ({
      value,
      label: t(`receipts.categories.${value}`),
      icon: RECEIPT_CATEGORY_ICONS[value],
    }));
    showOverlay(
      <ChoiceSheet<ReceiptFilter["category"]>
        label={t("receipts.category")}
        options={[
          { value: undefined, label: t("receipts.filters.allCategories"), icon: "apps-outline" },
          ...options,
        ]}
        value={filter.category}
        onChange={(category) => onChange({ category })}
      />,
    );
  };

  const chooseMonth = (): void => {
    showOverlay(
      <MonthSheet
        title={t("receipts.month")}
        value={filter.month}
        today={today}
        onChange={(month) => onChange({ month })}
        resetAction={{
          label: t("receipts.filters.allMonths"),
          onPress: () => onChange({ month: undefined }),
        }}
      />,
    );
  };

  const chooseCurrency = (): void => {
    const options = sumByCurrency(receipts, defaultCurrency).map(({ currency }) => ({
      value: currency,
      label: getCurrencyName(currency, language),
    }));
    showOverlay(
      <ChoiceSheet<ReceiptFilter["currency"]>
        label={t("money.currency")}
        options={[{ value: undefined, label: t("receipts.filters.allCurrencies") }, ...options]}
        value={filter.currency}
        onChange={(currency) => onChange({ currency })}
      />,
    );
  };

  const chips = (
    <>
      <DropdownChip
        name={t("receipts.category")}
        value={filter.category && t(`receipts.categories.${filter.category}`)}
        onPress={chooseCategory}
      />
      <DropdownChip
        name={t("receipts.month")}
        value={filter.month && capitalizeText(formatDate(filter.month, "shortMonthYear"))}
        onPress={chooseMonth}
      />
      <DropdownChip name={t("money.currency")} value={filter.currency} onPress={chooseCurrency} />
      <Chip
        role="checkbox"
        icon={filter.hasActiveWarranty ? "checkmark" : undefined}
        label={t("receipts.filters.warrantyActive")}
        isSelected={filter.hasActiveWarranty}
        onPress={() => onChange({ hasActiveWarranty: !filter.hasActiveWarranty })}
      />
    </>
  );

  return isInitiallyFiltered ? <ChipGroup>{chips}</ChipGroup> : <ChipRow>{chips}</ChipRow>;
}

interface DropdownChipProps {
  name: string;
  value?: string;
  onPress: () => void;
}

function DropdownChip({ name, value, onPress }: DropdownChipProps): ReactNode {
  return (
    <Chip
      label={value ?? name}
      accessibleName={value ? `${name}, ${value}` : name}
      isSelected={value !== undefined}
      trailingIcon="chevron-down"
      onPress={onPress}
    />
  );
}
