import type { ReactNode } from "react";

import { getCurrencyName, getCurrencySymbols } from "../../domain/money/currencies";
import { useI18n } from "../../i18n/I18nContext";
import { Row } from "../lists/Row";
import { useCloseOverlay, useOverlay } from "../overlays/OverlayHost";
import { Sheet } from "../overlays/Sheet";
import { CurrencyList, type CurrencyListProps } from "./CurrencyList";

type CurrencyChoiceProps = Pick<CurrencyListProps, "value" | "onChange">;

export function CurrencySheet({ value, onChange }: CurrencyChoiceProps): ReactNode {
  const { t } = useI18n();
  const close = useCloseOverlay();
  return (
    <Sheet title={t("money.currency")} isList>
      <CurrencyList
        value={value}
        onChange={(currency) => {
          close();
          onChange(currency);
        }}
      />
    </Sheet>
  );
}

/** A row that shows the chosen currency as "Euro (€)", and opens a sheet with all of them. */
export function CurrencyRow({ value, onChange }: CurrencyChoiceProps): ReactNode {
  const { t, language } = useI18n();
  const showOverlay = useOverlay();
  const name = getCurrencyName(value, language);
  const symbol = getCurrencySymbols(value)[0] ?? value;
  return (
    <Row
      icon="cash-outline"
      label={t("money.currency")}
      value={name === symbol ? name : `${name} (${symbol})`}
      onPress={() => showOverlay(<CurrencySheet value={value} onChange={onChange} />)}
    />
  );
}
