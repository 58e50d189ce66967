import type { ReactNode } from "react";

import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { Chip } from "../controls/Chip";
import { TextField, type TextFieldProps } from "../forms/TextField";
import { useOverlay } from "../overlays/OverlayHost";
import { CurrencySheet } from "./CurrencySheet";

interface AmountFieldProps extends Omit<TextFieldProps, "label" | "trailing"> {
  label?: string;
  currency: string;
  onChangeCurrency: (currency: string) => void;
}

/** Its value is text: fill it with `formatAmountInput`, and read it with `parseAmount`. */
export function AmountField({
  label,
  currency,
  onChangeCurrency,
  ...fieldProps
}: AmountFieldProps): ReactNode {
  const { t } = useI18n();
  const { isStacked } = useTheme();
  const showOverlay = useOverlay();
  return (
    <TextField
      label={label ?? t("money.amount")}
      variant={isStacked ? "cardTitle" : "title"}
      inputMode="decimal"
      {...fieldProps}
      trailing={
        <Chip
          label={currency}
          accessibleName={`${t("money.currency")}, ${currency}`}
          trailingIcon="chevron-down"
          onPress={() => showOverlay(<CurrencySheet value={currency} onChange={onChangeCurrency} />)}
        />
      }
    />
  );
}
