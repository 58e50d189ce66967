import type { Action } from "@reduxjs/toolkit";

import { putRecords, type AppData } from "../../domain/appData";
import { saveReceipt } from "./actions";

export function reduceReceipts(data: AppData, action: Action): AppData {
  return saveReceipt.match(action) ? putRecords(data, "receipts", [action.payload]) : data;
}
