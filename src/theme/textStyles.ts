import type { TextStyle } from "react-native";

import type { Theme } from "./createTheme";
import { TYPE_SCALE, type TextVariant } from "./tokens";

// The longest word in a title, such as "Einstellungen", must fit on one line.
const MIN_LINE_WIDTH_EM = 9;

/** The size includes the system's font scale, so the text must set `allowFontScaling={false}`. */
export function getTextStyle(theme: Theme, variant: TextVariant, maxScale = Infinity): TextStyle {
  const { fontFamily, fontSize, lineHeight } = TYPE_SCALE[variant];
  const widthScale = Math.max(1, theme.contentWidth / MIN_LINE_WIDTH_EM / fontSize);
  const scale = Math.min(theme.textScale, maxScale, widthScale);
  return { fontFamily, fontSize: fontSize * scale, lineHeight: Math.round(lineHeight * scale) };
}
