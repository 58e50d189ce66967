import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Icon, type IconName } from "../../components/Icon";
import { Card } from "../../components/layout/Card";
import { listPhotoPaths, type BackupContents } from "../../domain/backup/backupContents";
import { useI18n } from "../../i18n/I18nContext";
import { SPACING } from "../../theme/tokens";

interface BackupCountsProps {
  contents: BackupContents;
  /** How many of the photos that `contents` refers to are not in the file. */
  omittedPhotoCount?: number;
}

export function BackupCounts({ contents, omittedPhotoCount = 0 }: BackupCountsProps): ReactNode {
  const { t } = useI18n();
  const photoCount = listPhotoPaths(contents).length - omittedPhotoCount;
  return (
    <Card style={styles.card}>
      <View style={styles.column}>
        <CountLine
          icon="checkmark-circle-outline"
          text={t("backup.counts.tasks", { count: contents.tasks.length })}
        />
        <CountLine icon="basket-outline" text={t("backup.counts.lists", { count: contents.lists.length })} />
        <CountLine icon="list-outline" text={t("backup.counts.items", { count: contents.items.length })} />
      </View>
      <View style={styles.column}>
        <CountLine
          icon="receipt-outline"
          text={t("backup.counts.receipts", { count: contents.receipts.length })}
        />
        <CountLine
          icon="id-card-outline"
          text={t("backup.counts.documents", { count: contents.documents.length })}
        />
        <CountLine icon="image-outline" text={t("backup.counts.photos", { count: photoCount })} />
      </View>
    </Card>
  );
}

function CountLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={styles.count}>
      <Icon name={icon} size={20} color="accent" />
      <AppText variant="bodyStrong" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The second column drops below the first when both do not fit.
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  column: { flexGrow: 1, maxWidth: "100%" },
  count: { flexDirection: "row", alignItems: "center", gap: SPACING.sm, paddingVertical: 6 },
  text: { flexShrink: 1 },
});
