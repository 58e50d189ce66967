import { I18n } from "i18n-js";
import { de, en, es, fr, it, nl, pl } from "make-plural";

import type { Language } from "../domain/settings";
import { getTranslation, type EnglishTranslation } from "./translations";
import type { KeyPath, PlaceholderArguments } from "./translationTypes";

type ArgumentsByKey = { [Key in KeyPath<EnglishTranslation>]: PlaceholderArguments<EnglishTranslation, Key> };

export type Translate = <Key extends keyof ArgumentsByKey>(
  key: Key,
  ...values: ArgumentsByKey[Key]
) => string;

const PLURAL_RULES: Record<Language, (count: number) => string> = { en, de, fr, es, it, nl, pl };

export function createTranslate(language: Language): Translate {
  const i18n = new I18n({ [language]: getTranslation(language) }, { locale: language });
  i18n.pluralization.register(language, (_i18n, count) => [PLURAL_RULES[language](count), "other"]);
  // The default substitutes one placeholder after another, and so also inside text that the user typed.
  i18n.interpolate = (_i18n, message, values) =>
    message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));
  return (key: string, ...values: object[]) => i18n.t(key, values[0]);
}
