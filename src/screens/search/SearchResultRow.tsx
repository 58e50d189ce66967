import type { ReactNode } from "react";

import { useAppSelector } from "../../hooks/storeHooks";
import { selectToday } from "../../store/core/selectors";
import { DocumentRow } from "../documents/DocumentRow";
import { UnlockRow } from "../lock/UnlockRow";
import { ReceiptRow } from "../receipts/ReceiptRow";
import { useOpenReceipt } from "../receipts/useReceiptNavigation";
import { ListSummary } from "../shopping/ListSummary";
import { CompletedRow } from "../tasks/CompletedRow";
import { TaskRow } from "../tasks/TaskRow";
import type { FreezeList } from "../tasks/useFrozenList";
import { ItemResultRow } from "./ItemResultRow";
import type { SearchResult } from "./searchResult";

interface SearchResultRowProps {
  result: SearchResult;
  freezeList: FreezeList;
}

/** Shows each record with the memoised row of its own module. */
export function SearchResultRow({ result, freezeList }: SearchResultRowProps): ReactNode {
  const today = useAppSelector(selectToday);
  const openReceipt = useOpenReceipt();
  switch (result.collection) {
    case "tasks": {
      const task = result.record;
      return task.status === "open" ? (
        <TaskRow task={task} freezeList={freezeList} />
      ) : (
        <CompletedRow
          id={task.id}
          task={task}
          completedAt={task.completedAt ?? task.updatedAt}
          freezeList={freezeList}
        />
      );
    }
    case "lists":
      return <ListSummary list={result.record} nameVariant="bodyStrong" />;
    case "items":
      return <ItemResultRow item={result.record} />;
    case "receipts":
      return <ReceiptRow receipt={result.record} today={today} onPress={openReceipt} />;
    case "documents":
      return <DocumentRow document={result.record} />;
    case undefined:
      return <UnlockRow />;
  }
}
