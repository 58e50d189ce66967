import type { ReactNode } from "react";

import { Hint } from "../../components/feedback/Hint";
import { RowCard } from "../../components/layout/Card";
import { Section } from "../../components/layout/SectionLabel";
import { StaticRow } from "../../components/lists/Row";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectRecurringTotals } from "../../store/spending/selectors";

/** Shows nothing until a repeating bill or subscription has an amount. */
export function RecurringBills(): ReactNode {
  const { t, formatMoney } = useI18n();
  const totals = useAppSelector(selectRecurringTotals);
  if (totals.length === 0) {
    return null;
  }

  return (
    <Section title={t("spending.recurring.title")}>
      <RowCard>
        {totals.map(({ monthlyCost, billCount }) => (
          <StaticRow
            key={monthlyCost.currency}
            icon="repeat-outline"
            label={t("spending.recurring.perMonth", { amount: formatMoney(monthlyCost) })}
            description={t("spending.recurring.billCount", { count: billCount })}
          />
        ))}
      </RowCard>
      <Hint icon="information-circle-outline" text={t("spending.recurring.explanation")} />
    </Section>
  );
}
