import type { Receipt } from "../../domain/receipts/receipt";
import { writeExportFile } from "../../persistence/exportFiles";
import { createReceiptsCsv } from "../../persistence/receipts/receiptsCsv";
import { showNotice } from "../core/noticeState";
import { selectI18n, selectToday } from "../core/selectors";
import { runWithSystemUi } from "../lock/thunks";
import type { AppThunk } from "../storeTypes";

const CSV_MIME_TYPE = "text/csv";

export type ExportDestination = "shareSheet" | "directory";

export function exportReceipts(
  receipts: readonly Receipt[],
  destination: ExportDestination,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { files, sharing } }) => {
    const i18n = selectI18n(getState());
    try {
      const fileName = `nidelo-receipts-${selectToday(getState())}.csv`;
      const file = await writeExportFile(files, fileName, createReceiptsCsv(receipts, i18n));
      if (destination === "shareSheet") {
        await dispatch(runWithSystemUi(() => sharing.shareFile(file.uri, CSV_MIME_TYPE)));
      } else if (await dispatch(runWithSystemUi(() => files.saveToDirectory(file, CSV_MIME_TYPE)))) {
        dispatch(showNotice({ message: i18n.t("receipts.export.saved") }));
      }
    } catch {
      dispatch(showNotice({ message: i18n.t("receipts.export.failed"), isError: true }));
    }
  };
}
