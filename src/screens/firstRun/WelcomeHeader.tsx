import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Logo } from "../../components/Logo";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";

export function WelcomeHeader(): ReactNode {
  const { t } = useI18n();
  const { colors, isStacked } = useTheme();
  return (
    <View style={[styles.header, !isStacked && styles.spacious]}>
      {isStacked ? (
        <Logo size={56} />
      ) : (
        <View style={[styles.logoDisc, { backgroundColor: colors.primaryContainer }]}>
          <Logo size={88} />
        </View>
      )}
      <AppText role="heading" variant="title" style={styles.text}>
        {t("onboarding.language.title")}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {t("onboarding.language.message")}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", gap: SPACING.sm, paddingVertical: SPACING.sm },
  spacious: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xxl, paddingBottom: SPACING.lg },
  logoDisc: { marginBottom: SPACING.sm, padding: SPACING.xl, borderRadius: RADIUS.round },
  text: { maxWidth: "100%", textAlign: "center" },
});
