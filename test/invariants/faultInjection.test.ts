import { collectPhotoPaths } from "../../src/domain/photoReferences";
import { createBackup } from "../../src/store/backup/backupThunks";
import { encodePhoto, exportBackupText, getBackedUpData, inlinePhotos, restoreFile } from "../backupFiles";
import { buildData } from "../builders";
import { flushPromises, launchStore, restartStore } from "../startStore";
import { createInstall } from "../storedData";
import { BACKUP_TEXT, CHANGES, INITIAL_DATA } from "./changes";
import { expectInvariants, expectNoStrayFiles } from "./invariants";

/** Launches an install whose next storage or file operation is number 1. */
async function prepareApp(platform, { prepare, data = INITIAL_DATA } = {}) {
  const services = await createInstall({ platform, data });
  if (data !== "none") {
    collectPhotoPaths(buildData(data)).forEach((path) =>
      services.photoStorage.files.set(path, encodePhoto(path)),
    );
  }
  services.files.chunkSizeBytes = 512;
  const app = await launchStore(services);
  await prepare?.(app);
  await flushPromises();
  services.faults.reset();
  return app;
}

async function runChange(app, { run }) {
  // A stopped process never settles its promises, so this waits for the event loop instead.
  void run(app);
  await flushPromises();
}

function getSnapshot({ store, services }) {
  return inlinePhotos(store.getState().data, services);
}

function listOperationNumbers({ services }) {
  expect(services.faults.operationCount).toBeGreaterThan(0);
  return Array.from({ length: services.faults.operationCount }, (_, index) => index + 1);
}

async function runWithoutFault(platform, change) {
  const app = await prepareApp(platform, change);
  const oldData = getSnapshot(app);
  await runChange(app, change);
  const newData = getSnapshot(app);
  const operationNumbers = listOperationNumbers(app);
  expect(newData).not.toEqual(oldData);
  await expectInvariants(app);
  return { oldData, newData, operationNumbers };
}

