import type { Action } from "@reduxjs/toolkit";

import { putRecords, type AppData } from "../../domain/appData";
import { saveDocument } from "./actions";

export function reduceDocuments(data: AppData, action: Action): AppData {
  return saveDocument.match(action) ? putRecords(data, "documents", [action.payload]) : data;
}
