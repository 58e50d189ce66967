import { DAY_MS, fromUtcTimestamp, toUtcTimestamp, type Instant, type LocalDateTime } from "./dates";

/** One point in time, both as an instant and as the wall clock of `timeZone` shows it. */
export interface ZonedTime {
  instant: Instant;
  local: LocalDateTime;
  timeZone: string;
}

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

// On Hermes, `Date` keeps the time zone that the process started in, so offsets come from `Intl`.
function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatterByTimeZone.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat("en-US", {
      timeZone,
      hourCycle: "h23",
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
    });
    formatterByTimeZone.set(timeZone, formatter);
  }
  return formatter;
}

export function toLocalDateTime(timestamp: number, timeZone: string): LocalDateTime {
  const parts = getFormatter(timeZone).formatToParts(timestamp);
  const getPart = (type: Intl.DateTimeFormatPartTypes): number =>
    Number(parts.find((part) => part.type === type)?.value);
  return fromUtcTimestamp(
    Date.UTC(getPart("year"), getPart("month") - 1, getPart("day"), getPart("hour"), getPart("minute")),
  );
}

export function localizeInstant(instant: Instant, timeZone: string): LocalDateTime {
  return toLocalDateTime(Date.parse(instant), timeZone);
}

function getOffsetMs(timestamp: number, timeZone: string): number {
  return toUtcTimestamp(toLocalDateTime(timestamp, timeZone)) - timestamp;
}

/**
 * Returns the epoch milliseconds at which the wall clock of `timeZone` shows `dateTime`. A time that
 * occurs twice gives the first; a time inside a daylight-saving gap moves forward by the gap's length.
 */
export function toTimestamp(dateTime: LocalDateTime, timeZone: string): number {
  const utcTimestamp = toUtcTimestamp(dateTime);
  const withEarlierOffset = utcTimestamp - getOffsetMs(utcTimestamp - DAY_MS, timeZone);
  if (toLocalDateTime(withEarlierOffset, timeZone) === dateTime) {
    return withEarlierOffset;
  }
  const withLaterOffset = utcTimestamp - getOffsetMs(utcTimestamp + DAY_MS, timeZone);
  return toLocalDateTime(withLaterOffset, timeZone) === dateTime ? withLaterOffset : withEarlierOffset;
}

export function toZonedTime(timestamp: number, timeZone: string): ZonedTime {
  return {
    instant: new Date(timestamp).toISOString(),
    local: toLocalDateTime(timestamp, timeZone),
    timeZone,
  };
}
