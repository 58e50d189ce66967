import type { Page } from "@playwright/test";

import type { Language, Mode } from "../../src/domain/settings";
import type { I18n } from "../../src/i18n/createI18n";
import type { OpenOptions, PreviewApp } from "./PreviewApp";

export const EVERYDAY_AND_SIMPLE = ["everyday", "simple"] as const;

export interface SceneContext {
  page: Page;
  app: PreviewApp;
  /** The app's own translations and formatters, in the variant's language. */
  i18n: I18n;
  t: I18n["t"];
  language: Language;
  mode: Mode;
}

/** One screen in one state. Every scene is captured by `npm run screenshots` and checked for accessibility. */
export interface Scene extends OpenOptions {
  /** In kebab case, and unique within its module. */
  name: string;
  /** The first is the mode of most variants, and "simple" adds the Simple variant. The default is `["everyday"]`. */
  modes?: readonly [Mode, ...Mode[]];
  /** Grows the viewport until the whole screen shows without scrolling. */
  isTall?: boolean;
  /** Texts of the user's that the screen shortens with an ellipsis by design. */
  truncatedTexts?: readonly string[];
  /** A row is dragged partly off the screen, so the check for clipped content does not apply. */
  isMidSwipe?: boolean;
  /** Navigates from the app's first screen to the state, and waits for something that only that state shows. */
  open?(context: SceneContext): Promise<unknown>;
}
