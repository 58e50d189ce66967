import {
  buildBackupText,
  encodePhoto,
  exportBackupText,
  getBackedUpData,
  restoreFile,
} from "../../../test/backupFiles";
import {
  buildCompletion,
  buildData,
  buildDocument,
  buildItem,
  buildList,
  buildReceipt,
  buildTask,
} from "../../../test/builders";
import { flushPromises, startStore } from "../../../test/startStore";
import { createInstall, readStoredData } from "../../../test/storedData";
import { toLocalDateTime } from "../../domain/timeZones";
import { MAX_RECORD_COUNT } from "../../persistence/backup/backupFormat";
import { writeBackup } from "../../persistence/backup/writeBackup";
import { updateSettings } from "../core/actions";
import { readClock } from "../core/deviceState";
import { commitAction, deleteWithUndo } from "../core/thunks";
import { putTasks } from "../tasks/actions";
import { confirmBackupSaved, createBackup, dismissBackupReminder, shareBackup } from "./backupThunks";
import { restoreBackup, stageBackup } from "./restoreThunks";
import { selectIsBackupReminderShown } from "./selectors";

const PHOTO = encodePhoto("a receipt photo");
const receipt = buildReceipt({ photoPath: "photos/a.jpg" });

async function startWithPhotos(data = {}, options = {}) {
  const services = await createInstall({ data, ...options });
  data.receipts?.forEach(({ photoPath }) => photoPath && services.photoStorage.files.set(photoPath, PHOTO));
  return { services, store: await startStore(services) };
}

describe("making a backup", () => {
  test("the file has the documented top-level fields, and neither deleted records nor the backup status", async () => {
    const { store, services } = await startWithPhotos({ receipts: [receipt] });
    await store.dispatch(deleteWithUndo({ collection: "receipts", ids: [receipt.id] }, "Deleted"));

    expect(JSON.parse(await exportBackupText(store, services))).toEqual({
      ...JSON.parse(buildBackupText({ completions: [], itemHistory: [] })),
      createdAt: "2027-01-13T11:00:00.000Z",
    });
  });

  test("no write contains more than one photo, and every photo comes back byte for byte", async () => {
    const photos = Array.from({ length: 20 }, (_, index) =>
      Buffer.alloc(300_000, `${index}\xff`, "latin1").toString("base64"),
    );
    const { store, services } = await startWithPhotos({
      receipts: photos.map((_, index) => buildReceipt({ photoPath: `photos/${index}.jpg` })),
    });
    photos.forEach((photo, index) => services.photoStorage.files.set(`photos/${index}.jpg`, photo));
    const appendBytes = jest.spyOn(services.files, "appendBytes");
    const target = await startWithPhotos("none");
    target.services.files.chunkSizeBytes = 256 * 1024;

    await restoreFile(target.store, target.services, await exportBackupText(store, services));

    expect(Math.max(...appendBytes.mock.calls.map(([, bytes]) => bytes.length))).toBeLessThan(401_000);
    expect(getBackedUpData(await readStoredData(target.services), target.services)).toEqual(
      getBackedUpData(store.getState().data, services),
    );
  });

  test("collections that take several writes come back whole", async () => {
    const { store, services } = await startWithPhotos({
      lists: Array.from({ length: 1001 }, () => buildList()),
    });
    const { lists } = store.getState().data;

    expect(JSON.parse(await exportBackupText(store, services)).lists).toEqual(lists);
  });

  test("a photo whose file is gone is counted, and the backup still restores", async () => {
    const { store, services } = await startWithPhotos({ receipts: [receipt] });
    services.photoStorage.files.clear();

    const { file, missingPhotoCount } = await store.dispatch(createBackup());

    expect(missingPhotoCount).toBe(1);
    expect(await restoreFile(store, services, services.files.readExportText(file.uri))).toBeUndefined();
  });

  test("items and completions without a parent are kept, in a file that restores", async () => {
    const item = buildItem({ listId: "gone" });
    const completion = buildCompletion({ taskId: "gone" });
    const { store, services } = await startWithPhotos({ items: [item], completions: [completion] });

    const text = await exportBackupText(store, services);
    await restoreFile(store, services, text);

    expect(store.getState().data).toMatchObject({
      items: [item],
      lists: [{ id: "gone", name: "Recovered items" }],
    });
    expect(JSON.parse(text).invalidEntries.map((entry) => JSON.parse(entry))).toEqual([completion]);
  });

  test.each([
    ["recordTooLarge", { tasks: [buildTask({ notes: "a".repeat(101 * 1024) })] }],
    ["tooManyRecords", { lists: Array(MAX_RECORD_COUNT + 1).fill(buildList()) }],
  ])("data that a restore would refuse as %s is not written", async (reason, collections) => {
    const services = await createInstall();
    const request = { contents: { ...buildData(), ...collections }, now: readClock(services.clock) };

    await expect(writeBackup(services, request, {})).rejects.toMatchObject({ reason });
    expect(services.files.listExportUris()).toEqual([]);
  });

  test("a cancel leaves no file", async () => {
    const { store, services } = await startWithPhotos({ receipts: [receipt] });
    const controller = new AbortController();
    const onProgress = (fraction) => fraction > 0.5 && controller.abort();

    await expect(
      store.dispatch(createBackup({ signal: controller.signal, onProgress })),
    ).rejects.toMatchObject({ reason: "cancelled" });
    expect(services.files.listExportUris()).toEqual([]);
  });

  test("the next start removes the export file", async () => {
    const { store, services } = await startWithPhotos();
    await store.dispatch(createBackup());

    await startStore(services.restart());

    expect(services.files.listExportUris()).toEqual([]);
  });
});

