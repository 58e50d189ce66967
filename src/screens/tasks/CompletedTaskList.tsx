import { useCallback, useMemo, type ReactNode } from "react";

import { EmptyState } from "../../components/feedback/EmptyState";
import { GroupedList } from "../../components/lists/GroupedList";
import type { CompletedEntry } from "../../domain/tasks/history";
import { useAppSelector } from "../../hooks/storeHooks";
import { useI18n } from "../../i18n/I18nContext";
import { selectCompletedEntries } from "../../store/tasks/selectors";
import { CompletedRow } from "./CompletedRow";
import { useTaskDividerInset } from "./TaskRowLayout";
import { useFrozenList } from "./useFrozenList";

export function CompletedTaskList({ header }: { header: ReactNode }): ReactNode {
  const { t } = useI18n();
  const dividerInset = useTaskDividerInset();
  const { shownValue: entries, freezeList } = useFrozenList(useAppSelector(selectCompletedEntries));
  const sections = useMemo(() => [{ key: "completed", items: entries }], [entries]);
  const renderEntry = useCallback(
    (entry: CompletedEntry) => <CompletedRow {...entry} freezeList={freezeList} />,
    [freezeList],
  );

  return (
    <GroupedList
      sections={sections}
      header={header}
      dividerInset={dividerInset}
      renderItem={renderEntry}
      empty={
        <EmptyState
          illustration="archive"
          title={t("tasks.noCompleted.title")}
          message={t("tasks.noCompleted.message")}
        />
      }
    />
  );
}
