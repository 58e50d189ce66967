import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { getEntranceStyle } from "../../theme/motion";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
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
      <AppText color="inverseText" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {actions.map((action) => (
          <InlineButton key={action.label} {...action} color="inversePrimary" />
        ))}
      </View>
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
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    justifyContent: "flex-end",
    marginLeft: "auto",
  },
});
