import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "../../components/AppText";
import { useAnnouncement } from "../../components/feedback/useAnnouncement";
import { Logo } from "../../components/Logo";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";

/** In a shorter window, the large logo would push the languages out of view. */
const MIN_SPACIOUS_HEIGHT = 760;

export function WelcomeHeader(): ReactNode {
  const { t } = useI18n();
  const { colors, isStacked } = useTheme();
  const { height } = useWindowDimensions();
  const isCompact = isStacked || height < MIN_SPACIOUS_HEIGHT;
  const title = t("onboarding.language.title");
  useAnnouncement(title);
  return (
    <View style={[styles.header, !isCompact && styles.spacious]}>
      {isCompact ? (
        <Logo size={56} />
      ) : (
        <View style={[styles.logoDisc, { backgroundColor: colors.primaryContainer }]}>
          <Logo size={88} />
        </View>
      )}
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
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
