import { LANGUAGES, type Language } from "../domain/settings";

const NATIVE_NAMES: Record<Language, string> = {
  en: "English",
  de: "Deutsch",
  fr: "Français",
  es: "Español",
  it: "Italiano",
  nl: "Nederlands",
  pl: "Polski",
};

/** Each language under its own name, so that its speakers find it whatever the app is set to. */
export const LANGUAGE_OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: NATIVE_NAMES[language],
}));
