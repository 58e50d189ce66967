import type { ReactNode } from "react";
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { SPACING } from "../../theme/tokens";

interface ChipRowProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One line of chips, which scrolls past the screen margin to the edges. `ChipGroup` wraps instead. */
export function ChipRow({ style, children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.scrollView, style]}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
