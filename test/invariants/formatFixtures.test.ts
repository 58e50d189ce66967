import { BACKUP_COLLECTION_NAMES } from "../../src/domain/backup/backupContents";
import { COLLECTION_NAMES, COLLECTIONS } from "../../src/domain/collections";
import { settingsSchema } from "../../src/domain/settings";
import { exportBackupText, getBackedUpData, readFixture, restoreFile } from "../backupFiles";
import { createFakeServices } from "../fakes/createFakeServices";
import { launchStore } from "../startStore";
import { readStoredData } from "../storedData";

// The fixtures are what released versions have written. Never edit one: add another beside it.
const backupText = readFixture("backup-v1.json");
const backup = JSON.parse(backupText);
const storageImage = JSON.parse(readFixture("storage-v1.json"));

/** Returns the settings and records of a backup file, with the contents of each photo in place of its key. */
function getFileContents(text) {
  const { photos } = JSON.parse(text);
  const inlinePhoto = (key, value) => (/^(photoPath|backPhotoPath)$/.test(key) ? photos[value] : value);
  const file = JSON.parse(text, inlinePhoto);
  return Object.fromEntries(["settings", ...BACKUP_COLLECTION_NAMES].map((name) => [name, file[name]]));
}

async function restoreIntoNewInstall(text) {
  const app = await launchStore(createFakeServices());
  app.services.deviceLock.setHasPasscode(false);
  expect(await restoreFile(app.store, app.services, text)).toBeUndefined();
  return app;
}

async function launchStorageImage() {
  const services = createFakeServices();
  Object.entries(storageImage).forEach(([key, value]) =>
    services.storage.entries.set(key, JSON.stringify(value)),
  );
  Object.entries(backup.photos).forEach(([path, base64]) => services.photoStorage.files.set(path, base64));
  return launchStore(services);
}

test("a backup with only the required fields restores", async () => {
  const text = readFixture("backup-v1-minimal.json");

  const { services } = await restoreIntoNewInstall(text);

  const data = getBackedUpData(await readStoredData(services), services);
  const { settings, tasks, lists, items, receipts, documents } = getFileContents(text);
  const withNotificationId = (record) => ({ ...record, notificationId: record.id });
  expect(data).toMatchObject({ settings, lists, items, documents: documents.map(withNotificationId) });
  expect(new Set(data.tasks)).toEqual(new Set(tasks.map(withNotificationId)));
  expect(new Set(data.receipts)).toEqual(new Set(receipts));
});

test("the version 1 backup uses every field, so a round trip covers them all", () => {
  const listFields = (records) => new Set(records.flatMap(Object.keys));

  expect(listFields([backup.settings])).toEqual(new Set(Object.keys(settingsSchema.shape)));
  for (const name of BACKUP_COLLECTION_NAMES) {
    expect(listFields(backup[name])).toEqual(new Set(Object.keys(COLLECTIONS[name].schema.shape)));
  }
});

test("the version 1 backup restores with every value and photo", async () => {
  const { services } = await restoreIntoNewInstall(backupText);

  expect(getBackedUpData(await readStoredData(services), services)).toEqual(getFileContents(backupText));
});

test("a backup of the restored data contains the same values and photos", async () => {
  const { store, services } = await restoreIntoNewInstall(backupText);

  expect(getFileContents(await exportBackupText(store, services))).toEqual(getFileContents(backupText));
});

test("the version 1 storage image opens with every value", async () => {
  const { store, services } = await launchStorageImage();

  const { settings, backupStatus, pageNumbers } = storageImage["nidelo:index"];
  const readPages = (name) =>
    pageNumbers[name].flatMap((pageNumber) => storageImage[`nidelo:page:${pageNumber}`]);
  const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, readPages(name)]));
  expect(store.getState().data).toEqual({ settings, backupStatus, ...collections });
  expect(getBackedUpData(store.getState().data, services)).toEqual(getFileContents(backupText));
});

test("opening the version 1 storage image writes nothing", async () => {
  const { services } = await launchStorageImage();

  expect(services.storage.bytesWritten).toBe(0);
});
