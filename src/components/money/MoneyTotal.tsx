import type { ReactNode } from "react";

import type { Money } from "../../domain/money/money";
import { useI18n } from "../../i18n/I18nContext";
import { AppText } from "../AppText";

interface MoneyTotalProps {
  money: Money;
  variant: "title" | "headline" | "cardTitle";
}

/** A total in the serif font. It shrinks to fit, because a number that breaks across lines is misread. */
export function MoneyTotal({ money, variant }: MoneyTotalProps): ReactNode {
  const { formatMoney } = useI18n();
  return (
    <AppText variant={variant} numberOfLines={1} adjustsFontSizeToFit>
      {formatMoney(money)}
    </AppText>
  );
}
