import type { Receipt } from "../../domain/receipts/receipt";
import { createReceiptsCsv } from "../../persistence/receipts/receiptsCsv";
import type { ExportFile } from "../../services/files";
import { showNotice } from "../core/noticeState";
import { selectI18n, selectToday } from "../core/selectors";
import type { AppThunk } from "../storeTypes";

const CSV_MIME_TYPE = "text/csv";

export type ExportDestination = "shareSheet" | "directory";

export function exportReceipts(
  receipts: readonly Receipt[],
  destination: ExportDestination,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { files, sharing } }) => {
    const i18n = selectI18n(getState());
    let file: ExportFile | undefined;
    try {
      file = await files.createExportFile(`nidelo-receipts-${selectToday(getState())}.csv`);
      await file.write(createReceiptsCsv(receipts, i18n));
      await file.close();
      if (destination === "shareSheet") {
        await sharing.shareFile(file.uri, CSV_MIME_TYPE);
      } else if (await files.saveToDirectory(file, CSV_MIME_TYPE)) {
        dispatch(showNotice({ message: i18n.t("receipts.export.saved") }));
      }
    } catch {
      dispatch(showNotice({ message: i18n.t("receipts.export.failed"), isError: true }));
      // The next start removes a file that cannot be discarded now.
      await file?.discard().catch(() => undefined);
    }
  };
}