describe.each(["ios", "android"])("on %s", (platform) => {
  describe.each(Object.entries(CHANGES))("%s", (_name, change) => {
    test("a failure at any operation gives the old data and an error, or the new data", async () => {
      const { oldData, newData, operationNumbers } = await runWithoutFault(platform, change);

      for (const operationNumber of operationNumbers) {
        const app = await prepareApp(platform, change);
        app.services.faults.failAt(operationNumber);
        await runChange(app, change);

        const expectedData = app.store.getState().notice.content?.isError ? oldData : newData;
        expect({ operationNumber, data: getSnapshot(app) }).toEqual({ operationNumber, data: expectedData });
        await expectInvariants(app);
        const restartedApp = await restartStore(app);
        expect({ operationNumber, data: getSnapshot(restartedApp) }).toEqual({
          operationNumber,
          data: expectedData,
        });
        await expectInvariants(restartedApp);
        expectNoStrayFiles(restartedApp);
      }
    });

    test("a stop at any operation gives wholly old or wholly new data after a restart", async () => {
      const { oldData, newData, operationNumbers } = await runWithoutFault(platform, change);

      for (const operationNumber of operationNumbers) {
        const app = await prepareApp(platform, change);
        app.services.faults.stopAt(operationNumber);
        await runChange(app, change);

        const restartedApp = await restartStore(app);
        expect([oldData, newData]).toContainEqual(getSnapshot(restartedApp));
        await expectInvariants(restartedApp);
        expectNoStrayFiles(restartedApp);
      }
    });
  });

  test("a restore that fails at any operation leaves no file of its own", async () => {
    const restore = CHANGES["restore a backup"];

    for (const operationNumber of (await runWithoutFault(platform, restore)).operationNumbers) {
      const app = await prepareApp(platform);
      const oldPhotos = new Map(app.services.photoStorage.files);
      const oldKeys = new Set(app.services.storage.entries.keys());
      app.services.faults.failAt(operationNumber);

      if (await restoreFile(app.store, app.services, BACKUP_TEXT)) {
        expect(app.services.photoStorage.files).toEqual(oldPhotos);
        expect(new Set(app.services.storage.entries.keys())).toEqual(oldKeys);
        expect(app.services.files.openPickedFileCount).toBe(0);
      }
    }
  });

  test.each(["failAt", "stopAt"])(
    "after %s any operation of a restore at first run, a second restore is complete",
    async (planFault) => {
      const restore = { ...CHANGES["restore a backup"], data: "none" };
      const referenceApp = await prepareApp(platform, restore);
      await runChange(referenceApp, restore);
      const expectedData = getSnapshot(referenceApp);

      for (const operationNumber of listOperationNumbers(referenceApp)) {
        const app = await prepareApp(platform, restore);
        app.services.faults[planFault](operationNumber);
        await runChange(app, restore);
        const secondApp = await restartStore(app);
        secondApp.services.deviceLock.setHasPasscode(false);
        await runChange(secondApp, restore);

        const restartedApp = await restartStore(secondApp);
        expect(getSnapshot(restartedApp)).toEqual(expectedData);
        await expectInvariants(restartedApp);
        expectNoStrayFiles(restartedApp);
      }
    },
  );

  test("a backup that fails at any operation leaves no file, or a valid one that counts its missing photo", async () => {
    const referenceApp = await prepareApp(platform);
    await exportBackupText(referenceApp.store, referenceApp.services);

    for (const operationNumber of listOperationNumbers(referenceApp)) {
      const { store, services } = await prepareApp(platform);
      services.faults.failAt(operationNumber);
      const { file, missingPhotoCount, reason } = await store
        .dispatch(createBackup())
        .catch((error) => error);

      if (file) {
        expect(missingPhotoCount).toBe(1);
        expect(await restoreFile(store, services, services.files.readExportText(file.uri))).toBeUndefined();
      } else {
        expect(reason).toBe("writeFailed");
        expect(services.files.listExportUris()).toEqual([]);
      }
    }
  });

  test("a start-up that fails at any operation deletes nothing", async () => {
    const app = await prepareApp(platform);
    const expectedData = getBackedUpData(app.store.getState().data, app.services);

    for (const operationNumber of listOperationNumbers(await restartStore(app))) {
      const services = app.services.restart();
      services.faults.failAt(operationNumber);
      const faultyApp = await launchStore(services);

      expect(["ready", "recovery"]).toContain(faultyApp.store.getState().storage.status);
      const restartedApp = await restartStore(faultyApp);
      expect(getBackedUpData(restartedApp.store.getState().data, restartedApp.services)).toEqual(
        expectedData,
      );
    }
  });

  describe("with a full disk", () => {
    test("a backup is refused, and leaves no partial file", async () => {
      const { store, services } = await prepareApp(platform);
      services.files.setAvailableBytes(1000);

      await expect(store.dispatch(createBackup())).rejects.toMatchObject({ reason: "writeFailed" });
      expect(services.files.listExportUris()).toEqual([]);
    });

    test.each([
      [
        "photos",
        (services) =>
          jest
            .spyOn(services.files, "getAvailableBytes")
            .mockImplementation(async () => (services.files.setAvailableBytes(20), Infinity)),
      ],
      [
        "records",
        (services) =>
          (services.storage.maxTotalSize = [...services.storage.entries].flat().join("").length + 900),
      ],
    ])("a restore that has no room for its %s changes nothing", async (_name, fillDisk) => {
      const app = await prepareApp(platform);
      const oldData = getSnapshot(app);
      fillDisk(app.services);

      expect(await restoreFile(app.store, app.services, BACKUP_TEXT)).toMatchObject({
        reason: "writeFailed",
      });

      expectNoStrayFiles(app);
      await expectInvariants(app);
      expect(getSnapshot(await restartStore(app))).toEqual(oldData);
    });
  });
});
