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

export const TRANSLATIONS: Record<Language, Translation<EnglishTranslation>> = { en, de, fr, es, it, nl, pl };
