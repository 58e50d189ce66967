import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";

export interface StatusChipProps {
  tone: Tone;
  icon: IconName;
  label: string;
}

export function StatusChip({ tone, icon, label }: StatusChipProps): ReactNode {
  const { colors, isHighContrast } = useTheme();
  return (
    <View
      style={[
        styles.chip,
        { backgroundColor: colors[`${tone}Container`] },
        isHighContrast && { borderWidth: 1, borderColor: colors[tone] },
      ]}
    >
      <Icon name={icon} size={14} color={tone} />
      <AppText variant="label" color={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.button,
  },
  label: { flexShrink: 1 },
});
