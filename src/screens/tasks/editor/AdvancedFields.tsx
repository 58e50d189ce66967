import type { ReactNode } from "react";

import { FieldError, Hint } from "../../../components/feedback/Hint";
import { MoreOptions } from "../../../components/forms/MoreOptions";
import { TextField } from "../../../components/forms/TextField";
import { RowCard } from "../../../components/layout/Card";
import { AmountField } from "../../../components/money/AmountField";
import { ChoiceRow } from "../../../components/overlays/ChoiceSheet";
import { DateRow } from "../../../components/pickers/DateSheet";
import { getDate, getWeekday } from "../../../domain/dates";
import { canHaveCost, EARLY_REMINDER_MINUTES, type Task } from "../../../domain/tasks/task";
import { useAppSelector } from "../../../hooks/storeHooks";
import type { Form } from "../../../hooks/useForm";
import { useI18n } from "../../../i18n/I18nContext";
import { selectToday } from "../../../store/core/selectors";
import { useTheme } from "../../../theme/ThemeContext";
import type { TaskDraft } from "./taskDraft";
import { WeekdayChips } from "./WeekdayChips";

const EARLY_REMINDER_KEYS = { 60: "hour", 1440: "day", 4320: "threeDays", 10080: "week" } as const;

interface AdvancedFieldsProps {
  form: Form<TaskDraft>;
  /** The task as saving would leave it. */
  task: Task;
  /** True when the end date leaves no open occurrence. */
  endsOnSave: boolean;
}

export function AdvancedFields({ form, task, endsOnSave }: AdvancedFieldsProps): ReactNode {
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
  const untilMessage = (
    <>
      {errors.until !== undefined && <FieldError message={errors.until} />}
      {endsOnSave && <Hint icon="checkmark-circle-outline" text={t("taskEditor.endsOnSave")} />}
    </>
  );
  if (isSimple) {
    // An end date that was set in another mode must not block saving unseen.
    return (
      task.repeatUntil !== undefined && (
        <>
          <RowCard>{untilRow}</RowCard>
          {untilMessage}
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
      {draft.repeat === "weekly" && (
        <WeekdayChips
          value={task.repeatWeekdays ?? [getWeekday(getDate(task.dueAt))]}
          onChange={(weekdays) => updateDraft({ weekdays })}
        />
      )}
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
      {untilMessage}
    </MoreOptions>
  );
}
