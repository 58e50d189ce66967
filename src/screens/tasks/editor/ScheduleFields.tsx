import type { ReactNode } from "react";
import { shallowEqual } from "react-redux";

import { Chip, ChipGroup } from "../../../components/controls/Chip";
import { Banner } from "../../../components/feedback/Banner";
import { Hint } from "../../../components/feedback/Hint";
import { RowCard } from "../../../components/layout/Card";
import { Section } from "../../../components/layout/SectionLabel";
import { SwitchRow } from "../../../components/lists/Row";
import { ChoiceRow } from "../../../components/overlays/ChoiceSheet";
import { DateRow } from "../../../components/pickers/DateSheet";
import { TimeRow } from "../../../components/pickers/TimeSheet";
import { addDays, getDate, getTime, type LocalDate } from "../../../domain/dates";
import { REPEATS, type Task } from "../../../domain/tasks/task";
import { useAppSelector } from "../../../hooks/storeHooks";
import type { Form } from "../../../hooks/useForm";
import { useI18n } from "../../../i18n/I18nContext";
import { selectToday } from "../../../store/core/selectors";
import { selectCurrentDose } from "../../../store/tasks/selectors";
import { useTheme } from "../../../theme/ThemeContext";
import { ReminderHint } from "../../reminders/ReminderHint";
import { describeRepeatRule, formatDueAt, formatRepeatLabel } from "../taskTexts";
import type { TaskDraft } from "./taskDraft";

interface ScheduleFieldsProps {
  form: Form<TaskDraft>;
  /** The task as saving would leave it. */
  task: Task;
  hasAllDaySwitch: boolean;
}

export function ScheduleFields({ form, task, hasAllDaySwitch }: ScheduleFieldsProps): ReactNode {
  const i18n = useI18n();
  const { t } = i18n;
  const { isSimple } = useTheme();
  const today = useAppSelector(selectToday);
  const dose = useAppSelector((state) => selectCurrentDose(state, task), shallowEqual);
  const { draft, updateDraft } = form;
  const date = getDate(task.dueAt);
  // The Repeat row already states the whole of a daily rule without an end date.
  const ruleText =
    task.repeat === "daily" && !task.repeatUntil ? undefined : describeRepeatRule(i18n, task, today);
  const isDoseAlreadyTaken = task.status === "open" && dose !== undefined && getDate(dose.dueAt) >= date;

  // A single weekday follows the date, while several decide it.
  const selectDate = (newDate: LocalDate): void =>
    updateDraft({ date: newDate, weekdays: draft.weekdays.length > 1 ? draft.weekdays : [] });
  const getRepeatLabel = (repeat: Task["repeat"]): string =>
    repeat === task.repeat
      ? formatRepeatLabel(i18n, { ...task, repeatWeekdays: undefined })
      : t(`tasks.repeats.${repeat}`);
  const shortcuts = [
    { label: t("common.today"), date: today },
    { label: t("common.tomorrow"), date: addDays(today, 1) },
    ...(isSimple ? [] : [{ label: t("taskEditor.nextWeek"), date: addDays(today, 7) }]),
  ];

  return (
    <Section title={t("taskEditor.when")}>
      <ChipGroup radioGroupLabel={t("taskEditor.when")}>
        {shortcuts.map((shortcut) => (
          <Chip
            key={shortcut.date}
            role="radio"
            label={shortcut.label}
            isSelected={shortcut.date === date}
            onPress={() => selectDate(shortcut.date)}
          />
        ))}
      </ChipGroup>
      <RowCard>
        <DateRow label={t("common.date")} value={date} today={today} onChange={selectDate} />
        {hasAllDaySwitch && (
          <SwitchRow
            icon="sunny-outline"
            label={t("tasks.allDay")}
            isOn={draft.allDay}
            onChange={(allDay) => updateDraft({ allDay })}
          />
        )}
        {!draft.allDay && (
          <TimeRow
            label={t("common.time")}
            value={getTime(task.dueAt)}
            onChange={(time) => updateDraft({ time })}
          />
        )}
        <ChoiceRow
          icon="repeat-outline"
          label={t("taskEditor.repeat")}
          options={REPEATS.map((repeat) => ({ value: repeat, label: getRepeatLabel(repeat) }))}
          value={draft.repeat}
          onChange={(repeat) =>
            updateDraft({ repeat, interval: repeat === draft.repeat ? draft.interval : "1" })
          }
        />
      </RowCard>
      {isDoseAlreadyTaken && (
        <Banner tone="warning" icon="alert-circle-outline" message={t("taskEditor.doseAlreadyTaken")} />
      )}
      {ruleText && <Hint icon="repeat-outline" text={ruleText} />}
      {task.movedTo && (
        <Hint
          icon="arrow-redo-outline"
          text={t("taskEditor.movedTo", { when: formatDueAt(i18n, task.movedTo, task.allDay, today) })}
        />
      )}
      <ReminderHint task={task} />
    </Section>
  );
}
