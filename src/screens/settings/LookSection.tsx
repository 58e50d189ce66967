import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { SegmentedControl } from "../../components/controls/SegmentedControl";
import { Hint } from "../../components/feedback/Hint";
import { RowCard } from "../../components/layout/Card";
import { Section } from "../../components/layout/SectionLabel";
import { SwitchRow } from "../../components/lists/Row";
import { THEMES } from "../../domain/settings";
import { useSettings } from "../../hooks/useSettings";
import { useI18n } from "../../i18n/I18nContext";
import { getAppTextScale, getMinTextScale } from "../../theme/createTheme";
import { SPACING } from "../../theme/tokens";
import { ColourSwatches } from "./ColourSwatches";

const TEXT_SIZES = [
  { value: 1, name: "normal" },
  { value: 1.3, name: "large" },
  { value: 1.6, name: "extraLarge" },
] as const;

export function LookSection(): ReactNode {
  const { t } = useI18n();
  const [settings, changeSettings] = useSettings();
  const isSimple = settings.mode === "simple";
  const textSizes = TEXT_SIZES.filter(({ value }) => value >= getMinTextScale(settings.mode));

  return (
    <Section title={t("settings.sections.look")}>
      <RowCard>
        <View style={styles.controls}>
          <SegmentedControl
            label={t("settings.theme")}
            options={THEMES.map((theme) => ({ value: theme, label: t(`settings.themes.${theme}`) }))}
            value={settings.theme}
            onChange={(theme) => changeSettings({ theme })}
          />
          <ColourSwatches
            value={settings.colourTheme}
            onChange={(colourTheme) => changeSettings({ colourTheme })}
          />
          <AppText variant="bodyStrong">{t("settings.textSize")}</AppText>
          <SegmentedControl
            label={t("settings.textSize")}
            options={textSizes.map(({ value, name }) => ({ value, label: t(`settings.textSizes.${name}`) }))}
            value={getAppTextScale(settings)}
            onChange={(textScale) => changeSettings({ textScale })}
          />
        </View>
        {!isSimple && (
          <SwitchRow
            icon="contrast-outline"
            label={t("settings.highContrast")}
            isOn={settings.highContrast}
            onChange={(highContrast) => changeSettings({ highContrast })}
          />
        )}
      </RowCard>
      {isSimple && <Hint icon="contrast-outline" text={t("settings.simpleLook")} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, padding: SPACING.lg },
});
