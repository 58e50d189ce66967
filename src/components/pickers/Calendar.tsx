import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import {
  addDays,
  countDaysBetween,
  getDateInMonth,
  getMonthLength,
  getWeekStart,
  getYearMonth,
  shiftMonth,
  type LocalDate,
} from "../../domain/dates";
import { capitalizeText } from "../../domain/text";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { MAX_YEAR, MonthPicker } from "./MonthPicker";
import { OptionGrid } from "./OptionGrid";
import { PeriodStepper } from "./PeriodStepper";

const WEEKDAY_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
const MAX_WEEK_COUNT = 6;
const LAST_MONTH = `${MAX_YEAR}-12`;

interface CalendarProps {
  value?: LocalDate;
  today: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function Calendar({ value, today, onSelect }: CalendarProps): ReactNode {
  const { t, formatDate, firstWeekday } = useI18n();
  const { touchTarget } = useTheme();
  const [month, setMonth] = useState(getYearMonth(value ?? today));
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);

  if (isChoosingMonth) {
    return (
      <MonthPicker
        value={month}
        today={today}
        initialStep="year"
        onSelect={(selectedMonth) => {
          setMonth(selectedMonth);
          setIsChoosingMonth(false);
        }}
      />
    );
  }

  const title = capitalizeText(formatDate(month, "monthYear"));
  const firstDate = getDateInMonth(month, 1);
  const weekStart = getWeekStart(firstDate, firstWeekday);
  const dates = Array.from({ length: getMonthLength(month) }, (_, index) => getDateInMonth(month, index + 1));
  return (
    <View style={styles.calendar}>
      <PeriodStepper
        title={title}
        titleAccessibleName={t("pickers.chooseYear", { period: title })}
        onPressTitle={() => setIsChoosingMonth(true)}
        onStep={(direction) =>
          setMonth(month === LAST_MONTH && direction > 0 ? month : shiftMonth(month, direction))
        }
      />
      <View aria-hidden style={styles.weekdays}>
        {WEEKDAY_OFFSETS.map((offset) => (
          <AppText key={offset} variant="label" color="textMuted" maxScale={1} style={styles.weekday}>
            {capitalizeText(formatDate(addDays(weekStart, offset), "shortWeekday"))}
          </AppText>
        ))}
      </View>
      {/* A fixed height keeps the buttons above under the thumb from month to month. */}
      <View style={{ minHeight: MAX_WEEK_COUNT * touchTarget }}>
        <OptionGrid
          label={title}
          columnCount={WEEKDAY_OFFSETS.length}
          startOffset={countDaysBetween(weekStart, firstDate)}
          options={dates.map((date, index) => ({
            label: String(index + 1),
            accessibleName: formatDate(date, "dayMonthYear"),
            isSelected: date === value,
            isCurrent: date === today,
            onPress: () => onSelect(date),
          }))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { marginHorizontal: -SPACING.md },
  weekdays: { flexDirection: "row", paddingVertical: SPACING.xs },
  weekday: { flex: 1, textAlign: "center" },
});
