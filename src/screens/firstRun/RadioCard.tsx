import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { CheckMark } from "../../components/controls/CheckMark";
import { Touchable } from "../../components/controls/Touchable";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";

interface RadioCardProps {
  accessibleName: string;
  /** The language in which VoiceOver pronounces `accessibleName`. */
  accessibilityLanguage?: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

export function RadioCard({
  accessibleName,
  accessibilityLanguage,
  isSelected,
  onPress,
  children,
}: RadioCardProps): ReactNode {
  const { colors, borderWidth } = useTheme();
  const cardBorderWidth = isSelected ? borderWidth + 1 : borderWidth;
  return (
    <Touchable
      role="radio"
      aria-label={accessibleName}
      accessibilityLanguage={accessibilityLanguage}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        // The padding compensates for the border, so that selection moves nothing.
        { borderWidth: cardBorderWidth, padding: SPACING.lg - cardBorderWidth },
        { borderColor: isSelected ? colors.primary : colors.divider, backgroundColor: colors.surface },
      ]}
    >
      {children}
      <CheckMark shape="radio" isChecked={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: "space-between", gap: SPACING.md, borderRadius: RADIUS.card },
});
