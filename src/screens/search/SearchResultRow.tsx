import type { ReactNode } from "react";

import { ReceiptRow } from "../../components/receipts/ReceiptRow";
import { useAppSelector } from "../../hooks/storeHooks";
import { selectToday } from "../../store/core/selectors";
import { DocumentRow } from "../documents/DocumentRow";
import { UnlockRow } from "../lock/UnlockRow";
import { useOpenReceipt } from "../receipts/useReceiptNavigation";
import { ListSummary } from "../shopping/ListSummary";
import { CompletedRow } from "../tasks/CompletedRow";
import { TaskRow } from "../tasks/TaskRow";
import { ItemResultRow } from "./ItemResultRow";
import type { SearchResult } from "./searchResult";

interface SearchResultRowProps {
  result: SearchResult;
  /** `heldIds` and `onHold` connect a task's row to the `useRowHold` of the results. */
  heldIds: readonly string[];
  onHold: (id: string) => void;
}

/** Shows each record with the memoised row of its own module. */
export function SearchResultRow({ result, heldIds, onHold }: SearchResultRowProps): ReactNode {
  const today = useAppSelector(selectToday);
  const openReceipt = useOpenReceipt();
  switch (result.collection) {
    case "tasks": {
      const task = result.record;
      const holdProps = { isHeld: heldIds.includes(task.id), onHold };
      return task.status === "open" ? (
        <TaskRow task={task} {...holdProps} />
      ) : (
        <CompletedRow
          id={task.id}
          task={task}
          completedAt={task.completedAt ?? task.updatedAt}
          {...holdProps}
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
