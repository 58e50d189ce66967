import type { ReactNode, Ref } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps } from "react-native";

import { getTextStyle } from "../../theme/textStyles";
import { useTheme } from "../../theme/ThemeContext";
import type { TextVariant } from "../../theme/tokens";

export interface PlainInputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** A text input in the theme's font and colours, with no frame. */
export function PlainInput({ variant = "body", style, ...inputProps }: PlainInputProps): ReactNode {
  const theme = useTheme();
  const { primary } = theme.colors;
  const { lineHeight, ...font } = getTextStyle(theme, variant);
  return (
    <TextInput
      allowFontScaling={false}
      placeholderTextColor={theme.colors.textMuted}
      cursorColor={primary}
      selectionHandleColor={primary}
      // iOS also draws the caret in this colour, and lightens the highlight itself.
      selectionColor={Platform.select({ ios: primary, android: `${primary}4D` })}
      keyboardAppearance={theme.isDark ? "dark" : "light"}
      {...inputProps}
      // A line height pushes the text of a single-line input off its centre on iOS.
      style={[
        styles.input,
        font,
        { color: theme.colors.text },
        inputProps.multiline && { lineHeight },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
});
