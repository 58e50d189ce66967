import { useState, type ReactNode } from "react";

import { parseDateInput } from "../../domain/dateInput";
import type { LocalDate } from "../../domain/dates";
import { useI18n } from "../../i18n/I18nContext";
import { Button } from "../controls/Button";
import { TextField } from "../forms/TextField";
import type { IconName } from "../Icon";
import { Row } from "../lists/Row";
import { useCloseOverlay, useOverlay } from "../overlays/OverlayHost";
import { Sheet } from "../overlays/Sheet";
import { Calendar } from "./Calendar";

interface DateSheetProps {
  label: string;
  value?: LocalDate;
  today: LocalDate;
  onChange: (date: LocalDate) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

function DateSheet({ label, value, today, onChange, onClear }: DateSheetProps): ReactNode {
  const { t, formatDate, getDatePartOrder } = useI18n();
  const close = useCloseOverlay();
  const [text, setText] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const typedDate = parseDateInput(text, getDatePartOrder());
  const example = formatDate(value ?? today, "numeric");

  const selectDate = (date: LocalDate): void => {
    close();
    onChange(date);
  };
  const submitText = (): void => (typedDate ? selectDate(typedDate) : setWasSubmitted(true));
  // The button spells the month out, which shows how "01/02" was read.
  const submitLabel = typedDate
    ? t("pickers.use", { value: formatDate(typedDate, "dayMonthYear") })
    : t("common.ok");

  return (
    <Sheet title={label} footer={text !== "" && <Button label={submitLabel} onPress={submitText} />}>
      <TextField
        label={t("pickers.typeDate")}
        placeholder={example}
        value={text}
        onChangeText={setText}
        error={wasSubmitted && !typedDate ? t("pickers.dateExample", { example }) : undefined}
        inputMode="decimal"
        enterKeyHint="done"
        onSubmitEditing={submitText}
      />
      <Calendar value={value} today={today} onSelect={selectDate} />
      {onClear && value && (
        <Button
          variant="text"
          label={t("pickers.removeDate")}
          onPress={() => {
            close();
            onClear();
          }}
        />
      )}
    </Sheet>
  );
}

/** A row that shows a date, and opens a calendar that can also be typed into. */
export function DateRow({
  icon = "calendar-clear-outline",
  ...sheetProps
}: DateSheetProps & { icon?: IconName }): ReactNode {
  const { t, formatDay } = useI18n();
  const showOverlay = useOverlay();
  const { label, value, today } = sheetProps;
  return (
    <Row
      icon={icon}
      label={label}
      value={value ? formatDay(value, today) : t("pickers.notSet")}
      onPress={() => showOverlay(<DateSheet {...sheetProps} />)}
    />
  );
}
