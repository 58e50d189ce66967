import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { FieldError } from "../feedback/Hint";
import { PlainInput, type PlainInputProps } from "./PlainInput";

export interface TextFieldProps extends PlainInputProps {
  label: string;
  error?: string;
  /** A control inside the frame, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors, borderWidth, touchTarget } = useTheme();
  const { t } = useI18n();
  const [isFocused, setIsFocused] = useState(false);
  const [labelHeight, setLabelHeight] = useState(20);
  const highlightColor = error === undefined ? colors.primary : colors.error;
  const isHighlighted = isFocused || error !== undefined;
  const frameWidth = isHighlighted ? borderWidth + 1 : borderWidth;

  return (
    <View style={styles.field}>
      <View
        style={[
          styles.frame,
          // The padding takes up what the border gives, so that focus moves nothing.
          { borderWidth: frameWidth, padding: 3 - frameWidth },
          { borderColor: isHighlighted ? highlightColor : colors.outline, backgroundColor: colors.surface },
        ]}
      >
        <View style={styles.labelAndInput}>
          <AppText
            aria-hidden
            variant="detail"
            color="textMuted"
            onLayout={(event) => setLabelHeight(event.nativeEvent.layout.height)}
            style={styles.label}
          >
            {label}
          </AppText>
          <PlainInput
            aria-label={label}
            accessibilityHint={error}
            // An iOS number pad has no return key. The button that replaces it is otherwise absent, or in English.
            inputAccessoryViewButtonLabel={t("common.ok")}
            {...inputProps}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            // The input extends under its label, so that a tap anywhere in the frame focuses it.
            style={[
              styles.input,
              { paddingTop: labelHeight + SPACING.sm, minHeight: touchTarget + SPACING.sm },
              inputProps.multiline && styles.multiline,
            ]}
          />
        </View>
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.field },
  labelAndInput: { flex: 1 },
  label: { position: "absolute", top: 6, left: 13, right: 13, pointerEvents: "none" },
  input: { paddingHorizontal: 13, paddingBottom: SPACING.sm },
  multiline: { textAlignVertical: "top" },
  trailing: { paddingRight: SPACING.sm },
});
