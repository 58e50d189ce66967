import type { ReactNode, Ref } from "react";
import { Text, type TextProps } from "react-native";

import type { ColorName } from "../theme/colors";
import { getTextStyle } from "../theme/textStyles";
import { useTheme } from "../theme/ThemeContext";
import type { TextVariant } from "../theme/tokens";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Caps the text scale where the space is fixed, as in the tab bar or the calendar. */
  maxScale?: number;
  ref?: Ref<Text>;
}

export function AppText({
  variant = "body",
  color = "text",
  maxScale,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const theme = useTheme();
  return (
    <Text
      {...textProps}
      allowFontScaling={false}
      style={[getTextStyle(theme, variant, maxScale), { color: theme.colors[color] }, style]}
    />
  );
}
