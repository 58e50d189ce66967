import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Button, type UserAction } from "../controls/Button";
import { Illustration, type IllustrationName } from "./Illustration";

const MIN_SPACIOUS_HEIGHT = 700;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** When it does what the screen's add button does, leave that button out. */
  action?: UserAction;
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps): ReactNode {
  const { isStacked } = useTheme();
  const isWindowShort = useWindowDimensions().height < MIN_SPACIOUS_HEIGHT;
  const isCompact = isStacked || isWindowShort;
  // With large text in a short window, the drawing would push the action out of view.
  const hasIllustration = !(action && isStacked && isWindowShort);
  return (
    <View style={[styles.container, !isCompact && styles.spacious]}>
      {hasIllustration && <Illustration name={illustration} width={isCompact ? 140 : 210} />}
      <AppText role="heading" variant="headline" maxScale={1.3} style={styles.text}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {action && <Button {...action} style={[styles.action, !isCompact && styles.spaciousAction]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.lg },
  spacious: { paddingHorizontal: SPACING.xl, paddingTop: 2 * SPACING.xxl },
  text: { maxWidth: "100%", textAlign: "center" },
  action: { maxWidth: "100%", marginTop: SPACING.sm },
  spaciousAction: { marginTop: SPACING.lg, paddingHorizontal: SPACING.xl },
});
