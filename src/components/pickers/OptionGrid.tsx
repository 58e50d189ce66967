import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../theme/ThemeContext";
import { RADIUS } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Touchable } from "../controls/Touchable";

export interface GridOption {
  label: string;
  accessibleName?: string;
  isSelected: boolean;
  /** Outlines today, this month or this year. */
  isCurrent?: boolean;
  onPress: () => void;
}

interface OptionGridProps {
  label: string;
  columnCount: number;
  /** The number of empty cells before the first option. */
  startOffset?: number;
  options: readonly GridOption[];
}

export function OptionGrid({ label, columnCount, startOffset = 0, options }: OptionGridProps): ReactNode {
  const { colors, borderWidth } = useTheme();
  // Rounding down keeps the last column from wrapping.
  const cellPercentage = Math.floor(10_000 / columnCount) / 100;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      <View style={{ width: `${cellPercentage * startOffset}%` }} />
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-label={option.accessibleName ?? option.label}
          aria-checked={option.isSelected}
          onPress={option.onPress}
          style={[
            styles.cell,
            { width: `${cellPercentage}%` },
            option.isCurrent && { borderWidth, borderColor: colors.primary },
            option.isSelected && { backgroundColor: colors.primary },
          ]}
        >
          <AppText
            variant={option.isSelected || option.isCurrent ? "bodyStrong" : "body"}
            color={option.isSelected ? "onPrimary" : "text"}
            maxScale={1.5}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  // The column count fixes the width: seven columns leave 44 dp each on the narrowest phone.
  cell: { minWidth: 0, justifyContent: "center", borderRadius: RADIUS.field },
});
