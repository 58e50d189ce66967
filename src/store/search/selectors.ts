import { isModuleVisible } from "../../domain/modes";
import type { SearchableRecords } from "../../domain/search/searchRecords";
import { selectMode } from "../core/selectors";
import { selectAreDocumentsLocked } from "../lock/selectors";
import type { RootState } from "../rootReducer";

const NO_RECORDS: readonly never[] = [];

/** The records of the visible modules, without locked documents. Returns a new object each time, so select it with `shallowEqual`. */
export function selectSearchableRecords(state: RootState): SearchableRecords {
  const { tasks, lists, items, receipts, documents } = state.data;
  const mode = selectMode(state);
  const areDocumentsShown = isModuleVisible(mode, "documents") && !selectAreDocumentsLocked(state);
  return {
    tasks,
    lists,
    items,
    receipts: isModuleVisible(mode, "receipts") ? receipts : NO_RECORDS,
    documents: areDocumentsShown ? documents : NO_RECORDS,
  };
}
