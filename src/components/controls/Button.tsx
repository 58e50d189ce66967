import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import type { ColorName } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { background: "primary", foreground: "onPrimary" },
  tonal: { background: "primaryContainer", foreground: "primary" },
  destructive: { background: "errorContainer", foreground: "error" },
  text: { background: undefined, foreground: "primary" },
} as const satisfies Record<string, { background?: ColorName; foreground: ColorName }>;

const MIN_PRIMARY_HEIGHT = 54;
// At large text a longer label wraps, which would leave its icon alone at the edge.
const MAX_STACKED_LABEL_LENGTH = 17;

/** Something that the user can do. Buttons, headers and menus all take it. */
export interface UserAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

interface ButtonProps extends UserAction {
  variant?: keyof typeof VARIANTS;
  /** Needed where `label` alone is ambiguous, as in a list. It must contain `label`. */
  accessibleName?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = "primary",
  accessibleName = label,
  style,
}: ButtonProps): ReactNode {
  const { colors, isHighContrast, borderWidth, touchTarget, isStacked } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  const hasRoomForIcon = !isStacked || label.length <= MAX_STACKED_LABEL_LENGTH;
  return (
    <Touchable
      role="button"
      aria-label={accessibleName}
      onPress={onPress}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === "primary" && { minHeight: Math.max(touchTarget, MIN_PRIMARY_HEIGHT) },
        isHighContrast &&
          background &&
          variant !== "primary" && { borderWidth, borderColor: colors[foreground] },
        style,
      ]}
    >
      {icon && hasRoomForIcon && <Icon name={icon} size={20} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1, textAlign: "center" },
});
