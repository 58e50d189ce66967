import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "../../components/AppText";
import { Touchable } from "../../components/controls/Touchable";
import { StatusChip } from "../../components/feedback/StatusChip";
import { IconBadge } from "../../components/IconBadge";
import type { PersonalDocument } from "../../domain/documents/document";
import { maskDocumentNumber } from "../../domain/documents/documentNumber";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectToday } from "../../store/core/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import {
  describeExpiryBriefly,
  describeMaskedNumber,
  DOCUMENT_TYPE_ICONS,
  getStatusChip,
} from "./documentAppearance";
import { useOpenDocumentEditor } from "./useOpenDocumentEditor";

interface DocumentRowProps {
  document: PersonalDocument;
  /** The second line. A document with no number always shows its expiry. */
  detail?: "number" | "expiry";
}

/** A compact row that opens the document. The caller checks `selectAreDocumentsLocked`. */
export const DocumentRow = memo(function DocumentRow({
  document,
  detail = "number",
}: DocumentRowProps): ReactNode {
  const i18n = useI18n();
  const { isStacked } = useTheme();
  const today = useAppSelector(selectToday);
  const openEditor = useOpenDocumentEditor();
  const status = getStatusChip(document, today, i18n);
  const expiry = describeExpiryBriefly(document, today, i18n);
  const number = detail === "number" ? document.number : undefined;
  const spokenDetail = number ? describeMaskedNumber(document, i18n) : expiry;

  return (
    <Touchable
      role="button"
      aria-label={[document.title, spokenDetail, status.label].filter(Boolean).join(", ")}
      onPress={() => openEditor(document.id)}
      style={styles.row}
    >
      {!isStacked && <IconBadge icon={DOCUMENT_TYPE_ICONS[document.type]} />}
      <View style={styles.textsAndStatus}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{document.title}</AppText>
          <AppText variant="detail" color="textMuted">
            {number ? maskDocumentNumber(number) : expiry}
          </AppText>
        </View>
        <View style={styles.status}>
          <StatusChip {...status} />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 14, paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  textsAndStatus: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  texts: { flexShrink: 1 },
  status: { flexShrink: 1 },
});
