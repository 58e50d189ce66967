import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Card } from "../../components/layout/Card";
import { Section } from "../../components/layout/SectionLabel";
import { Logo } from "../../components/Logo";
import { useI18n } from "../../i18n/I18nContext";
import { useServices } from "../../services/ServicesContext";
import { SPACING } from "../../theme/tokens";

export function AboutSection(): ReactNode {
  const { t } = useI18n();
  const { appVersion } = useServices();
  return (
    <Section title={t("settings.sections.about")}>
      <Card style={styles.card}>
        <View style={styles.identity}>
          <Logo size={56} />
          <View style={styles.names}>
            <AppText variant="cardTitle">Nidelo</AppText>
            <AppText variant="detail" color="textMuted">
              {t("settings.version", { version: appVersion })}
            </AppText>
          </View>
        </View>
        <AppText variant="detail" color="textMuted">
          {t("settings.privacy")}
        </AppText>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  identity: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  names: { flex: 1 },
});
