import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "../../components/controls/Touchable";
import { Icon } from "../../components/Icon";
import { useI18n } from "../../i18n/I18nContext";
import { COLOUR_THEME_NAMES, getColors } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS } from "../../theme/tokens";

interface ColourSwatchesProps {
  value: number;
  onChange: (colourTheme: number) => void;
}

export function ColourSwatches({ value, onChange }: ColourSwatchesProps): ReactNode {
  const { t } = useI18n();
  const { scheme } = useTheme();
  return (
    <View role="radiogroup" aria-label={t("settings.colour")} style={styles.grid}>
      {COLOUR_THEME_NAMES.map((name, index) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`settings.colours.${name}`)}
          aria-checked={index === value}
          onPress={() => onChange(index)}
          style={styles.target}
        >
          <View style={[styles.swatch, { backgroundColor: getColors(scheme, index).primary }]}>
            {index === value && <Icon name="checkmark" color="onPrimary" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  target: { width: "20%", justifyContent: "center", paddingVertical: 5, borderRadius: RADIUS.field },
  swatch: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
});
