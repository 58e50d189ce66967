import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/controls/Touchable";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Icon, type IconName } from "../../components/Icon";
import { IconBadge } from "../../components/IconBadge";
import { LabelAndValue } from "../../components/lists/LabelAndValue";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";

const BADGE_SIZE = 40;
/** The divider inset that aligns with the text of a `ProgressRow`. */
export const PROGRESS_ROW_INSET = SPACING.lg + BADGE_SIZE + SPACING.md;

interface ProgressRowProps {
  icon: IconName;
  label: string;
  value: string;
  /** A line below the bar. */
  description?: string;
  fraction: number;
  tone?: "primary" | "warning";
  onPress: () => void;
}

/** A row with an amount and a bar for its share: a category of a month, or the budget. */
export function ProgressRow({
  icon,
  label,
  value,
  description,
  fraction,
  tone = "primary",
  onPress,
}: ProgressRowProps): ReactNode {
  const { isStacked } = useTheme();
  return (
    <Touchable
      role="button"
      aria-label={[label, value, description].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.row}
    >
      {!isStacked && <IconBadge icon={icon} tone={tone} size={BADGE_SIZE} />}
      <View style={styles.content}>
        <LabelAndValue label={label} value={value} isAmount />
        <ProgressBar fraction={fraction} color={tone} />
        {description !== undefined && (
          <AppText variant="detail" color={tone === "warning" ? "warning" : "textMuted"}>
            {description}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.md },
  content: { flex: 1, gap: 6 },
});
