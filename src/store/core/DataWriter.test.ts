import { buildCompletion, buildReceipt, buildTask } from "../../../test/builders";
import { flushPromises, startInstall, startStore } from "../../../test/startStore";
import { createInstall, readStoredData } from "../../../test/storedData";
import { undoChanges, updateSettings } from "./actions";
import { commitAction, deleteWithUndo } from "./thunks";

test("start-up writes nothing", async () => {
  const { services } = await startInstall({ data: { tasks: [buildTask()], receipts: [buildReceipt()] } });

  expect(services.storage.bytesWritten).toBe(0);
});

test("a plain action is stored", async () => {
  const { services, store } = await startInstall();

  store.dispatch(updateSettings({ language: "pl" }));
  await flushPromises();

  expect((await readStoredData(services.restart())).settings.language).toBe("pl");
});

test("a change during first run is not stored", async () => {
  const { services, store } = await startInstall({ data: "none" });

  store.dispatch(updateSettings({ language: "pl" }));
  await flushPromises();

  expect(services.storage.entries.size).toBe(0);
});

test("a failed write restores the previous state and replaces Undo with an error", async () => {
  const task = buildTask();
  const { services, store } = await startInstall({ data: { tasks: [task] } });
  services.faults.failAt(2);

  const isStored = await store.dispatch(deleteWithUndo({ collection: "tasks", ids: [task.id] }, "Deleted"));

  expect(isStored).toBe(false);
  expect(store.getState().data.tasks).toEqual([task]);
  expect(store.getState().notice.content).toEqual({
    isError: true,
    message: expect.stringContaining("couldn’t be saved"),
  });
});

test("a failed write also rejects the change that was waiting behind it", async () => {
  const { services, store } = await startInstall();
  services.faults.failAt(2);

  const firstResult = store.dispatch(commitAction(updateSettings({ theme: "dark" })));
  await Promise.resolve();
  const secondResult = store.dispatch(commitAction(updateSettings({ colourTheme: 3 })));

  expect(await Promise.all([firstResult, secondResult])).toEqual([false, false]);
  expect(store.getState().data.settings).toMatchObject({ theme: "system", colourTheme: 0 });
});

test("the change after a failed write is stored", async () => {
  const { services, store } = await startInstall();
  services.faults.failAt(2);
  await store.dispatch(commitAction(updateSettings({ theme: "dark" })));

  await store.dispatch(commitAction(updateSettings({ colourTheme: 3 })));

  expect((await readStoredData(services.restart())).settings).toMatchObject({
    theme: "system",
    colourTheme: 3,
  });
});

test("Undo of a deleted task brings back its completions and empties Recently deleted", async () => {
  const task = buildTask({ repeat: "daily" });
  const completion = buildCompletion({ taskId: task.id });
  const { services, store } = await startInstall({ data: { tasks: [task], completions: [completion] } });
  await store.dispatch(deleteWithUndo({ collection: "tasks", ids: [task.id] }, "Deleted"));

  await store.dispatch(commitAction(undoChanges(store.getState().notice.content.changes)));

  expect(await readStoredData(services)).toMatchObject({
    tasks: [task],
    completions: [completion],
    deletedRecords: [],
  });
});

test("an empty store beside existing photos leads to recovery, not to first run", async () => {
  const services = await createInstall({ data: "none" });
  await services.photoStorage.writeBase64("photos/a.jpg", "/9j/");

  const store = await startStore(services);

  expect(store.getState().storage).toEqual({ status: "recovery", failure: "missingIndex" });
});
