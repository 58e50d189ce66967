import { useState, type ReactNode } from "react";

import { parseTimeInput, type DayPeriod } from "../../domain/dateInput";
import type { LocalTime } from "../../domain/dates";
import { useI18n } from "../../i18n/I18nContext";
import { Button } from "../controls/Button";
import { SegmentedControl } from "../controls/SegmentedControl";
import { TextField } from "../forms/TextField";
import type { IconName } from "../Icon";
import { Section } from "../layout/SectionLabel";
import { Row } from "../lists/Row";
import { useCloseOverlay, useOverlay } from "../overlays/OverlayHost";
import { Sheet } from "../overlays/Sheet";
import { OptionGrid } from "./OptionGrid";

const HOURS = Array.from({ length: 24 }, (_, index) => index);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);
const DAY_PERIODS = ["am", "pm"] as const;

const getHour = (time: LocalTime): number => Number(time.slice(0, 2));
const getMinute = (time: LocalTime): number => Number(time.slice(3));
const getDayPeriod = (hour: number): DayPeriod => (hour < 12 ? "am" : "pm");
const formatTwoDigits = (value: number): string => String(value).padStart(2, "0");

interface TimeSheetProps {
  label: string;
  value: LocalTime;
  onChange: (time: LocalTime) => void;
}

export function TimeSheet({ label, value, onChange }: TimeSheetProps): ReactNode {
  const { t, formatTime, uses24HourClock } = useI18n();
  const close = useCloseOverlay();
  const formatHour = (hour: number): string =>
    uses24HourClock ? formatTwoDigits(hour) : String(hour % 12 || 12);
  const formatInput = (hour: number, minute: number): string =>
    `${formatHour(hour)}:${formatTwoDigits(minute)}`;

  const [text, setText] = useState(formatInput(getHour(value), getMinute(value)));
  const [chosenPeriod, setChosenPeriod] = useState(getDayPeriod(getHour(value)));
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const time = parseTimeInput(text, uses24HourClock ? undefined : chosenPeriod);
  const hour = getHour(time ?? value);
  const minute = getMinute(time ?? value);
  const period = time ? getDayPeriod(hour) : chosenPeriod;

  const selectTime = (selectedHour: number, selectedMinute: number): void => {
    setText(formatInput(selectedHour, selectedMinute));
    setChosenPeriod(getDayPeriod(selectedHour));
  };
  const submitTime = (): void => {
    if (time) {
      close();
      onChange(time);
    } else {
      setWasSubmitted(true);
    }
  };

  return (
    <Sheet
      title={label}
      footer={
        <Button
          label={time ? t("pickers.use", { value: formatTime(time) }) : t("common.ok")}
          onPress={submitTime}
        />
      }
    >
      <TextField
        label={t("pickers.typeTime")}
        variant="headline"
        value={text}
        onChangeText={setText}
        error={wasSubmitted && !time ? t("pickers.timeExample", { example: formatInput(8, 30) }) : undefined}
        selectTextOnFocus
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={submitTime}
      />
      {!uses24HourClock && (
        <SegmentedControl
          label={t("pickers.dayPeriod")}
          options={DAY_PERIODS.map((option) => ({ value: option, label: t(`pickers.${option}`) }))}
          value={period}
          onChange={(option) => selectTime((hour % 12) + (option === "pm" ? 12 : 0), minute)}
        />
      )}
      <Section title={t("pickers.hour")}>
        <OptionGrid
          label={t("pickers.hour")}
          columnCount={6}
          options={HOURS.filter((option) => uses24HourClock || getDayPeriod(option) === period).map(
            (option) => ({
              label: formatHour(option),
              isSelected: option === hour,
              onPress: () => selectTime(option, minute),
            }),
          )}
        />
      </Section>
      <Section title={t("pickers.minute")}>
        <OptionGrid
          label={t("pickers.minute")}
          columnCount={6}
          options={MINUTES.map((option) => ({
            label: `:${formatTwoDigits(option)}`,
            isSelected: option === minute,
            onPress: () => selectTime(hour, option),
          }))}
        />
      </Section>
    </Sheet>
  );
}

/** A row that shows a time, and opens a picker that can also be typed into. */
export function TimeRow({
  icon = "time-outline",
  ...sheetProps
}: TimeSheetProps & { icon?: IconName }): ReactNode {
  const { formatTime } = useI18n();
  const showOverlay = useOverlay();
  return (
    <Row
      icon={icon}
      label={sheetProps.label}
      value={formatTime(sheetProps.value)}
      onPress={() => showOverlay(<TimeSheet {...sheetProps} />)}
    />
  );
}
