import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/controls/Button";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Card } from "../../components/layout/Card";
import { Sheet } from "../../components/overlays/Sheet";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";

export interface ProgressHandle {
  setFraction: (fraction: number) => void;
}

interface ProgressSheetProps {
  title: string;
  /** Without it the step cannot be interrupted, and the sheet has no progress bar. */
  onCancel?: () => void;
  ref?: Ref<ProgressHandle>;
}

export function ProgressSheet({ title, onCancel, ref }: ProgressSheetProps): ReactNode {
  const { t } = useI18n();
  const { colors } = useTheme();
  const [percentage, setPercentage] = useState(0);
  // Whole percentages bound the renders at 100, however many photos there are.
  useImperativeHandle(
    ref,
    () => ({ setFraction: (fraction) => setPercentage(Math.floor(fraction * 100)) }),
    [],
  );

  return (
    // Only the button cancels: a stray tap beside the sheet must not throw minutes of work away.
    <Sheet title={title} hasCloseButton={false} onRequestClose={() => undefined}>
      <Card style={styles.card}>
        <View style={styles.status}>
          <ActivityIndicator aria-hidden color={colors.primary} />
          <AppText style={styles.message}>{t("backup.keepOpen")}</AppText>
        </View>
        {onCancel && <ProgressBar fraction={percentage / 100} accessibleName={title} />}
      </Card>
      {onCancel && <Button variant="text" label={t("common.cancel")} onPress={onCancel} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  status: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  message: { flex: 1 },
});
