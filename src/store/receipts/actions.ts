import { createAction } from "@reduxjs/toolkit";

import type { Receipt } from "../../domain/receipts/receipt";

/** Adds the receipt, or replaces the one with its `id`. */
export const saveReceipt = createAction<Receipt>("receipts/save");
