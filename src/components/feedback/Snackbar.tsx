import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated from "react-native-reanimated";

import { getEntranceStyle } from "../../theme/motion";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { ActionRow } from "../controls/ActionRow";
import type { UserAction } from "../controls/Button";
import { InlineButton } from "../controls/InlineButton";

interface SnackbarProps {
  message: string;
  actions: readonly UserAction[];
}

/** Unlike Paper's, its buttons wrap at large text sizes, and its timer is the caller's. */
export function Snackbar({ message, actions }: SnackbarProps): ReactNode {
  const theme = useTheme();
  return (
    <Animated.View
      style={[
        styles.snackbar,
        { backgroundColor: theme.colors.inverseSurface },
        getEntranceStyle(theme, "rise"),
      ]}
    >
      <AppText color="inverseText" style={[styles.message, theme.isStacked && styles.stackedMessage]}>
        {message}
      </AppText>
      <ActionRow>
        {actions.map((action) => (
          <InlineButton key={action.label} {...action} color="inversePrimary" />
        ))}
      </ActionRow>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  message: { flexGrow: 1, flexBasis: "60%", paddingHorizontal: SPACING.md, paddingVertical: SPACING.md },
  stackedMessage: { flexBasis: "100%" },
});
