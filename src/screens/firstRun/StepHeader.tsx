import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/controls/IconButton";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";

interface StepHeaderProps {
  stepNumber: number;
  stepCount: number;
  onBack?: () => void;
}

export function StepHeader({ stepNumber, stepCount, onBack }: StepHeaderProps): ReactNode {
  const { t } = useI18n();
  const { touchTarget } = useTheme();
  return (
    <View style={styles.header}>
      <View style={[styles.row, { minHeight: touchTarget }]}>
        {onBack && <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />}
        <AppText variant="detail" color="textMuted" maxScale={1.4} style={styles.step}>
          {t("onboarding.step", { current: stepNumber, total: stepCount })}
        </AppText>
      </View>
      <ProgressBar fraction={stepNumber / stepCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, paddingBottom: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", marginLeft: -SPACING.md },
  step: { flex: 1, textAlign: "right" },
});
