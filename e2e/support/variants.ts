import type { BrowserContextOptions } from "@playwright/test";

import type { Settings } from "../../src/domain/settings";

export interface Variant {
  name: string;
  browserOptions: BrowserContextOptions & { locale: string; viewport: { width: number; height: number } };
  safeAreaInsets: { top: number; bottom: number };
  settings: Partial<Settings>;
}

function createVariant(
  name: string,
  overrides: Partial<Omit<Variant, "browserOptions">> & BrowserContextOptions = {},
): Variant {
  const { settings = {}, safeAreaInsets = { top: 47, bottom: 34 }, viewport, ...browserOptions } = overrides;
  return {
    name,
    settings,
    safeAreaInsets,
    browserOptions: {
      locale: "en-GB",
      reducedMotion: "reduce",
      viewport: viewport ?? { width: 390, height: 844 },
      ...browserOptions,
    },
  };
}

const SMALL_PHONE = { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } };

export const VARIANTS = {
  light: createVariant("light"),
  dark: createVariant("dark", { colorScheme: "dark" }),
  contrast: createVariant("contrast", { settings: { highContrast: true } }),
  simple: createVariant("simple", { settings: { mode: "simple" } }),
  german: createVariant("german", {
    ...SMALL_PHONE,
    locale: "de-DE",
    settings: { language: "de", textScale: 1.6 },
  }),
  polish: createVariant("polish", {
    ...SMALL_PHONE,
    locale: "pl-PL",
    settings: { language: "pl", textScale: 1.6 },
  }),
  tablet: createVariant("tablet", {
    viewport: { width: 820, height: 1180 },
    safeAreaInsets: { top: 24, bottom: 20 },
  }),
};
