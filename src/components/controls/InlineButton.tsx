import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { ColorName } from "../../theme/colors";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import type { UserAction } from "./Button";
import { Touchable } from "./Touchable";

interface InlineButtonProps extends UserAction {
  /** Needed where `label` alone is ambiguous, as in a list. It must contain `label`. */
  accessibleName?: string;
  color?: ColorName;
}

/** A compact text button inside a banner, a snackbar or a section label. */
export function InlineButton({
  label,
  onPress,
  accessibleName = label,
  color = "primary",
}: InlineButtonProps): ReactNode {
  return (
    <Touchable role="button" aria-label={accessibleName} onPress={onPress} style={styles.button}>
      <AppText variant="detailStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
  },
  label: { flexShrink: 1 },
});
