import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Icon, type IconName } from "../Icon";
import type { UserAction } from "./Button";
import { Touchable } from "./Touchable";

interface ChipProps extends UserAction {
  /** "radio" is one of a set and "checkbox" is a toggle; both announce `isSelected`. */
  role?: "button" | "radio" | "checkbox";
  isSelected?: boolean;
  trailingIcon?: IconName;
  accessibleName?: string;
  /** Shares its row equally, with little padding, so that seven short labels fit a phone's width. */
  isCompact?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  onPress,
  role = "button",
  isSelected = false,
  accessibleName = label,
  isCompact = false,
}: ChipProps): ReactNode {
  const { colors, isHighContrast, borderWidth, touchTarget } = useTheme();
  const foreground = isSelected ? "onPrimary" : "text";
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === "button" ? undefined : isSelected}
      onPress={onPress}
      style={[styles.target, isCompact && styles.compactTarget]}
    >
      <View
        style={[
          styles.pill,
          isCompact && styles.compactPill,
          {
            minHeight: touchTarget - SPACING.sm,
            backgroundColor: isSelected ? colors.primary : colors.surfaceMuted,
          },
          isHighContrast && { borderWidth, borderColor: isSelected ? colors.primary : colors.outline },
        ]}
      >
        {icon && <Icon name={icon} size={17} color={foreground} />}
        <AppText variant="detailStrong" color={foreground} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
      </View>
    </Touchable>
  );
}

interface ChipGroupProps {
  /** Makes the chips a radio group of this name. */
  radioGroupLabel?: string;
  children: ReactNode;
}

export function ChipGroup({ radioGroupLabel, children }: ChipGroupProps): ReactNode {
  return (
    <View role={radioGroupLabel ? "radiogroup" : undefined} aria-label={radioGroupLabel} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the touch target taller than the pill, and spaces wrapped rows.
  target: {
    // A column stretches the pill. With `flexGrow` in a row, Yoga would reserve a whole line for each chip.
    flexDirection: "column",
    alignItems: "stretch",
    justifyContent: "center",
    maxWidth: "100%",
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.sheet,
  },
  compactTarget: { flexGrow: 1, marginHorizontal: -3 },
  compactPill: { paddingHorizontal: 6 },
  label: { flexShrink: 1 },
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
});
