import type { FlashListRef } from "@shopify/flash-list";
import { memo, useEffect, useMemo, useRef, type ReactNode } from "react";
import { shallowEqual } from "react-redux";

import { EmptyState } from "../../components/feedback/EmptyState";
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
  const areDocumentsCovered = useAppSelector(selectAreDocumentsLocked);
  const records = useAppSelector(selectSearchableRecords, shallowEqual);
  const { shownValue: shownRecords, toggledIds, markToggled } = useFrozenList(records);
  const matches = useMemo(() => searchRecords(shownRecords, query), [query, shownRecords]);
  const hasQuery = query !== "";
  const sections = useResultSections(matches, query, hasQuery && hasDocuments && areDocumentsCovered);
  const matchCount = Object.values(matches).reduce((count, found) => count + found.length, 0);
  const listRef = useRef<FlashListRef<ListEntry<SearchResult>>>(null);

  useAnnouncement(hasQuery ? t("search.resultCount", { count: matchCount }) : undefined);
  useEffect(() => listRef.current?.scrollToTop(), [query]);

  const firstUseMessage = t(
    hasDocuments ? "search.firstUse.messageWithDocuments" : "search.firstUse.message",
  );
  return (
    <GroupedList
      ref={listRef}
      sections={sections}
      renderItem={(result) => (
        <SearchResultRow result={result} toggledIds={toggledIds} onToggle={markToggled} />
      )}
      dividerInset={SPACING.lg}
      keyboardDismissMode="interactive"
      header={
        matchCount === 0 && (
          <EmptyState
            illustration="search"
            title={t(hasQuery ? "search.noResults.title" : "search.firstUse.title")}
            message={hasQuery ? t("search.noResults.message") : firstUseMessage}
          />
        )
      }
    />
  );
});