describe("restoring", () => {
  test("only the reminders of the restored records are pending, and none fires at once", async () => {
    const { store, services } = await startWithPhotos({
      tasks: [buildTask({ dueAt: "2027-01-20T08:00" }), buildTask({ dueAt: "2027-01-21T08:00" })],
    });
    expect(services.notifier.getPending()).toHaveLength(2);
    const tasks = [
      buildTask({ dueAt: "2027-01-14T10:00" }),
      buildTask({ dueAt: "2027-01-15T00:00", allDay: true }),
      buildTask({ dueAt: "2027-01-16T10:00", status: "done" }),
      buildTask({ dueAt: "2027-01-10T10:00" }),
    ];
    const documents = [
      buildDocument({ expiresOn: "2027-03-01" }),
      buildDocument({ expiresOn: "2027-01-20" }),
    ];

    await restoreFile(store, services, buildBackupText({ tasks, documents }));
    await flushPromises();

    const fireTimes = services.notifier
      .getPending()
      .map(({ fireAt }) => toLocalDateTime(fireAt, "Europe/Berlin"));
    expect(fireTimes).toEqual(["2027-01-14T10:00", "2027-01-15T09:00", "2027-01-30T09:00"]);
    expect(services.notifier.calls).toContainEqual({ method: "cancelAll" });
    expect(services.notifier.deliverDue()).toEqual([]);
  });

  test("the photos of the replaced data are removed, those in Recently deleted included", async () => {
    const deletedReceipt = buildReceipt({ photoPath: "photos/b.jpg" });
    const { store, services } = await startWithPhotos({ receipts: [receipt, deletedReceipt] });
    await store.dispatch(deleteWithUndo({ collection: "receipts", ids: [deletedReceipt.id] }, "Deleted"));

    await restoreFile(store, services, buildBackupText());
    await flushPromises();

    expect(services.photoStorage.files.size).toBe(0);
    expect(store.getState().data.deletedRecords).toEqual([]);
  });

  test("Undo of an earlier change is no longer offered", async () => {
    const { store, services } = await startWithPhotos({ receipts: [receipt] });
    await store.dispatch(deleteWithUndo({ collection: "receipts", ids: [receipt.id] }, "Deleted"));

    await restoreFile(store, services, buildBackupText());

    expect(store.getState().notice.content).toEqual({ message: "Your backup is restored" });
  });
});

