import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Button } from "../../components/controls/Button";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { Sheet } from "../../components/overlays/Sheet";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";

export interface ProgressHandle {
  setFraction: (fraction: number) => void;
}

interface ProgressSheetProps {
  title: string;
  /** Without it the step cannot be interrupted, and the sheet shows a spinner in place of the bar. */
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
      <View style={styles.status}>
        <AppText color="textMuted">{t("backup.keepOpen")}</AppText>
        {onCancel ? (
          <ProgressBar fraction={percentage / 100} accessibleName={title} />
        ) : (
          <ActivityIndicator size="large" color={colors.primary} aria-label={title} />
        )}
      </View>
      {onCancel && <Button variant="text" label={t("common.cancel")} onPress={onCancel} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.xl, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
});
