import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/controls/Touchable";
import { StatusChip } from "../../components/feedback/StatusChip";
import { Icon } from "../../components/Icon";
import { IconBadge } from "../../components/IconBadge";
import type { PersonalDocument } from "../../domain/documents/document";
import { maskDocumentNumber } from "../../domain/documents/documentNumber";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectToday } from "../../store/core/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import {
  describeExpiry,
  describeMaskedNumber,
  DOCUMENT_TYPE_ICONS,
  getStatusChip,
} from "./documentAppearance";
import { useOpenDocumentEditor } from "./useOpenDocumentEditor";

/** An entry of the Documents tab. */
export const DocumentCard = memo(function DocumentCard({
  document,
}: {
  document: PersonalDocument;
}): ReactNode {
  const i18n = useI18n();
  const { isStacked } = useTheme();
  const today = useAppSelector(selectToday);
  const openEditor = useOpenDocumentEditor();
  const status = getStatusChip(document, today, i18n);
  const expiry = describeExpiry(document, today, i18n);
  const subtitle = document.number
    ? maskDocumentNumber(document.number)
    : i18n.t(`documents.types.${document.type}`);

  return (
    <Touchable
      role="button"
      aria-label={[document.title, describeMaskedNumber(document, i18n), expiry, status.label]
        .filter(Boolean)
        .join(", ")}
      onPress={() => openEditor(document.id)}
      style={styles.card}
    >
      <View style={styles.heading}>
        {!isStacked && <IconBadge icon={DOCUMENT_TYPE_ICONS[document.type]} size={46} />}
        <View style={styles.titles}>
          <AppText variant="cardTitle">{document.title}</AppText>
          {subtitle !== document.title && (
            <AppText variant="detail" color="textMuted">
              {subtitle}
            </AppText>
          )}
        </View>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </View>
      <View style={styles.footer}>
        <AppText variant="detail" color="textMuted" style={styles.expiry}>
          {expiry}
        </AppText>
        <StatusChip {...status} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: "column",
    alignItems: "stretch",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: 14 },
  titles: { flex: 1 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.sm,
  },
  expiry: { flexShrink: 1 },
});
