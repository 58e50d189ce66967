import { useMemo, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "../../components/controls/Chip";
import { ChipRow } from "../../components/controls/ChipRow";
import { suggestNames } from "../../domain/shopping/itemHistory";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectListItems, selectSuggestionCandidates } from "../../store/shopping/selectors";
import { useTheme } from "../../theme/ThemeContext";
import { SPACING } from "../../theme/tokens";

/** Few enough to fit without a swipe. */
const SIMPLE_CHIP_COUNT = 2;

interface SuggestionChipsProps {
  listId: string;
  /** The name typed so far. */
  query: string;
  onSelect: (name: string) => void;
}

/** The user's own earlier items, most often used first. */
export function SuggestionChips({ listId, query, onSelect }: SuggestionChipsProps): ReactNode {
  const { t } = useI18n();
  const { isSimple } = useTheme();
  const candidates = useAppSelector(selectSuggestionCandidates);
  const listItems = useAppSelector((state) => selectListItems(state, listId));
  const names = useMemo(() => suggestNames(candidates, query, listItems), [candidates, listItems, query]);
  if (names.length === 0) {
    return null;
  }
  return (
    <ChipRow style={styles.row}>
      {(isSimple ? names.slice(0, SIMPLE_CHIP_COUNT) : names).map((name) => (
        <Chip
          key={name}
          icon="add"
          label={name}
          accessibleName={t("shopping.addBar.addSuggestion", { name })}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -SPACING.xs },
});
