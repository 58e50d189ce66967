import { z } from "zod";

import { localTimeSchema } from "./dates";
import { currencySchema, moneySchema } from "./fields";

export const LANGUAGES = ["en", "de", "fr", "es", "it", "nl", "pl"] as const;
export const MODES = ["student", "everyday", "simple"] as const;
export const TEXT_SCALES = [1, 1.3, 1.6] as const;
export const THEMES = ["light", "dark", "system"] as const;
const DEFAULT_REMINDER_TIME = "09:00";

export const settingsSchema = z.object({
  language: z.enum(LANGUAGES),
  mode: z.enum(MODES),
  currency: currencySchema,
  textScale: z.literal(TEXT_SCALES),
  highContrast: z.boolean(),
  theme: z.enum(THEMES),
  colourTheme: z.int().min(0).max(9),
  confirmDelete: z.boolean(),
  emergencyName: z.string().optional(),
  emergencyPhone: z.string().optional(),
  defaultReminderTime: localTimeSchema.default(DEFAULT_REMINDER_TIME),
  monthlyBudget: moneySchema.optional(),
  lockDocuments: z.boolean().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Language = Settings["language"];
export type Mode = Settings["mode"];

/** `languageCodes` are the device's, most preferred first. */
export function createDefaultSettings(languageCodes: readonly string[], currency = "EUR"): Settings {
  return {
    language: languageCodes.find(isLanguage) ?? "en",
    mode: "everyday",
    currency,
    textScale: 1,
    highContrast: false,
    theme: "system",
    colourTheme: 0,
    confirmDelete: false,
    defaultReminderTime: DEFAULT_REMINDER_TIME,
  };
}

function isLanguage(code: string): code is Language {
  return LANGUAGES.some((language) => language === code);
}
