import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { CheckMark } from "../../components/controls/CheckMark";
import { Touchable } from "../../components/controls/Touchable";
import { IconBadge } from "../../components/IconBadge";
import type { Mode } from "../../domain/settings";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { getModeOptions } from "../settings/modeOptions";

interface ModeCardsProps {
  value: Mode;
  onChange: (mode: Mode) => void;
}

export function ModeCards({ value, onChange }: ModeCardsProps): ReactNode {
  const { t } = useI18n();
  const { colors, borderWidth, isStacked } = useTheme();
  return (
    <View role="radiogroup" aria-label={t("settings.mode")} style={styles.cards}>
      {getModeOptions(t).map(({ value: mode, label, description, icon }) => {
        const isSelected = mode === value;
        const cardBorderWidth = isSelected ? borderWidth + 1 : borderWidth;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-label={`${label}, ${description}`}
            aria-checked={isSelected}
            onPress={() => onChange(mode)}
            style={[
              styles.card,
              { borderWidth: cardBorderWidth, padding: SPACING.lg + 2 - cardBorderWidth },
              { borderColor: isSelected ? colors.primary : colors.divider, backgroundColor: colors.surface },
            ]}
          >
            {!isStacked && <IconBadge icon={icon} tone={isSelected ? "primary" : "accent"} size={52} />}
            <View style={styles.texts}>
              <AppText variant="cardTitle">{label}</AppText>
              <AppText variant="detail" color="textMuted">
                {description}
              </AppText>
            </View>
            <CheckMark shape="radio" isChecked={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
  card: { gap: 14, borderRadius: RADIUS.card },
  texts: { flex: 1 },
});
