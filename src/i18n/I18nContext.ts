import { createContext, use } from "react";

import type { I18n } from "./createI18n";

export const I18nContext = createContext<I18n | undefined>(undefined);

export function useI18n(): I18n {
  const i18n = use(I18nContext);
  if (!i18n) {
    throw new Error("useI18n was called outside an I18nContext provider");
  }
  return i18n;
}
