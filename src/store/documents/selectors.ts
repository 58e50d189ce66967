import { createSelector } from "@reduxjs/toolkit";

import { groupDocumentsByStatus } from "../../domain/documents/documentStatus";
import { selectToday } from "../core/selectors";
import type { RootState } from "../rootReducer";

export const selectHasDocuments = (state: RootState): boolean => state.data.documents.length > 0;

/** Each group is in order of expiry, and the documents with no expiry date come last. */
export const selectDocumentsByStatus = createSelector(
  [(state: RootState) => state.data.documents, selectToday],
  groupDocumentsByStatus,
);