describe("with the document lock on", () => {
  test.each([
    ["backup", createBackup],
    ["restore", stageBackup],
  ])("a %s starts only after the unlock", async (_name, createThunk) => {
    const { store, services } = await startWithPhotos({ settings: { lockDocuments: true } });
    services.files.queueFile(buildBackupText());

    await expect(store.dispatch(createThunk())).rejects.toMatchObject({ reason: "cancelled" });
    services.deviceLock.queueResult("succeeded");
    await expect(store.dispatch(createThunk())).resolves.toMatchObject({ missingPhotoCount: 0 });
  });

  test("a checked backup is not restored after the app has locked again", async () => {
    const { store, services } = await startWithPhotos({ settings: { lockDocuments: true } });
    services.deviceLock.queueResult("succeeded");
    services.files.queueFile(buildBackupText());
    const backup = await store.dispatch(stageBackup());
    services.lifecycle.emit("background");
    services.clock.setLocalTime("2027-01-13T13:00");
    services.lifecycle.emit("active");

    await expect(store.dispatch(restoreBackup(backup))).rejects.toMatchObject({ reason: "cancelled" });
    expect(store.getState().data.settings.lockDocuments).toBe(true);
  });

  test("a finished backup is not shared after the app has locked again", async () => {
    const { store, services } = await startWithPhotos({ settings: { lockDocuments: true } });
    services.deviceLock.queueResult("succeeded");
    const backup = await store.dispatch(createBackup());
    services.lifecycle.emit("background");
    services.clock.setLocalTime("2027-01-13T13:00");
    services.lifecycle.emit("active");

    await expect(store.dispatch(shareBackup(backup))).rejects.toMatchObject({ reason: "cancelled" });
    expect(services.sharing.sharedFiles).toEqual([]);
  });
});

describe("the backup reminder", () => {
  // The builders' install was first run on 1 January at 09:00.
  const DAY_30 = { now: "2027-01-31T09:00" };
  const addTask = (store) => store.dispatch(commitAction(putTasks([buildTask()])));
  const isShown = (store) => selectIsBackupReminderShown(store.getState());

  test.each([
    ["2027-01-31T08:59", false],
    ["2027-01-31T09:00", true],
  ])("after a change and a restart at %s, shown is %s", async (now, expected) => {
    const { store, services } = await startWithPhotos();
    await addTask(store);
    services.clock.setLocalTime(now);

    expect(isShown(await startStore(services.restart()))).toBe(expected);
  });

  test("a changed setting is no reason for it", async () => {
    const { store } = await startWithPhotos({ tasks: [buildTask()] }, DAY_30);

    await store.dispatch(commitAction(updateSettings({ theme: "dark" })));

    expect(isShown(store)).toBe(false);
  });

  test("Simple mode does not show it", async () => {
    const { store } = await startWithPhotos({ settings: { mode: "simple" } }, DAY_30);

    await addTask(store);

    expect(isShown(store)).toBe(false);
  });

  test("a dismissal lasts 30 days", async () => {
    const { store, services } = await startWithPhotos({}, DAY_30);
    await addTask(store);

    await store.dispatch(dismissBackupReminder());

    expect(isShown(store)).toBe(false);
    services.clock.setLocalTime("2027-03-02T09:00");
    expect(isShown(await startStore(services.restart()))).toBe(true);
  });

  test("a saved backup ends it until the next change", async () => {
    const { store, services } = await startWithPhotos({}, DAY_30);
    await addTask(store);

    await store.dispatch(confirmBackupSaved(await store.dispatch(createBackup())));

    services.clock.setLocalTime("2027-12-01T09:00");
    expect(isShown(await startStore(services.restart()))).toBe(false);
  });

  test("a change made between writing and saving a backup still counts", async () => {
    const { store } = await startWithPhotos();
    const backup = await store.dispatch(createBackup());
    await addTask(store);

    await store.dispatch(confirmBackupSaved(backup));

    expect(store.getState().data.backupStatus.hasChangesSinceBackup).toBe(true);
  });
});
