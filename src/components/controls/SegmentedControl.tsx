import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, isHighContrast, borderWidth, isStacked } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.track,
        isStacked && styles.stackedTrack,
        { backgroundColor: colors.surfaceMuted },
        isHighContrast && { borderWidth, borderColor: colors.outline },
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.primary }]}
          >
            <AppText variant="detailStrong" color={isSelected ? "onPrimary" : "text"}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", flexWrap: "wrap", padding: 3, borderRadius: RADIUS.field },
  stackedTrack: { flexDirection: "column", flexWrap: "nowrap" },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field - 3,
  },
});
