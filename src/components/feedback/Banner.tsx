import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { ActionRow } from "../controls/ActionRow";
import type { UserAction } from "../controls/Button";
import { InlineButton } from "../controls/InlineButton";
import { Icon, type IconName } from "../Icon";

interface BannerProps {
  tone: Tone;
  icon: IconName;
  message: string;
  actions?: readonly UserAction[];
}

export function Banner({ tone, icon, message, actions = [] }: BannerProps): ReactNode {
  const { colors, isHighContrast, borderWidth, isStacked } = useTheme();
  return (
    <View
      style={[
        styles.banner,
        { backgroundColor: colors[`${tone}Container`] },
        isHighContrast && { borderWidth, borderColor: colors[tone] },
      ]}
    >
      <View style={[styles.message, isStacked && styles.fullWidth]}>
        {!isStacked && <Icon name={icon} color={tone} />}
        <AppText variant="detail" style={styles.text}>
          {message}
        </AppText>
      </View>
      <ActionRow>
        {actions.map((action) => (
          <InlineButton key={action.label} {...action} color={tone} />
        ))}
      </ActionRow>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  message: {
    flexGrow: 1,
    flexBasis: "66%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  fullWidth: { flexBasis: "100%" },
  text: { flex: 1 },
});
