import { useState, type ReactNode } from "react";

import { getYear, getYearMonth, shiftMonth, type LocalDate, type YearMonth } from "../../domain/dates";
import { capitalizeText } from "../../domain/text";
import { useI18n } from "../../i18n/I18nContext";
import { OptionGrid } from "./OptionGrid";
import { PeriodStepper } from "./PeriodStepper";

const YEARS_PER_PAGE = 12;
const TWELVE_OFFSETS = Array.from({ length: 12 }, (_, index) => index);
const MIN_YEAR = 1900;
/** A `YearMonth` has a year of four digits. */
export const MAX_YEAR = 9999;

function clampYear(year: number): number {
  return Math.min(Math.max(year, MIN_YEAR), MAX_YEAR);
}

interface MonthPickerProps {
  value?: YearMonth;
  today: LocalDate;
  initialStep: "year" | "month";
  onSelect: (month: YearMonth) => void;
}

/** A grid of months, with a grid of years behind its title. */
export function MonthPicker({ value, today, initialStep, onSelect }: MonthPickerProps): ReactNode {
  const { t, formatDate } = useI18n();
  const [step, setStep] = useState(initialStep);
  const [year, setYear] = useState(clampYear(getYear(value ?? today)));

  if (step === "year") {
    // The page reaches ten years ahead, which is how long a passport lasts.
    const firstYear = Math.min(clampYear(year - 1), MAX_YEAR - YEARS_PER_PAGE + 1);
    const title = `${firstYear}–${firstYear + YEARS_PER_PAGE - 1}`;
    return (
      <>
        <PeriodStepper
          title={title}
          titleAccessibleName={title}
          onPressTitle={() => setStep("month")}
          onStep={(direction) => setYear(clampYear(year + direction * YEARS_PER_PAGE))}
        />
        <OptionGrid
          label={title}
          columnCount={3}
          options={TWELVE_OFFSETS.map((offset) => firstYear + offset).map((optionYear) => ({
            label: String(optionYear),
            isSelected: value !== undefined && optionYear === getYear(value),
            isCurrent: optionYear === getYear(today),
            onPress: () => {
              setYear(optionYear);
              setStep("month");
            },
          }))}
        />
      </>
    );
  }

  return (
    <>
      <PeriodStepper
        title={String(year)}
        titleAccessibleName={t("pickers.chooseYear", { period: year })}
        onPressTitle={() => setStep("year")}
        onStep={(direction) => setYear(clampYear(year + direction))}
      />
      <OptionGrid
        label={String(year)}
        columnCount={3}
        options={TWELVE_OFFSETS.map((offset) => shiftMonth(`${year}-01`, offset)).map((month) => ({
          label: capitalizeText(formatDate(month, "shortMonth")),
          accessibleName: formatDate(month, "monthYear"),
          isSelected: month === value,
          isCurrent: month === getYearMonth(today),
          onPress: () => onSelect(month),
        }))}
      />
    </>
  );
}
