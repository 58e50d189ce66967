import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { IconBadge } from "../../components/IconBadge";
import type { Mode } from "../../domain/settings";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { getModeOptions } from "../settings/modeOptions";
import { RadioCard } from "./RadioCard";

interface ModeCardsProps {
  value: Mode;
  onChange: (mode: Mode) => void;
}

export function ModeCards({ value, onChange }: ModeCardsProps): ReactNode {
  const { t } = useI18n();
  const { isStacked } = useTheme();
  return (
    <View role="radiogroup" aria-label={t("settings.mode")} style={styles.cards}>
      {getModeOptions(t).map(({ value: mode, label, description, icon }) => (
        <RadioCard
          key={mode}
          accessibleName={`${label}, ${description}`}
          isSelected={mode === value}
          onPress={() => onChange(mode)}
        >
          {!isStacked && <IconBadge icon={icon} tone={mode === value ? "primary" : "accent"} size={52} />}
          <View style={styles.texts}>
            <AppText variant="cardTitle">{label}</AppText>
            <AppText variant="detail" color="textMuted">
              {description}
            </AppText>
          </View>
        </RadioCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  texts: { flex: 1, paddingVertical: 2 },
});
