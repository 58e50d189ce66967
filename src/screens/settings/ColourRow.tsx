import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Touchable } from "../../components/controls/Touchable";
import { Icon } from "../../components/Icon";
import { useSettings } from "../../hooks/useSettings";
import { useI18n } from "../../i18n/I18nContext";
import { COLOUR_THEME_NAMES, getColors } from "../../theme/colors";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { ControlRow } from "./ControlRow";

const SWATCH_SIZE = 44;

export function ColourRow(): ReactNode {
  const { t } = useI18n();
  const { scheme } = useTheme();
  const [{ colourTheme }, changeSettings] = useSettings();
  const labels = COLOUR_THEME_NAMES.map((name) => t(`settings.colours.${name}`));
  return (
    <ControlRow icon="color-palette-outline" label={t("settings.colour")} value={labels[colourTheme]}>
      <View role="radiogroup" aria-label={t("settings.colour")} style={styles.grid}>
        {labels.map((label, index) => {
          const { primary, primaryContainer } = getColors(scheme, index);
          const isSelected = index === colourTheme;
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => changeSettings({ colourTheme: index })}
              style={styles.target}
            >
              <View style={[styles.swatch, { backgroundColor: isSelected ? primary : primaryContainer }]}>
                {isSelected ? (
                  <Icon name="checkmark" color="onPrimary" />
                ) : (
                  <View style={[styles.dot, { backgroundColor: primary }]} />
                )}
              </View>
            </Touchable>
          );
        })}
      </View>
    </ControlRow>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginHorizontal: -SPACING.sm,
    marginVertical: -SPACING.xs,
  },
  target: {
    width: "20%",
    // Five targets of Simple mode's minimum width do not fit a row on a narrow phone.
    minWidth: SWATCH_SIZE,
    justifyContent: "center",
    paddingVertical: 5,
    borderRadius: RADIUS.field,
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
  },
  dot: { width: 26, height: 26, borderRadius: RADIUS.round },
});
