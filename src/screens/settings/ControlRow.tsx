import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { StaticRow } from "../../components/lists/Row";
import { SPACING } from "../../theme/tokens";

/** A row of a card, with its control below the label. */
export function ControlRow({
  children,
  ...text
}: ComponentProps<typeof StaticRow> & { children: ReactNode }): ReactNode {
  return (
    <View>
      <StaticRow {...text} />
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
