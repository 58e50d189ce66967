import type { DatePart } from "../domain/dateInput";
import {
  countDaysBetween,
  getYear,
  toUtcTimestamp,
  type LocalDate,
  type LocalTime,
  type YearMonth,
} from "../domain/dates";
import type { Language } from "../domain/settings";
import type { DeviceLocale } from "../services/services";
import type { Translate } from "./createTranslate";
import { replaceNarrowSpaces } from "./replaceNarrowSpaces";

const DATE_STYLES = {
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
  dayMonth: { day: "numeric", month: "long" },
  shortDayMonth: { day: "numeric", month: "short" },
  weekdayDayMonth: { weekday: "long", day: "numeric", month: "long" },
  shortWeekdayDayMonth: { weekday: "short", day: "numeric", month: "long" },
  dayMonthYear: { day: "numeric", month: "long", year: "numeric" },
  shortDayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  numeric: { day: "2-digit", month: "2-digit", year: "numeric" },
  month: { month: "long" },
  shortMonth: { month: "short" },
  monthYear: { month: "long", year: "numeric" },
  shortMonthYear: { month: "short", year: "numeric" },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface DateFormats {
  readonly uses24HourClock: boolean;
  formatDate: (date: LocalDate | YearMonth, style: DateStyle) => string;
  /** "31 March", with the year when it is not the year of `today`. */
  formatNearDate: (date: LocalDate, today: LocalDate) => string;
  /** A label that stands alone: "Yesterday", "Today", "Tomorrow", "Wed 31 March" or "6 Mar 2029". */
  formatDay: (date: LocalDate, today: LocalDate) => string;
  formatTime: (time: LocalTime) => string;
  /** The order of the parts in the "numeric" style. */
  getDatePartOrder: () => DatePart[];
}

/** Uses `language` with the device's region and its 12/24-hour setting. */
export function createDateFormats(language: Language, deviceLocale: DeviceLocale, t: Translate): DateFormats {
  const localeTag = deviceLocale.regionCode ? `${language}-${deviceLocale.regionCode}` : language;
  // Constructing a formatter is slow on Android, so each is made once, on first use.
  const formatterByOptions = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();
  const format = (timestamp: number, options: Intl.DateTimeFormatOptions): string => {
    const formatter =
      formatterByOptions.get(options) ?? new Intl.DateTimeFormat(localeTag, { ...options, timeZone: "UTC" });
    formatterByOptions.set(options, formatter);
    return replaceNarrowSpaces(formatter.format(timestamp));
  };

  const uses24HourClock =
    deviceLocale.uses24HourClock ?? format(Date.UTC(2000, 0, 1, 13), { hour: "numeric" }).includes("13");
  const timeOptions: Intl.DateTimeFormatOptions = uses24HourClock
    ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", minute: "2-digit", hourCycle: "h12" };

  const formatDate: DateFormats["formatDate"] = (date, style) =>
    format(toUtcTimestamp(date.length === 7 ? `${date}-01` : date), DATE_STYLES[style]);

  return {
    uses24HourClock,
    formatDate,
    formatNearDate: (date, today) =>
      formatDate(date, getYear(date) === getYear(today) ? "dayMonth" : "dayMonthYear"),
    formatDay: (date, today) => {
      switch (countDaysBetween(today, date)) {
        case -1:
          return t("common.yesterday");
        case 0:
          return t("common.today");
        case 1:
          return t("common.tomorrow");
        default:
          return formatDate(
            date,
            getYear(date) === getYear(today) ? "shortWeekdayDayMonth" : "shortDayMonthYear",
          );
      }
    },
    formatTime: (time) => format(toUtcTimestamp(`2000-01-01T${time}`), timeOptions),
    getDatePartOrder: () => {
      const sample = formatDate("2033-11-22", "numeric");
      const indexByPart = {
        day: sample.indexOf("22"),
        month: sample.indexOf("11"),
        year: sample.indexOf("33"),
      };
      const parts: DatePart[] = ["day", "month", "year"];
      return parts.sort((first, second) => indexByPart[first] - indexByPart[second]);
    },
  };
}
