import {
  addDays,
  addMonths,
  countDaysBetween,
  getDate,
  getTime,
  getWeekday,
  type LocalDate,
  type LocalDateTime,
  type Weekday,
} from "../../domain/dates";
import type { Dose } from "../../domain/tasks/doses";
import { getAnchorDay, type RepeatRule } from "../../domain/tasks/repeat";
import { capitalizeText } from "../../domain/text";
import { localizeInstant } from "../../domain/timeZones";
import type { I18n } from "../../i18n/createI18n";

const REFERENCE_SUNDAY = "2000-01-02";
const SHORTEST_MONTH_LENGTH = 28;

/** "Yesterday", "Friday, 09:00" or "Wed 31 March, 09:00". */
export function formatDueAt(i18n: I18n, dueAt: LocalDateTime, isAllDay: boolean, today: LocalDate): string {
  const date = getDate(dueAt);
  const dayCount = countDaysBetween(today, date);
  const day = capitalizeText(
    dayCount > 1 && dayCount < 7 ? i18n.formatDate(date, "weekday") : i18n.formatDay(date, today),
  );
  return isAllDay ? day : `${day}, ${i18n.formatTime(getTime(dueAt))}`;
}

/** For a row whose heading already names the day. */
export function formatTimeOfDay({ t, formatTime }: I18n, dueAt: LocalDateTime, isAllDay: boolean): string {
  return isAllDay ? t("tasks.allDay") : formatTime(getTime(dueAt));
}

export function formatWeekday(i18n: I18n, weekday: Weekday, style: "weekday" | "shortWeekday"): string {
  return i18n.formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
}

export function listWeekdays({ firstWeekday }: I18n): Weekday[] {
  return Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);
}

function formatWeekdays(i18n: I18n, weekdays: readonly Weekday[], style: "weekday" | "shortWeekday"): string {
  return listWeekdays(i18n)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(i18n, weekday, style))
    .join(", ");
}

/** "Daily", "Every 2 weeks" or "Mon, Thu". */
export function formatRepeatLabel(i18n: I18n, rule: RepeatRule): string {
  const { repeat, repeatInterval = 1, repeatWeekdays } = rule;
  if (repeat !== "none" && repeatInterval > 1) {
    return i18n.t(`tasks.every.${repeat}`, { count: repeatInterval });
  }
  return repeat === "weekly" && repeatWeekdays
    ? formatWeekdays(i18n, repeatWeekdays, "shortWeekday")
    : i18n.t(`tasks.repeats.${repeat}`);
}

/** The whole rule in words: "Every 2 weeks on Monday, Thursday, until 30 June". */
export function describeRepeatRule(i18n: I18n, rule: RepeatRule, today: LocalDate): string | undefined {
  const pattern = describePattern(i18n, rule);
  return pattern && rule.repeatUntil
    ? i18n.t("taskEditor.rule.until", { rule: pattern, date: i18n.formatNearDate(rule.repeatUntil, today) })
    : pattern;
}

function describePattern(i18n: I18n, rule: RepeatRule): string | undefined {
  const { t, formatDate } = i18n;
  if (rule.repeat === "none") {
    return undefined;
  }
  const date = getDate(rule.dueAt);
  const every = t(`tasks.every.${rule.repeat}`, { count: rule.repeatInterval ?? 1 });
  const day = getAnchorDay(rule);
  if (rule.repeat === "weekly") {
    const weekdays = formatWeekdays(i18n, rule.repeatWeekdays ?? [getWeekday(date)], "weekday");
    return t("taskEditor.rule.onWeekdays", { every, weekdays });
  }
  if (day === undefined) {
    return every;
  }
  if (rule.repeat === "monthly") {
    return t(`taskEditor.rule.${day > SHORTEST_MONTH_LENGTH ? "onDayOrLast" : "onDay"}`, { every, day });
  }
  // A leap year has every date that a yearly rule can aim for.
  const anchorDate = addMonths(`2000-${date.slice(5, 7)}-01`, 0, day);
  return t("taskEditor.rule.onDate", { every, date: formatDate(anchorDate, "dayMonth") });
}

/** Says "Taken today" only of today's dose. Of any other, it names the day that the dose was for. */
export function describeDose(i18n: I18n, dose: Dose, today: LocalDate, timeZone: string): string {
  const { t, formatNearDate, formatTime } = i18n;
  const takenAt = localizeInstant(dose.completedAt, timeZone);
  const time = formatTime(getTime(takenAt));
  const doseDate = formatNearDate(getDate(dose.dueAt), today);
  if (getDate(takenAt) !== today) {
    return t("tasks.dose.takenOnOtherDay", { doseDate, date: formatNearDate(getDate(takenAt), today), time });
  }
  return getDate(dose.dueAt) === today
    ? t("tasks.dose.takenToday", { time })
    : t("tasks.dose.otherTakenToday", { doseDate, time });
}
