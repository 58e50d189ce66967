import { isModuleVisible } from "../../domain/modes";
import type { SearchableRecords } from "../../domain/search/searchRecords";
import { selectMode } from "../core/selectors";
import { selectAreDocumentsCovered } from "../lock/selectors";
import type { RootState } from "../rootReducer";

const NO_RECORDS: readonly never[] = [];

/** What the mode shows and the lock does not cover. Returns a new object each time, so select it with `shallowEqual`. */
export function selectSearchableRecords(state: RootState): SearchableRecords {
  const { tasks, lists, items, receipts, documents } = state.data;
  const mode = selectMode(state);
  const areDocumentsShown = isModuleVisible(mode, "documents") && !selectAreDocumentsCovered(state);
  return {
    tasks,
    lists,
    items,
    receipts: isModuleVisible(mode, "receipts") ? receipts : NO_RECORDS,
    documents: areDocumentsShown ? documents : NO_RECORDS,
  };
}
