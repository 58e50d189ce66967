import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "../../theme/colors";
import { SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";

interface LabelAndValueProps {
  label: string;
  labelColor?: ColorName;
  value?: string;
  /** An amount is as prominent as the label. */
  isAmount?: boolean;
}

/** The first line of a row. `value` follows `label`, and drops below it when both do not fit. */
export function LabelAndValue({ label, labelColor, value, isAmount = false }: LabelAndValueProps): ReactNode {
  return (
    <View style={styles.line}>
      <AppText variant="bodyStrong" color={labelColor} style={styles.text}>
        {label}
      </AppText>
      {value !== undefined && (
        <AppText
          variant={isAmount ? "bodyStrong" : "body"}
          color={isAmount ? "text" : "textMuted"}
          style={styles.text}
        >
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: SPACING.md },
  text: { flexShrink: 1 },
});
