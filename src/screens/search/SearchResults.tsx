import type { FlashListRef } from "@shopify/flash-list";
import { memo, useCallback, useEffect, useMemo, useRef, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { shallowEqual } from "react-redux";

import { EmptyState } from "../../components/feedback/EmptyState";
import { Hint } from "../../components/feedback/Hint";
import { useAnnouncement } from "../../components/feedback/useAnnouncement";
import { GroupedList, type ListEntry } from "../../components/lists/GroupedList";
import { isModuleVisible } from "../../domain/modes";
import { searchRecords } from "../../domain/search/searchRecords";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectMode } from "../../store/core/selectors";
import { selectAreDocumentsLocked } from "../../store/lock/selectors";
import { selectSearchableRecords } from "../../store/search/selectors";
import { SPACING } from "../../theme/tokens";
import { useFrozenList } from "../tasks/useFrozenList";
import type { SearchResult } from "./searchResult";
import { SearchResultRow } from "./SearchResultRow";
import { useResultSections } from "./useResultSections";

/** Memoised, so that a keystroke renders none of it before `query` follows. */
export const SearchResults = memo(function SearchResults({ query }: { query: string }): ReactNode {
  const { t } = useI18n();
  const hasDocuments = useAppSelector((state) => isModuleVisible(selectMode(state), "documents"));
  const areDocumentsLocked = useAppSelector(selectAreDocumentsLocked);
  const records = useAppSelector(selectSearchableRecords, shallowEqual);
  const { shownValue: shownRecords, freezeList } = useFrozenList(records);
  const matches = useMemo(() => searchRecords(shownRecords, query), [query, shownRecords]);
  const hasQuery = query !== "";
  const hasUnlockRow = hasQuery && hasDocuments && areDocumentsLocked;
  const sections = useResultSections(matches, query, hasUnlockRow);
  const matchCount = Object.values(matches).reduce((count, found) => count + found.length, 0);
  const listRef = useRef<FlashListRef<ListEntry<SearchResult>>>(null);
  const renderResult = useCallback(
    (result: SearchResult) => <SearchResultRow result={result} freezeList={freezeList} />,
    [freezeList],
  );

  useAnnouncement(hasQuery ? t("search.resultCount", { count: matchCount }) : undefined);
  useEffect(() => listRef.current?.scrollToTop(), [query]);

  const firstUseMessage = t(
    hasDocuments ? "search.firstUse.messageWithDocuments" : "search.firstUse.message",
  );
  return (
    <GroupedList
      ref={listRef}
      sections={sections}
      renderItem={renderResult}
      dividerInset={SPACING.lg}
      keyboardDismissMode="interactive"
      header={
        hasUnlockRow &&
        matchCount === 0 && (
          <View style={styles.hint}>
            <Hint icon="information-circle-outline" text={t("search.noUnlockedResults")} />
          </View>
        )
      }
      empty={
        <EmptyState
          illustration="search"
          title={t(hasQuery ? "search.noResults.title" : "search.firstUse.title")}
          message={hasQuery ? t("search.noResults.message") : firstUseMessage}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  hint: { paddingVertical: SPACING.sm },
});
