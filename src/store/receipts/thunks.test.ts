import { buildReceipt } from "../../../test/builders";
import { startInstall } from "../../../test/startStore";
import { exportReceipts } from "./thunks";

test("an export to a directory saves a dated file and confirms it", async () => {
  const { services, store } = await startInstall({ platform: "android" });

  await store.dispatch(exportReceipts([buildReceipt()], "directory"));

  expect(services.files.savedFiles).toEqual([
    {
      name: "nidelo-receipts-2027-01-13.csv",
      mimeType: "text/csv",
      text: expect.stringContaining("Corner market"),
    },
  ]);
  expect(store.getState().notice.content.message).toBe("The CSV file is saved");
});

test("a cancelled directory picker confirms nothing", async () => {
  const { services, store } = await startInstall({ platform: "android" });
  services.files.queueDirectoryResult(false);

  await store.dispatch(exportReceipts([buildReceipt()], "directory"));

  expect(store.getState().notice.content).toBeUndefined();
});

test("a full disk gives a message and leaves no partial file", async () => {
  const { services, store } = await startInstall({ platform: "android" });
  services.files.setAvailableBytes(10);

  await store.dispatch(exportReceipts([buildReceipt()], "shareSheet"));

  expect(store.getState().notice.content).toMatchObject({
    isError: true,
    message: expect.stringContaining("export"),
  });
  expect(services.files.listExportUris()).toEqual([]);
});
