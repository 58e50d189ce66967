import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useI18n } from "../../i18n/I18nContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { AppText } from "../AppText";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../Icon";

interface MoreOptionsProps {
  /** Set it when one of the options is already in use. */
  isInitiallyExpanded: boolean;
  /** Expands it, so that the message of an invalid field is never hidden. */
  hasError?: boolean;
  children: ReactNode;
}

/** Keeps the rare fields of an editor out of sight until the user asks for them. */
export function MoreOptions({
  isInitiallyExpanded,
  hasError = false,
  children,
}: MoreOptionsProps): ReactNode {
  const { t } = useI18n();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (hasError && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <>
      <Touchable
        role="button"
        aria-label={t("common.moreOptions")}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <AppText variant="bodyStrong" color="primary" style={styles.label}>
          {t("common.moreOptions")}
        </AppText>
        <Icon name={isExpanded ? "chevron-up" : "chevron-down"} size={18} color="primary" />
      </Touchable>
      {isExpanded && children}
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    gap: SPACING.xs,
    marginVertical: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  label: { flexShrink: 1 },
});
