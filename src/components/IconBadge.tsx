import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "../theme/colors";
import { useTheme } from "../theme/ThemeContext";
import { RADIUS } from "../theme/tokens";
import { Icon, type IconName } from "./Icon";

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = "primary", size = 40 }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { width: size, height: size, backgroundColor: colors[`${tone}Container`] }]}>
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
});
