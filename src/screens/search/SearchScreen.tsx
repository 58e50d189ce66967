import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SearchField } from "../../components/forms/SearchField";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useI18n } from "../../i18n/I18nContext";
import { SPACING } from "../../theme/tokens";
import { StackScreen } from "../shared/StackScreen";
import { SearchResults } from "./SearchResults";

export function SearchScreen(): ReactNode {
  const { t } = useI18n();
  const [typedQuery, setTypedQuery] = useState("");
  const query = useDebouncedValue(typedQuery.trim());

  return (
    <StackScreen
      isList
      headerContent={
        <View style={styles.field}>
          <SearchField label={t("search.label")} value={typedQuery} onChangeText={setTypedQuery} autoFocus />
        </View>
      }
    >
      <SearchResults query={query} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, paddingRight: SPACING.md, paddingVertical: SPACING.xs },
});
