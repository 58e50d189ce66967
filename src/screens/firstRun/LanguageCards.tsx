import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import type { Language } from "../../domain/settings";
import { useI18n } from "../../i18n/I18nContext";
import { LANGUAGE_OPTIONS } from "../../i18n/languageNames";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { RadioCard } from "./RadioCard";

/** At the normal text size, this fits "Nederlands" in half of the screen. */
const MIN_TWO_COLUMN_WIDTH = 360;

interface LanguageCardsProps {
  value: Language;
  onChange: (language: Language) => void;
}

/** Two columns where they fit, so that every language shows without scrolling. */
export function LanguageCards({ value, onChange }: LanguageCardsProps): ReactNode {
  const { t } = useI18n();
  const { contentWidth, textScale } = useTheme();
  const width = contentWidth / textScale >= MIN_TWO_COLUMN_WIDTH ? "50%" : "100%";
  return (
    <View role="radiogroup" aria-label={t("settings.language")} style={styles.grid}>
      {LANGUAGE_OPTIONS.map(({ value: language, label }) => (
        <View key={language} style={[styles.cell, { width }]}>
          <RadioCard
            accessibleName={label}
            accessibilityLanguage={language}
            isSelected={language === value}
            onPress={() => onChange(language)}
          >
            <AppText variant="bodyStrong">{label}</AppText>
          </RadioCard>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
  cell: { padding: SPACING.xs },
});
