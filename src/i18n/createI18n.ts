import type { Weekday } from "../domain/dates";
import type { Language } from "../domain/settings";
import type { DeviceLocale } from "../services/services";
import { createTranslate, type Translate } from "./createTranslate";
import { createDateFormats, type DateFormats } from "./dateFormats";
import { createNumberFormats, type NumberFormats } from "./numberFormats";

/** The texts and formatters of one language. */
export interface I18n extends DateFormats, NumberFormats {
  language: Language;
  firstWeekday: Weekday;
  t: Translate;
}

export function createI18n(language: Language, deviceLocale: DeviceLocale): I18n {
  const t = createTranslate(language);
  return {
    language,
    firstWeekday: deviceLocale.firstWeekday,
    t,
    ...createDateFormats(language, deviceLocale, t),
    ...createNumberFormats(language),
  };
}
