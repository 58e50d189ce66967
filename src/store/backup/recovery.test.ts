import { encodePhoto, exportBackupText, getBackedUpData, restoreFile } from "../../../test/backupFiles";
import {
  buildCompletion,
  buildData,
  buildDocument,
  buildItem,
  buildList,
  buildReceipt,
  buildTask,
} from "../../../test/builders";
import { startStore } from "../../../test/startStore";
import { createInstall, readStoredData } from "../../../test/storedData";
import { getPageKey, INDEX_KEY } from "../../persistence/storage/storageFormat";
import { createBackup } from "./backupThunks";

const PHOTO = encodePhoto("a receipt photo");
const tasks = [buildTask({ title: "First" }), buildTask({ title: "Second" })];
const list = buildList();
const receipt = buildReceipt({ photoPath: "photos/a.jpg" });
const records = {
  settings: { language: "en", currency: "PLN" },
  tasks,
  completions: [buildCompletion({ taskId: tasks[0].id })],
  lists: [list],
  items: [buildItem({ listId: list.id })],
  itemHistory: [{ id: "milk", name: "Milk", useCount: 2, lastUsedAt: list.createdAt }],
  receipts: [receipt],
  documents: [buildDocument()],
};

/** Starts an install whose storage `damageStorage` has changed. `getKey` gives the page of a collection. */
async function startDamagedInstall(damageStorage) {
  const services = await createInstall({ data: records, platform: "android" });
  const { entries } = services.storage;
  const { pageNumbers } = JSON.parse(entries.get(INDEX_KEY));
  services.photoStorage.files.set(receipt.photoPath, PHOTO);
  damageStorage(entries, (name) => getPageKey(pageNumbers[name][0]));
  services.deviceLock.setHasPasscode(false);
  return { services, store: await startStore(services) };
}

/** Exports from a damaged install, and restores the file into it. */
async function exportAndRestore(damageStorage) {
  const { store, services } = await startDamagedInstall(damageStorage);
  const text = await exportBackupText(store, services);
  expect(await restoreFile(store, services, text)).toBeUndefined();
  return { file: JSON.parse(text), data: getBackedUpData(await readStoredData(services), services) };
}

const expectedData = {
  ...buildData(records),
  receipts: [{ ...receipt, photoPath: PHOTO }],
  deletedRecords: undefined,
  backupStatus: undefined,
};

test.each([
  ["no index", (entries) => entries.delete(INDEX_KEY)],
  ["an index that is not JSON", (entries) => entries.set(INDEX_KEY, "\0\0")],
])("with %s, every record is exported, with default settings", async (_name, damageStorage) => {
  const { data } = await exportAndRestore(damageStorage);

  expect(data).toEqual({ ...expectedData, settings: buildData().settings });
});

test("data of a newer version is exported as far as this version understands it", async () => {
  const { data } = await exportAndRestore((entries) =>
    entries.set(INDEX_KEY, entries.get(INDEX_KEY).replace('"formatVersion":1', '"formatVersion":2')),
  );

  expect(data).toEqual(expectedData);
});

test("a page that Android cannot read loses its own records alone", async () => {
  const { data } = await exportAndRestore((entries, getKey) =>
    entries.set(getKey("documents"), " ".repeat(3 * 1024 ** 2)),
  );

  expect(data).toEqual({ ...expectedData, documents: [] });
});

test("a page that is cut off gives its whole records, and its text stays in the file", async () => {
  const { data, file } = await exportAndRestore((entries, getKey) =>
    entries.set(getKey("tasks"), entries.get(getKey("tasks")).slice(0, -20)),
  );

  expect(data.tasks).toEqual([tasks[0]]);
  expect(file.invalidEntries).toEqual([expect.stringContaining('"title":"Second"')]);
});

test("without an index, the newer of two versions of a record wins", async () => {
  const { data } = await exportAndRestore((entries) => {
    entries.delete(INDEX_KEY);
    entries.set(getPageKey(100), JSON.stringify([{ ...list, name: "Renamed" }]));
  });

  expect(data.lists).toEqual([{ ...list, name: "Renamed" }]);
});

test("after a reset of the storage, each photo comes back as a document", async () => {
  const { data } = await exportAndRestore((entries) => entries.clear());

  expect(data.documents).toMatchObject([{ title: "Recovered photo 1", photoPath: PHOTO }]);
});

test("an ordinary backup keeps an invalid record and its photo", async () => {
  const invalidReceipt = { ...receipt, date: "2027-02-30" };

  const { data, file } = await exportAndRestore((entries, getKey) =>
    entries.set(getKey("receipts"), JSON.stringify([invalidReceipt])),
  );

  expect(file.invalidEntries).toEqual([JSON.stringify(invalidReceipt)]);
  expect(data.documents).toContainEqual(
    expect.objectContaining({ title: "Recovered photo 1", photoPath: PHOTO }),
  );
});

test("an export writes nothing to the storage", async () => {
  const { store, services } = await startDamagedInstall((entries) => entries.delete(INDEX_KEY));

  await store.dispatch(createBackup());

  expect(services.storage.bytesWritten).toBe(0);
});

test("an export asks for the unlock, because the unread settings may have the lock on", async () => {
  const { store, services } = await startDamagedInstall((entries) => entries.delete(INDEX_KEY));
  services.deviceLock.setHasPasscode(true);

  await expect(store.dispatch(createBackup())).rejects.toMatchObject({ reason: "cancelled" });
});

test("when nothing can be read, no empty file is offered as a backup", async () => {
  const { store, services } = await startDamagedInstall((entries) => entries.delete(INDEX_KEY));
  services.storage.entries.clear();
  services.photoStorage.files.clear();

  await expect(store.dispatch(createBackup())).rejects.toMatchObject({ reason: "nothingReadable" });
});
