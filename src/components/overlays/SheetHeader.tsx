import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { IconButton } from "../controls/IconButton";
import { useScreenReaderFocus } from "./useScreenReaderFocus";

interface SheetHeaderProps {
  title: string;
  /** Adds a close button. In Simple mode it moves above a title that does not fit beside it. */
  onClose?: () => void;
}

export function SheetHeader({ title, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useI18n();
  const { isSimple } = useTheme();
  const titleRef = useScreenReaderFocus(title);
  return (
    <View style={[styles.header, onClose && styles.headerWithButton]}>
      <AppText
        ref={titleRef}
        accessible
        role="heading"
        variant="headline"
        maxScale={1.3}
        style={[isSimple ? styles.wrappingTitle : styles.title, onClose && styles.titleWithButton]}
      >
        {title}
      </AppText>
      {onClose && (
        <View style={styles.closeButton}>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    alignItems: "center",
    // Margins, because Yoga swaps the top and bottom padding of a "wrap-reverse" row.
    marginTop: SPACING.xl,
    marginBottom: SPACING.md,
    paddingLeft: SPACING.lg + SPACING.xs,
    paddingRight: SPACING.lg,
  },
  headerWithButton: {
    marginTop: SPACING.md,
    marginBottom: SPACING.sm,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
  wrappingTitle: { flexShrink: 1 },
  // A title of several lines keeps the margins that the button gives to a single line.
  titleWithButton: { paddingVertical: SPACING.sm },
  // In a "wrap-reverse" row, "flex-end" is the top.
  closeButton: { alignSelf: "flex-end", marginLeft: "auto" },
});
