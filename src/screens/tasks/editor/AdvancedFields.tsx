import type { ReactNode } from "react";

import { Chip, ChipGroup } from "../../../components/controls/Chip";
import { FieldError } from "../../../components/feedback/Hint";
import { MoreOptions } from "../../../components/forms/MoreOptions";
import { TextField } from "../../../components/forms/TextField";
import { RowCard } from "../../../components/layout/Card";
import { Section } from "../../../components/layout/SectionLabel";
import { AmountField } from "../../../components/money/AmountField";
import { ChoiceRow } from "../../../components/overlays/ChoiceSheet";
import { DateRow } from "../../../components/pickers/DateSheet";
import { getDate, getWeekday, type Weekday } from "../../../domain/dates";
import { canHaveCost, EARLY_REMINDER_MINUTES, type Task } from "../../../domain/tasks/task";
import { useAppSelector } from "../../../hooks/storeHooks";
import type { Form } from "../../../hooks/useForm";
import { useI18n } from "../../../i18n/I18nContext";
import { selectToday } from "../../../store/core/selectors";
import { useTheme } from "../../../theme/ThemeContext";
import { formatWeekday, listWeekdays } from "../taskTexts";
import type { TaskDraft } from "./taskDraft";

const WEEKDAY_ROW_MIN_WIDTH = 384;
const EARLY_REMINDER_KEYS = { 60: "hour", 1440: "day", 4320: "threeDays", 10080: "week" } as const;

interface AdvancedFieldsProps {
  form: Form<TaskDraft>;
  /** The task as saving would leave it. */
  task: Task;
}

export function AdvancedFields({ form, task }: AdvancedFieldsProps): ReactNode {
  const { t } = useI18n();
  const { isSimple } = useTheme();
  const today = useAppSelector(selectToday);
  const { draft, errors, updateDraft } = form;

  const untilRow = (
    <DateRow
      icon="flag-outline"
      label={t("taskEditor.until")}
      value={draft.until}
      today={today}
      onChange={(until) => updateDraft({ until })}
      onClear={() => updateDraft({ until: undefined })}
    />
  );
  const untilError = errors.until !== undefined && <FieldError message={errors.until} />;
  if (isSimple) {
    // An end date that was set in another mode must not block saving unseen.
    return (
      task.repeatUntil !== undefined && (
        <>
          <RowCard>{untilRow}</RowCard>
          {untilError}
        </>
      )
    );
  }

  const options = [
    task.cost,
    task.repeatInterval,
    task.repeatWeekdays,
    task.repeatUntil,
    task.earlyReminderMinutes,
  ];
  return (
    <MoreOptions
      isInitiallyExpanded={options.some((option) => option !== undefined)}
      hasError={Boolean(errors.amount ?? errors.interval ?? errors.until)}
    >
      {canHaveCost(draft.category) && (
        <AmountField
          {...form.bindTextField("amount")}
          currency={draft.currency}
          onChangeCurrency={(currency) => updateDraft({ currency })}
        />
      )}
      {draft.repeat !== "none" && (
        <TextField
          label={t(`taskEditor.interval.${draft.repeat}`)}
          {...form.bindTextField("interval")}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
        />
      )}
      {draft.repeat === "weekly" && <WeekdayChips form={form} task={task} />}
      <RowCard>
        <ChoiceRow
          icon="notifications-outline"
          label={t("taskEditor.earlyReminder.label")}
          options={[
            { value: undefined, label: t("taskEditor.earlyReminder.none") },
            ...EARLY_REMINDER_MINUTES.map((value) => ({
              value,
              label: t(`taskEditor.earlyReminder.${EARLY_REMINDER_KEYS[value]}`),
            })),
          ]}
          value={draft.earlyReminderMinutes}
          onChange={(earlyReminderMinutes) => updateDraft({ earlyReminderMinutes })}
        />
        {draft.repeat !== "none" && untilRow}
      </RowCard>
      {untilError}
    </MoreOptions>
  );
}

function WeekdayChips({ form, task }: AdvancedFieldsProps): ReactNode {
  const i18n = useI18n();
  const { textScale, contentWidth } = useTheme();
  const selectedWeekdays = task.repeatWeekdays ?? [getWeekday(getDate(task.dueAt))];
  const toggleWeekday = (weekday: Weekday): void =>
    form.updateDraft({
      weekdays: selectedWeekdays.includes(weekday)
        ? selectedWeekdays.filter((other) => other !== weekday)
        : [...selectedWeekdays, weekday],
    });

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
            isSelected={selectedWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
