import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Chip, ChipGroup } from "../../components/controls/Chip";
import { DateRow } from "../../components/pickers/DateSheet";
import { addMonths, type LocalDate } from "../../domain/dates";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectToday } from "../../store/core/selectors";
import { SPACING } from "../../theme/tokens";

const YEAR_COUNTS = [1, 5, 10];

interface ExpiryFieldProps {
  label: string;
  value?: LocalDate;
  onChange: (date: LocalDate | undefined) => void;
}

/** The date row of a card, with shortcuts while it is empty. */
export function ExpiryField({ label, value, onChange }: ExpiryFieldProps): ReactNode {
  const { t } = useI18n();
  const today = useAppSelector(selectToday);
  return (
    <View>
      <DateRow
        label={label}
        value={value}
        today={today}
        onChange={onChange}
        onClear={() => onChange(undefined)}
      />
      {value === undefined && (
        <View style={styles.shortcuts}>
          <ChipGroup>
            {YEAR_COUNTS.map((count) => (
              <Chip
                key={count}
                label={t("documents.editor.inYears", { count })}
                onPress={() => onChange(addMonths(today, 12 * count))}
              />
            ))}
          </ChipGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shortcuts: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
