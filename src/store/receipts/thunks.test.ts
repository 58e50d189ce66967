import { buildReceipt } from "../../../test/builders";
import { startStore } from "../../../test/startStore";
import { createInstall } from "../../../test/storedData";
import { exportReceipts } from "./thunks";

async function startInstall() {
  const services = await createInstall({ platform: "android" });
  return { files: services.files, store: await startStore(services) };
}

test("an export to a directory saves a dated file and confirms it", async () => {
  const { files, store } = await startInstall();

  await store.dispatch(exportReceipts([buildReceipt()], "directory"));

  expect(files.savedFiles).toEqual([
    {
      name: "nidelo-receipts-2027-01-13.csv",
      mimeType: "text/csv",
      text: expect.stringContaining("Corner market"),
    },
  ]);
  expect(store.getState().notice.content.message).toBe("The CSV file is saved");
});

test("a cancelled directory picker confirms nothing", async () => {
  const { files, store } = await startInstall();
  files.queueDirectoryResult(false);

  await store.dispatch(exportReceipts([buildReceipt()], "directory"));

  expect(store.getState().notice.content).toBeUndefined();
});

test("a full disk gives a message and leaves no partial file", async () => {
  const { files, store } = await startInstall();
  files.setAvailableBytes(10);

  await store.dispatch(exportReceipts([buildReceipt()], "shareSheet"));

  expect(store.getState().notice.content).toMatchObject({
    isError: true,
    message: expect.stringContaining("export"),
  });
  expect(files.listExportUris()).toEqual([]);
});
