import { getDate, getTime, type LocalDate, type LocalTime } from "../../../domain/dates";
import { MAX_NOTE_LENGTH } from "../../../domain/fields";
import { formatAmountInput, parseAmount } from "../../../domain/money/numberInput";
import type { Settings } from "../../../domain/settings";
import { applyEndDate, applySchedule, type ScheduleInput } from "../../../domain/tasks/editing";
import {
  canHaveCost,
  MAX_REPEAT_INTERVAL,
  MAX_TASK_TITLE_LENGTH,
  type Completion,
  type Task,
} from "../../../domain/tasks/task";
import { collapseWhitespace } from "../../../domain/text";
import { hasErrors, type FieldErrors, type ParseResult } from "../../../hooks/useForm";
import type { I18n } from "../../../i18n/createI18n";
import { getTextError } from "../../../i18n/fieldMessages";
import { getNumberError } from "../../../i18n/numberMessages";

export interface TaskDraft
  extends
    Pick<Task, "title" | "category" | "earlyReminderMinutes">,
    Omit<ScheduleInput, "date" | "time" | "interval"> {
  /** `date` and `time` follow the task until the user picks them, because a Done or an Undo can change it meanwhile. */
  date?: LocalDate;
  time?: LocalTime;
  extraTimes: readonly LocalTime[];
  interval: string;
  remindAgain: boolean;
  amount: string;
  currency: string;
  notes: string;
}

/** The stored state that a draft is applied to. */
export interface TaskDraftBase {
  task: Task;
  latestCompletion?: Completion;
}

export interface TaskSubmission {
  task: Task;
  extraTimes: readonly LocalTime[];
}

export function createTaskDraft(task: Task, settings: Settings): TaskDraft {
  return {
    title: task.title,
    category: task.category,
    time: task.allDay ? settings.defaultReminderTime : undefined,
    extraTimes: [],
    allDay: task.allDay,
    repeat: task.repeat,
    interval: String(task.repeatInterval ?? 1),
    weekdays: task.repeatWeekdays ?? [],
    until: task.repeatUntil,
    earlyReminderMinutes: task.earlyReminderMinutes,
    remindAgain: task.remindAgain ?? false,
    amount: task.cost ? formatAmountInput(task.cost, settings.language) : "",
    currency: task.cost?.currency ?? settings.currency,
    notes: task.notes ?? "",
  };
}

/** Returns `task` as saving would leave it. A field that is not valid yet takes its default. */
export function applyDraft(
  { task, latestCompletion }: TaskDraftBase,
  draft: TaskDraft,
  { language }: I18n,
): Task {
  const { category, currency } = draft;
  const amountMinor = canHaveCost(category) ? parseAmount(draft.amount, language, currency).value : undefined;
  const scheduledTask = applySchedule(task, {
    ...draft,
    date: draft.date ?? getDate(task.dueAt),
    time: draft.time ?? getTime(task.dueAt),
    interval: parseInterval(draft.interval) ?? 1,
  });
  // A date that the user picks after the end date is a field error, and must not end the task.
  const canEnd = latestCompletion && draft.date === undefined && draft.until !== task.repeatUntil;
  return {
    ...(canEnd ? applyEndDate(scheduledTask, latestCompletion) : scheduledTask),
    title: collapseWhitespace(draft.title),
    category,
    notes: draft.notes.trim() || undefined,
    earlyReminderMinutes: draft.earlyReminderMinutes,
    remindAgain: (category === "medicine" && draft.remindAgain) || undefined,
    cost: amountMinor === undefined ? undefined : { amountMinor, currency },
  };
}

export function parseTaskDraft(
  base: TaskDraftBase,
  draft: TaskDraft,
  i18n: I18n,
): ParseResult<TaskDraft, TaskSubmission> {
  const { t, language } = i18n;
  const editedTask = applyDraft(base, draft, i18n);
  const hasAmount = canHaveCost(draft.category) && draft.amount.trim() !== "";
  const isIntervalInvalid = draft.repeat !== "none" && parseInterval(draft.interval) === undefined;
  const isEndDateInvalid =
    editedTask.repeatUntil !== undefined && editedTask.repeatUntil < getDate(editedTask.dueAt);

  const errors: FieldErrors<TaskDraft> = {
    title: getTextError(t, draft.title, {
      maxLength: MAX_TASK_TITLE_LENGTH,
      requiredMessage: t("taskEditor.errors.title"),
    }),
    notes: getTextError(t, draft.notes, { maxLength: MAX_NOTE_LENGTH, storedText: base.task.notes }),
    amount: hasAmount ? getNumberError(i18n, parseAmount(draft.amount, language, draft.currency)) : undefined,
    interval: isIntervalInvalid
      ? t("taskEditor.errors.interval", { maximum: MAX_REPEAT_INTERVAL })
      : undefined,
    until: isEndDateInvalid ? t("taskEditor.errors.until") : undefined,
  };
  const extraTimes = draft.category === "medicine" && !draft.allDay ? draft.extraTimes : [];
  return hasErrors(errors) ? { errors } : { value: { task: editedTask, extraTimes } };
}

function parseInterval(text: string): number | undefined {
  const interval = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  return interval >= 1 && interval <= MAX_REPEAT_INTERVAL ? interval : undefined;
}
