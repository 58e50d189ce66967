import { createSelector } from "@reduxjs/toolkit";

import type { Receipt } from "../../domain/receipts/receipt";
import { listEndingWarranties } from "../../domain/receipts/warranty";
import { selectToday } from "../core/selectors";
import type { RootState } from "../rootReducer";

/** Newest first. */
export const selectReceipts = (state: RootState): readonly Receipt[] => state.data.receipts;
export const selectEndingWarranties = createSelector([selectReceipts, selectToday], listEndingWarranties);
