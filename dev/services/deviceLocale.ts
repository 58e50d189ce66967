import countryToCurrency from "country-to-currency";

import type { DeviceLocale } from "../../src/services/services";

const currencyByRegion: Record<string, string | undefined> = countryToCurrency;

/** `languageTags` are BCP 47 tags, most preferred first. */
export function createDeviceLocale(languageTags: readonly string[]): DeviceLocale {
  const [primaryTag = "en"] = languageTags;
  const locale = new Intl.Locale(primaryTag).maximize();
  // Firefox has no getWeekInfo.
  const weekInfo = (locale as { getWeekInfo?(): { firstDay: number } }).getWeekInfo?.();
  return {
    languageCodes: languageTags.map((tag) => new Intl.Locale(tag).language),
    regionCode: locale.region,
    currencyCode: locale.region && currencyByRegion[locale.region],
    firstWeekday: weekInfo?.firstDay ?? 1,
    uses24HourClock: !new Intl.DateTimeFormat(primaryTag, { hour: "numeric" }).resolvedOptions().hour12,
  };
}
