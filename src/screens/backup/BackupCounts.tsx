import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { Card } from "../../components/layout/Card";
import { listPhotoPaths, type BackupContents } from "../../domain/backup/backupContents";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";

interface BackupCountsProps {
  contents: BackupContents;
  /** How many of the photos that `contents` refers to are not in the file. */
  omittedPhotoCount?: number;
}

export function BackupCounts({ contents, omittedPhotoCount = 0 }: BackupCountsProps): ReactNode {
  const { t } = useI18n();
  const { isStacked } = useTheme();
  const counts: [icon: IconName, text: string][] = [
    ["checkmark-circle-outline", t("backup.counts.tasks", { count: contents.tasks.length })],
    ["receipt-outline", t("backup.counts.receipts", { count: contents.receipts.length })],
    ["basket-outline", t("backup.counts.lists", { count: contents.lists.length })],
    ["id-card-outline", t("backup.counts.documents", { count: contents.documents.length })],
    ["list-outline", t("backup.counts.items", { count: contents.items.length })],
    [
      "image-outline",
      t("backup.counts.photos", { count: listPhotoPaths(contents).length - omittedPhotoCount }),
    ],
  ];
  return (
    <Card style={styles.card}>
      {counts.map(([icon, text]) => (
        <View key={icon} style={[styles.count, isStacked && styles.stackedCount]}>
          <Icon name={icon} size={20} color="accent" />
          <AppText variant="bodyStrong" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", padding: SPACING.sm },
  count: { width: "50%", flexDirection: "row", alignItems: "center", gap: SPACING.sm, padding: SPACING.sm },
  stackedCount: { width: "100%" },
  text: { flex: 1 },
});
