import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import type { IconAction } from "../../components/controls/IconButton";
import { Touchable } from "../../components/controls/Touchable";
import { useAnnouncement } from "../../components/feedback/useAnnouncement";
import { Icon } from "../../components/Icon";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";

interface PhotoSourceTilesProps {
  actions: readonly IconAction[];
  getAccessibleName: (label: string) => string;
}

export function PhotoSourceTiles({ actions, getAccessibleName }: PhotoSourceTilesProps): ReactNode {
  const { colors, isSimple, isStacked, isHighContrast, borderWidth } = useTheme();
  const isSideBySide = !isSimple && !isStacked;
  return (
    <View style={[styles.tiles, isSideBySide && styles.row]}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          role="button"
          aria-label={getAccessibleName(label)}
          onPress={onPress}
          style={[
            styles.tile,
            isSideBySide && styles.sideBySideTile,
            { backgroundColor: colors.primaryContainer },
            isHighContrast && { borderWidth, borderColor: colors.primary },
          ]}
        >
          <Icon name={icon} size={26} color="primary" />
          <AppText variant="bodyStrong" color="primary" style={styles.label}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

export function PhotoBusyTile(): ReactNode {
  const { colors } = useTheme();
  const { t } = useI18n();
  useAnnouncement(t("photos.adding"));
  return (
    <View
      accessible
      aria-busy
      style={[styles.tile, styles.busyTile, { backgroundColor: colors.surfaceMuted }]}
    >
      <ActivityIndicator aria-hidden color={colors.primary} />
      <AppText variant="bodyStrong" color="textMuted" style={styles.label}>
        {t("photos.adding")}
      </AppText>
    </View>
  );
}

const TILE_HEIGHT = 92;

const styles = StyleSheet.create({
  tiles: { gap: SPACING.sm },
  row: { flexDirection: "row" },
  tile: { justifyContent: "center", gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.button },
  sideBySideTile: {
    flex: 1,
    flexDirection: "column",
    justifyContent: "flex-start",
    gap: SPACING.xs,
    minHeight: TILE_HEIGHT,
    paddingTop: SPACING.lg + SPACING.xs,
  },
  busyTile: { alignItems: "center", minHeight: TILE_HEIGHT },
  label: { flexShrink: 1, textAlign: "center" },
});
