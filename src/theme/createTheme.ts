import type { Mode, Settings } from "../domain/settings";
import { getColors, type Colors, type ColorScheme } from "./colors";
import { MAX_CONTENT_WIDTH, MAX_TEXT_SCALE } from "./tokens";

const STACKED_LAYOUT_WIDTH = 280;

export type AppearanceSettings = Pick<
  Settings,
  "mode" | "theme" | "colourTheme" | "highContrast" | "textScale"
>;

export interface SystemAppearance {
  isDark: boolean;
  fontScale: number;
  windowWidth: number;
  isReducedMotion: boolean;
}

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
  isDark: boolean;
  isHighContrast: boolean;
  isSimple: boolean;
  /** The app's text scale multiplied by the system's, capped. */
  textScale: number;
  contentWidth: number;
  /** True when text is so large for the screen that side-by-side content must stack. */
  isStacked: boolean;
  /** The minimum width and height of a control. */
  touchTarget: number;
  borderWidth: number;
  /** In milliseconds; 0 under reduced motion. */
  motionDuration: number;
}

export function getMinTextScale(mode: Mode): Settings["textScale"] {
  return mode === "simple" ? 1.3 : 1;
}

/** Simple mode raises the text scale without overwriting the stored one. */
export function getAppTextScale({ mode, textScale }: AppearanceSettings): Settings["textScale"] {
  return textScale > getMinTextScale(mode) ? textScale : getMinTextScale(mode);
}

export function createTheme(settings: AppearanceSettings, system: SystemAppearance): Theme {
  const isSimple = settings.mode === "simple";
  const isDark = settings.theme === "system" ? system.isDark : settings.theme === "dark";
  const isHighContrast = isSimple || settings.highContrast;
  const scheme: ColorScheme = `${isDark ? "dark" : "light"}${isHighContrast ? "HighContrast" : ""}`;
  const textScale = Math.min(getAppTextScale(settings) * system.fontScale, MAX_TEXT_SCALE);
  const contentWidth = Math.min(system.windowWidth, MAX_CONTENT_WIDTH);
  return {
    scheme,
    colors: getColors(scheme, settings.colourTheme),
    isDark,
    isHighContrast,
    isSimple,
    textScale,
    contentWidth,
    isStacked: contentWidth / textScale < STACKED_LAYOUT_WIDTH,
    touchTarget: isSimple ? 64 : 48,
    borderWidth: isHighContrast ? 2 : 1,
    motionDuration: system.isReducedMotion ? 0 : 200,
  };
}
