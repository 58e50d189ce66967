import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/controls/Touchable";
import { StatusChip, type StatusChipProps } from "../../components/feedback/StatusChip";
import { IconBadge } from "../../components/IconBadge";
import { Thumbnail } from "../../components/photos/Thumbnail";
import { countDaysBetween, getYear, type LocalDate } from "../../domain/dates";
import { WARRANTY_REMINDER_DAYS, type Receipt } from "../../domain/receipts/receipt";
import type { I18n } from "../../i18n/createI18n";
import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { RECEIPT_CATEGORY_ICONS } from "./categoryIcons";

const THUMBNAIL_WIDTH = 44;
/** The `dividerInset` that aligns with the text of a `ReceiptRow`. */
export const RECEIPT_ROW_INSET = SPACING.lg + THUMBNAIL_WIDTH + SPACING.md;

interface ReceiptRowProps {
  receipt: Receipt;
  today: LocalDate;
  onPress: (receiptId: string) => void;
}

export const ReceiptRow = memo(function ReceiptRow({ receipt, today, onPress }: ReceiptRowProps): ReactNode {
  const i18n = useI18n();
  const { isStacked } = useTheme();
  const { id, shop, date, category, photoPath, warrantyUntil } = receipt;
  const amount = i18n.formatMoney(receipt);
  const details = [
    i18n.formatDate(date, getYear(date) === getYear(today) ? "shortDayMonth" : "shortDayMonthYear"),
    i18n.t(`receipts.categories.${category}`),
  ];
  const warrantyStatus = warrantyUntil ? describeWarranty(warrantyUntil, today, i18n) : undefined;
  const thumbnail = photoPath ? (
    <Thumbnail path={photoPath} />
  ) : (
    <IconBadge icon={RECEIPT_CATEGORY_ICONS[category]} tone="accent" size={THUMBNAIL_WIDTH} />
  );

  return (
    <Touchable
      role="button"
      aria-label={[shop, amount, ...details, warrantyStatus?.label].filter(Boolean).join(", ")}
      onPress={() => onPress(id)}
      style={styles.row}
    >
      {!isStacked && thumbnail}
      <View style={styles.content}>
        <View style={!isStacked && styles.textsBesideAmount}>
          <View style={!isStacked && styles.texts}>
            <AppText variant="bodyStrong">{shop}</AppText>
            <AppText variant="detail" color="textMuted">
              {details.join(" · ")}
            </AppText>
          </View>
          <AppText variant="bodyStrong">{amount}</AppText>
        </View>
        {warrantyStatus && <StatusChip {...warrantyStatus} />}
      </View>
    </Touchable>
  );
});

function describeWarranty(until: LocalDate, today: LocalDate, { t, formatDate }: I18n): StatusChipProps {
  const remainingDayCount = countDaysBetween(today, until);
  if (remainingDayCount < 0) {
    return { tone: "accent", icon: "shield-outline", label: t("receipts.warranty.ended") };
  }
  const isEndingSoon = remainingDayCount <= WARRANTY_REMINDER_DAYS;
  const date = formatDate(until, isEndingSoon ? "shortDayMonth" : "shortMonthYear");
  const label = t("receipts.warranty.until", { date });
  return isEndingSoon
    ? { tone: "warning", icon: "hourglass-outline", label }
    : { tone: "success", icon: "shield-checkmark-outline", label };
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  content: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.xs },
  textsBesideAmount: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  texts: { flex: 1 },
});
