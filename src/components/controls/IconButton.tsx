import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import type { UserAction } from "./Button";
import { Touchable } from "./Touchable";

export interface IconAction extends UserAction {
  icon: IconName;
}

interface IconButtonProps extends IconAction {
  /** Needed where `label` alone is ambiguous, as in a list. It must contain `label`. */
  accessibleName?: string;
  color?: ColorName;
  size?: number;
  /** Puts the icon after the label in Simple mode. */
  isIconTrailing?: boolean;
}

/** Simple mode has no unlabelled icon, so there `label` is shown too. */
export function IconButton({
  icon,
  label,
  onPress,
  accessibleName = label,
  color,
  size = 24,
  isIconTrailing = false,
}: IconButtonProps): ReactNode {
  const { isSimple } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label={accessibleName}
      onPress={onPress}
      style={[styles.button, isSimple && styles.labelled, isIconTrailing && styles.reversed]}
    >
      <Icon name={icon} size={isSimple ? 20 : size} color={color} />
      {isSimple && (
        <AppText variant="bodyStrong" color={color} maxScale={1.4} style={styles.label}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: "center", borderRadius: RADIUS.round },
  labelled: { gap: SPACING.xs, paddingHorizontal: SPACING.md, borderRadius: RADIUS.button },
  reversed: { flexDirection: "row-reverse" },
  label: { flexShrink: 1 },
});
