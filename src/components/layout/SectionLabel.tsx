import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../theme/colors";
import { SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";

export interface SectionLabelProps {
  title: string;
  color?: ColorName;
  /** A count or a total. */
  detail?: string;
  /** An `InlineButton` in place of `detail`. */
  trailing?: ReactNode;
}

export function SectionLabel({ title, color = "accent", detail, trailing }: SectionLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="label" color={color} style={styles.title}>
        {title}
      </AppText>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {!trailing && detail !== undefined && (
        <AppText variant="detailStrong" color="textMuted" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

/** A labelled part of a form or of Settings. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  title: { flexShrink: 1, textTransform: "uppercase", letterSpacing: 0.8 },
  detail: { flexShrink: 1 },
  // Offsets the button's padding, so that its label lines up with the title and with other sections' counts.
  trailing: { flexShrink: 1, marginHorizontal: -SPACING.md },
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
