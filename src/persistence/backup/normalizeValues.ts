import { z } from "zod";

import { instantSchema, MINUTE_MS, toUtcTimestamp } from "../../domain/dates";
import { toTimestamp } from "../../domain/timeZones";

/** Returns `text` in the form that the app stores, or unchanged for the schema to refuse. */
type Normalizer = (text: string, timeZone: string) => string;

const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::([0-5]\d(?:\.\d+)?))?(Z|[+-]\d\d:?\d\d)?$/;
const dateTimeSchema = z.iso.datetime({ local: true });

const normalizeDate: Normalizer = (text) => text.replace(/[T ]00:00(:00(\.0+)?)?Z?$/, "");

const normalizeTime: Normalizer = (text) => text.replace(/^(\d\d:\d\d):[0-5]\d$/, "$1");

// A time in UTC is refused: it does not say which wall-clock time the user chose.
const normalizeDateTime: Normalizer = (text) => {
  const [, date, time, , offset] = DATE_TIME_PATTERN.exec(text) ?? [];
  return date && offset !== "Z" ? `${date}T${time}` : text;
};

/** An instant without an offset is read in `timeZone`. */
export const normalizeInstant: Normalizer = (text, timeZone) => {
  if (instantSchema.safeParse(text).success) {
    return text;
  }
  const [, date, time, seconds = "0", offset] = DATE_TIME_PATTERN.exec(text) ?? [];
  const dateTime = `${date}T${time}`;
  if (!dateTimeSchema.safeParse(dateTime).success) {
    return text;
  }
  const timestamp = offset ? toUtcTimestamp(dateTime) - getOffsetMs(offset) : toTimestamp(dateTime, timeZone);
  return new Date(timestamp + Math.round(Number(seconds) * 1000)).toISOString();
};

function getOffsetMs(offset: string): number {
  if (offset === "Z") {
    return 0;
  }
  const minuteCount = Number(offset.slice(1, 3)) * 60 + Number(offset.slice(-2));
  return (offset.startsWith("-") ? -minuteCount : minuteCount) * MINUTE_MS;
}

const DATE_NORMALIZERS = new Map<string, Normalizer>([
  ["date", normalizeDate],
  ["expiresOn", normalizeDate],
  ["repeatUntil", normalizeDate],
  ["warrantyUntil", normalizeDate],
  ["defaultReminderTime", normalizeTime],
  ["dueAt", normalizeDateTime],
  ["movedTo", normalizeDateTime],
  ["completedAt", normalizeInstant],
  ["createdAt", normalizeInstant],
  ["lastUsedAt", normalizeInstant],
  ["snoozedUntil", normalizeInstant],
  ["updatedAt", normalizeInstant],
]);

const toLowerCase: Normalizer = (text) => text.toLowerCase();

const NORMALIZERS = new Map<string, Normalizer>([
  ...DATE_NORMALIZERS,
  ...["category", "language", "mode", "repeat", "status", "theme", "type"].map(
    (field) => [field, toLowerCase] as const,
  ),
  ["currency", (text) => text.toUpperCase()],
]);

export function isDateField(field: string): boolean {
  return DATE_NORMALIZERS.has(field);
}

/** Drops the fields that are `null` or an empty date, and rewrites dates, times and codes. Free text stays as it is. */
export function normalizeFields(record: object, timeZone: string): Record<string, unknown> {
  const fields: Record<string, unknown> = { ...record };
  for (const field of Object.keys(fields)) {
    const value = fields[field];
    const normalize = NORMALIZERS.get(field);
    if (value === null || (normalize && value === "")) {
      delete fields[field];
    } else if (normalize && typeof value === "string") {
      fields[field] = normalize(value.trim(), timeZone);
    }
  }
  return fields;
}

/** Returns padded, standard base64, which iOS requires, or undefined when `value` is not base64. */
export function normalizeBase64(value: unknown): string | undefined {
  if (typeof value !== "string") {
    return undefined;
  }
  if (isPaddedBase64(value)) {
    return value;
  }
  const digits = value
    .replace(/^data:image\/\w+;base64,|\s/g, "")
    .replaceAll("-", "+")
    .replaceAll("_", "/");
  const base64 = digits.padEnd(Math.ceil(digits.length / 4) * 4, "=");
  return isPaddedBase64(base64) ? base64 : undefined;
}

// A pattern that repeats over the whole text would need a backtracking stack as long as the photo.
function isPaddedBase64(text: string): boolean {
  const paddingIndex = text.search(/[^A-Za-z\d+/]/);
  const padding = paddingIndex < 0 ? "" : text.slice(paddingIndex);
  return text.length > 0 && text.length % 4 === 0 && ["", "=", "=="].includes(padding);
}
