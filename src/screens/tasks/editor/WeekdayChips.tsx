import type { ReactNode } from "react";

import { Chip, ChipGroup } from "../../../components/controls/Chip";
import { Section } from "../../../components/layout/SectionLabel";
import type { Weekday } from "../../../domain/dates";
import { useI18n } from "../../../i18n/I18nContext";
import { useTheme } from "../../../theme/ThemeContext";
import { formatWeekday, listWeekdays } from "../taskTexts";

const WEEKDAY_ROW_MIN_WIDTH = 384;

interface WeekdayChipsProps {
  value: readonly Weekday[];
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayChips({ value, onChange }: WeekdayChipsProps): ReactNode {
  const i18n = useI18n();
  const { textScale, contentWidth } = useTheme();
  const toggleWeekday = (weekday: Weekday): void =>
    onChange(value.includes(weekday) ? value.filter((other) => other !== weekday) : [...value, weekday]);

  return (
    <Section title={i18n.t("taskEditor.weekdays")}>
      <ChipGroup>
        {listWeekdays(i18n).map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            isCompact={contentWidth / textScale >= WEEKDAY_ROW_MIN_WIDTH}
            label={formatWeekday(i18n, weekday, "shortWeekday")}
            accessibleName={formatWeekday(i18n, weekday, "weekday")}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
