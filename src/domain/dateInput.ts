import { localDateSchema, localTimeSchema, type LocalDate, type LocalTime } from "./dates";

export type DatePart = "day" | "month" | "year";

const ISO_ORDER: readonly DatePart[] = ["year", "month", "day"];
const MIN_YEAR = 1900;

/**
 * Reads a date whose parts are in `partOrder`, with any separators or none ("31.3.27", "31032027"), or an
 * ISO date. A two-digit year is in this century. Returns undefined when `text` is not a real date.
 */
export function parseDateInput(text: string, partOrder: readonly DatePart[]): LocalDate | undefined {
  if (!/^[\d\s.,/-]+$/.test(text)) {
    return undefined;
  }
  const digitGroups = text.match(/\d+/g) ?? [];
  const [firstGroup = ""] = digitGroups;
  const groups = digitGroups.length === 1 ? splitDigits(firstGroup, partOrder) : digitGroups;
  if (groups.length !== 3) {
    return undefined;
  }
  const order = firstGroup.length === 4 ? ISO_ORDER : partOrder;
  const getPart = (part: DatePart): string => groups[order.indexOf(part)] ?? "";
  const year = getPart("year").length === 2 ? `20${getPart("year")}` : getPart("year");
  const date = `${year}-${getPart("month").padStart(2, "0")}-${getPart("day").padStart(2, "0")}`;
  return Number(year) >= MIN_YEAR ? localDateSchema.safeParse(date).data : undefined;
}

function splitDigits(digits: string, partOrder: readonly DatePart[]): string[] {
  const yearPattern = digits.length === 8 ? "(\\d{4})" : "(\\d{2})";
  const pattern = partOrder.map((part) => (part === "year" ? yearPattern : "(\\d{2})")).join("");
  return new RegExp(`^${pattern}$`).exec(digits)?.slice(1) ?? [];
}

export type DayPeriod = "am" | "pm";

const TIME_PATTERN = /^(\d{1,2}?)(?:\s*[:.,hu ]?\s*(\d{2}))?\s*(?:([ap])\.?\s*m?\.?|h|uhr|uur)?$/;

/**
 * Reads "8", "830", "8:30", "8.30", "8h30" or "8:30 pm". On a 12-hour clock, `defaultPeriod` applies to
 * an hour from 1 to 12 that names no period. Returns undefined when `text` is not a time.
 */
export function parseTimeInput(text: string, defaultPeriod?: DayPeriod): LocalTime | undefined {
  const match = TIME_PATTERN.exec(text.trim().toLowerCase());
  if (!match) {
    return undefined;
  }
  const [, hourText, minuteText = "00", periodLetter] = match;
  const period = periodLetter ? `${periodLetter}m` : defaultPeriod;
  const typedHour = Number(hourText);
  const hour =
    period && typedHour >= 1 && typedHour <= 12 ? (typedHour % 12) + (period === "pm" ? 12 : 0) : typedHour;
  return localTimeSchema.safeParse(`${String(hour).padStart(2, "0")}:${minuteText}`).data;
}
