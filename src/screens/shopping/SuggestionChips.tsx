import { useMemo, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "../../components/controls/Chip";
import { suggestNames } from "../../domain/shopping/itemHistory";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectListItems, selectSuggestionCandidates } from "../../store/shopping/selectors";
import { SPACING } from "../../theme/tokens";

interface SuggestionChipsProps {
  listId: string;
  /** The name typed so far. */
  query: string;
  onSelect: (name: string) => void;
}

/** The user's own earlier items, most often used first. */
export function SuggestionChips({ listId, query, onSelect }: SuggestionChipsProps): ReactNode {
  const { t } = useI18n();
  const candidates = useAppSelector(selectSuggestionCandidates);
  const listItems = useAppSelector((state) => selectListItems(state, listId));
  const names = useMemo(() => suggestNames(candidates, query, listItems), [candidates, listItems, query]);
  if (names.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {names.map((name) => (
        <Chip
          key={name}
          icon="add"
          label={name}
          accessibleName={t("shopping.addBar.addSuggestion", { name })}
          onPress={() => onSelect(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The chips scroll past the footer's padding, to the edges of the screen.
  scrollView: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
