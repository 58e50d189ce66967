import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";

import { useTheme } from "../../theme/ThemeContext";
import { RADIUS } from "../../theme/tokens";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: "primary" | "warning";
  /** Omit it when the text beside the bar already gives the value. */
  accessibleName?: string;
}

export function ProgressBar({ fraction, color = "primary", accessibleName }: ProgressBarProps): ReactNode {
  const { colors, isHighContrast, borderWidth, motionDuration } = useTheme();
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      {...(accessibleName === undefined
        ? { "aria-hidden": true }
        : {
            accessible: true,
            role: "progressbar",
            "aria-label": accessibleName,
            "aria-valuemin": 0,
            "aria-valuemax": 100,
            "aria-valuenow": percentage,
          })}
      style={[
        styles.track,
        { backgroundColor: isHighContrast ? colors.surfaceMuted : colors.divider },
        isHighContrast && { height: 12, borderWidth, borderColor: colors.outline },
      ]}
    >
      <Animated.View
        style={[
          styles.fill,
          {
            width: `${percentage}%`,
            backgroundColor: colors[color],
            transitionProperty: "width",
            transitionDuration: motionDuration,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Android draws no children in a clipping view whose border width was removed, so it falls back to 0.
  track: { height: 7, borderWidth: 0, borderRadius: RADIUS.round, overflow: "hidden" },
  fill: { height: "100%", borderRadius: RADIUS.round },
});
