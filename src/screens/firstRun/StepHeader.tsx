import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconButton } from "../../components/controls/IconButton";
import { ProgressBar } from "../../components/feedback/ProgressBar";
import { useScreenReaderFocus } from "../../components/overlays/useScreenReaderFocus";
import { useI18n } from "../../i18n/I18nContext";
import { SPACING } from "../../theme/tokens";

interface StepHeaderProps {
  title: string;
  message: string;
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
}

/** Part of the scrolling content, to leave room for a field above the keyboard on a small phone. */
export function StepHeader({ title, message, stepNumber, stepCount, onBack }: StepHeaderProps): ReactNode {
  const { t } = useI18n();
  const titleRef = useScreenReaderFocus(title);
  return (
    <View style={styles.header}>
      <View style={styles.progress}>
        <View style={styles.row}>
          <IconButton icon="chevron-back" label={t("common.back")} onPress={onBack} />
          <AppText variant="detail" color="textMuted" maxScale={1.4} style={styles.step}>
            {t("onboarding.step", { current: stepNumber, total: stepCount })}
          </AppText>
        </View>
        <ProgressBar fraction={stepNumber / stepCount} />
      </View>
      <AppText ref={titleRef} accessible role="heading" variant="title">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  progress: { gap: SPACING.xs, paddingBottom: SPACING.md },
  row: { flexDirection: "row", alignItems: "center", marginLeft: -SPACING.md },
  step: { flex: 1, textAlign: "right" },
});
