import { getCalendars, getLocales } from "expo-localization";

import { MONDAY, type Weekday } from "../../domain/dates";
import type { Clock, DeviceLocale } from "../services";

const SUNDAY = 7;

export const deviceClock: Clock = {
  getTimestamp: () => Date.now(),
  // Hermes keeps the zone that the process started in, so the system is asked on every call.
  getTimeZone: () => getCalendars()[0].timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode: locales[0].regionCode ?? undefined,
    currencyCode: locales[0].currencyCode ?? undefined,
    firstWeekday: firstWeekday === null ? MONDAY : toIsoWeekday(firstWeekday),
    uses24HourClock: uses24hourClock ?? undefined,
  };
}

/** expo-localization numbers the days from 1 for Sunday. */
function toIsoWeekday(sundayBasedWeekday: number): Weekday {
  return sundayBasedWeekday === 1 ? SUNDAY : sundayBasedWeekday - 1;
}
