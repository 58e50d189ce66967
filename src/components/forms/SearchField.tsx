import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../i18n/I18nContext";
import { useTheme } from "../../theme/ThemeContext";
import { RADIUS, SPACING } from "../../theme/tokens";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../Icon";
import { PlainInput } from "./PlainInput";

const MIN_WIDTH_FOR_LABEL = 350;

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps): ReactNode {
  const { colors, borderWidth, touchTarget, contentWidth, textScale, isSimple } = useTheme();
  const { t } = useI18n();
  return (
    <View
      style={[styles.field, { borderWidth, borderColor: colors.outline, backgroundColor: colors.surface }]}
    >
      <Icon name="search-outline" size={20} color="textMuted" />
      <PlainInput
        role="searchbox"
        aria-label={label}
        // A placeholder cannot wrap.
        placeholder={contentWidth / textScale < MIN_WIDTH_FOR_LABEL ? t("common.search") : label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { minHeight: touchTarget }]}
      />
      {value !== "" && !isSimple && (
        <Touchable
          role="button"
          aria-label={t("common.clearSearch")}
          onPress={() => onChangeText("")}
          style={styles.clear}
        >
          <Icon name="close-circle" size={20} color="textMuted" />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.round,
  },
  input: { flex: 1, paddingRight: SPACING.md },
  clear: { justifyContent: "center", borderRadius: RADIUS.round },
});
