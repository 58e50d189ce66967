import { useMemo, useState } from "react";

import { InlineButton } from "../../components/controls/InlineButton";
import type { ListSection } from "../../components/lists/GroupedList";
import type { Module } from "../../domain/modes";
import type { SearchableRecords } from "../../domain/search/searchRecords";
import { useI18n } from "../../i18n/I18nContext";
import { createResults, type SearchResult } from "./searchResult";

/** A section starts this short, so that thousands of tasks cannot bury the one matching document. */
const COLLAPSED_ROW_COUNT = 5;

const SECTIONS: [Module, (keyof SearchableRecords)[]][] = [
  ["tasks", ["tasks"]],
  ["shopping", ["lists", "items"]],
  ["receipts", ["receipts"]],
  ["documents", ["documents"]],
];

/** Groups `matches` by module. Each new `query` collapses the sections again. */
export function useResultSections(
  matches: SearchableRecords,
  query: string,
  hasUnlockRow: boolean,
): ListSection<SearchResult>[] {
  const { t, formatNumber } = useI18n();
  const [expansions, setExpansions] = useState<readonly { module: Module; query: string }[]>([]);

  return useMemo(
    () =>
      SECTIONS.map(([module, collections]): ListSection<SearchResult> => {
        const title = t(`common.modules.${module}`);
        if (module === "documents" && hasUnlockRow) {
          return { key: module, label: { title }, items: [{ id: "unlock" }] };
        }
        const matchCount = collections.reduce((count, name) => count + matches[name].length, 0);
        const isExpanded = expansions.some((entry) => entry.module === module && entry.query === query);
        const rowCount = isExpanded ? matchCount : COLLAPSED_ROW_COUNT;
        const items = collections
          .flatMap((name) => createResults(name, matches[name], rowCount))
          .slice(0, rowCount);
        const detail = formatNumber(matchCount);
        const showAllLabel = t("search.showAll", { count: detail });
        const showAllButton = (
          <InlineButton
            label={showAllLabel}
            accessibleName={`${showAllLabel}, ${title}`}
            onPress={() => setExpansions([...expansions, { module, query }])}
          />
        );
        return {
          key: module,
          label: { title, detail, trailing: matchCount > rowCount ? showAllButton : undefined },
          items,
        };
      }),
    [expansions, formatNumber, hasUnlockRow, matches, query, t],
  );
}
