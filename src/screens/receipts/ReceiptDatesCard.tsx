import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipGroup } from "../../components/controls/Chip";
import { FieldError } from "../../components/feedback/Hint";
import { RowCard } from "../../components/layout/Card";
import { SwitchRow } from "../../components/lists/Row";
import { DateRow } from "../../components/pickers/DateSheet";
import type { LocalDate } from "../../domain/dates";
import { WARRANTY_REMINDER_DAYS } from "../../domain/receipts/receipt";
import { getWarrantyEnd, moveWarrantyEnd, WARRANTY_YEAR_COUNTS } from "../../domain/receipts/warranty";
import type { Form } from "../../hooks/useForm";
import { useI18n } from "../../i18n/I18nContext";
import { SPACING } from "../../theme/tokens";
import { ReminderHint } from "../reminders/ReminderHint";
import type { ReceiptDraft } from "./receiptDraft";

interface ReceiptDatesCardProps {
  form: Form<ReceiptDraft>;
  today: LocalDate;
}

/** The purchase date, the warranty and its reminder. */
export function ReceiptDatesCard({
  form: { draft, errors, updateDraft },
  today,
}: ReceiptDatesCardProps): ReactNode {
  const { t } = useI18n();
  const warrantyOptions = [
    { label: t("receipts.warranty.none"), warrantyUntil: undefined },
    ...WARRANTY_YEAR_COUNTS.map((count) => ({
      label: t("receipts.warranty.years", { count }),
      warrantyUntil: getWarrantyEnd(draft.date, count),
    })),
  ];

  return (
    <>
      <RowCard>
        <DateRow
          label={t("common.date")}
          value={draft.date}
          today={today}
          onChange={(date) => updateDraft({ date, warrantyUntil: moveWarrantyEnd(draft, date) })}
        />
        <View>
          <DateRow
            icon="shield-checkmark-outline"
            label={t("receipts.warranty.ends")}
            value={draft.warrantyUntil}
            today={today}
            onChange={(warrantyUntil) => updateDraft({ warrantyUntil })}
            onClear={() => updateDraft({ warrantyUntil: undefined })}
          />
          <View style={styles.warrantyOptions}>
            <ChipGroup radioGroupLabel={t("receipts.warranty.length")}>
              {warrantyOptions.map(({ label, warrantyUntil }) => (
                <Chip
                  key={label}
                  role="radio"
                  label={label}
                  isSelected={warrantyUntil === draft.warrantyUntil}
                  onPress={() => updateDraft({ warrantyUntil })}
                />
              ))}
            </ChipGroup>
            {errors.warrantyUntil !== undefined && <FieldError message={errors.warrantyUntil} />}
          </View>
        </View>
        {draft.warrantyUntil !== undefined && (
          <SwitchRow
            icon="notifications-outline"
            label={t("receipts.warranty.remind", { days: WARRANTY_REMINDER_DAYS })}
            description={t("receipts.warranty.remindDescription")}
            isOn={draft.remindBeforeWarrantyEnds}
            onChange={(remindBeforeWarrantyEnds) => updateDraft({ remindBeforeWarrantyEnds })}
          />
        )}
      </RowCard>
      <ReminderHint receipt={draft} />
    </>
  );
}

const styles = StyleSheet.create({
  warrantyOptions: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
