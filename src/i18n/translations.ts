import type { Language } from "../domain/settings";
import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";
import { it } from "./locales/it";
import { nl } from "./locales/nl";
import { pl } from "./locales/pl";
import type { Translation } from "./translationTypes";

export type EnglishTranslation = typeof en;

// Functions, so that inline requires evaluate only the language in use.
const TRANSLATION_GETTERS: Record<Language, () => Translation<EnglishTranslation>> = {
  en: () => en,
  de: () => de,
  fr: () => fr,
  es: () => es,
  it: () => it,
  nl: () => nl,
  pl: () => pl,
};

export function getTranslation(language: Language): Translation<EnglishTranslation> {
  return TRANSLATION_GETTERS[language]();
}
