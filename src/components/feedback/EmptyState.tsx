import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Button, type UserAction } from "../controls/Button";
import { Illustration, type IllustrationName } from "./Illustration";

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** When it does what the screen's add button does, leave that button out. */
  action?: UserAction;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const { isStacked } = useTheme();
  return (
    <View style={[styles.container, !isStacked && styles.spacious]}>
      <Illustration name={illustration} />
      <AppText role="heading" variant="headline" maxScale={1.3} style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.sm },
  spacious: { paddingHorizontal: SPACING.xl, paddingTop: 2 * SPACING.xxl },
  text: { maxWidth: "100%", textAlign: "center" },
  action: { maxWidth: "100%", marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
});
