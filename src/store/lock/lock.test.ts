import { buildDocument, buildList, buildTask } from "../../../test/builders";
import { flushPromises, startStore } from "../../../test/startStore";
import { leaveAppFor } from "../../../test/steps/lifecycle";
import { createInstall } from "../../../test/storedData";
import { MINUTE_MS } from "../../domain/dates";
import { updateSettings } from "../core/actions";
import { deleteWithUndo } from "../core/thunks";
import { exportReceipts } from "../receipts/thunks";
import { shareList } from "../shopping/thunks";
import { selectAreDocumentsLocked } from "./selectors";
import { authenticateUser, runWithSystemUi, unlockDocuments } from "./thunks";

async function startWithLock({ lockDocuments = true, hasPasscode = true } = {}) {
  const data = { settings: { lockDocuments }, documents: [buildDocument()], tasks: [buildTask()] };
  const services = await createInstall({ data });
  services.deviceLock.setHasPasscode(hasPasscode);
  const store = await startStore(services);
  return { services, store, isLocked: () => selectAreDocumentsLocked(store.getState()) };
}

async function startUnlocked() {
  const app = await startWithLock();
  app.services.deviceLock.queueResult("succeeded");
  await app.store.dispatch(unlockDocuments());
  return app;
}

test("with the lock off, unlocking succeeds without a prompt", async () => {
  const { services, store } = await startWithLock({ lockDocuments: false });

  expect(await store.dispatch(unlockDocuments())).toBe(true);
  expect(services.deviceLock.promptMessages).toEqual([]);
});

test("authenticateUser prompts although the settings have the lock off", async () => {
  const { store } = await startWithLock({ lockDocuments: false });

  expect(await store.dispatch(authenticateUser())).toBe(false);
});

test("a cancelled prompt keeps documents locked", async () => {
  const { store, isLocked } = await startWithLock();

  expect(await store.dispatch(unlockDocuments())).toBe(false);
  expect(isLocked()).toBe(true);
});

test("a prompt that rejects keeps documents locked and shows an error", async () => {
  const { services, store, isLocked } = await startWithLock();
  jest.spyOn(services.deviceLock, "authenticate").mockRejectedValue(new Error("No activity"));

  expect(await store.dispatch(unlockDocuments())).toBe(false);
  expect(isLocked()).toBe(true);
  expect(store.getState().notice.content?.isError).toBe(true);
});

test("unlocked documents need no second prompt", async () => {
  const { services, store } = await startUnlocked();

  expect(await store.dispatch(unlockDocuments())).toBe(true);
  expect(services.deviceLock.promptMessages).toHaveLength(1);
});

test("a phone with no passcode does not lock documents", async () => {
  const { isLocked } = await startWithLock({ hasPasscode: false });

  expect(isLocked()).toBe(false);
});

test("a passcode that is removed while documents are locked locks nobody out", async () => {
  const { services, store } = await startWithLock();
  services.deviceLock.setHasPasscode(false);

  expect(await store.dispatch(unlockDocuments())).toBe(true);
});

test.each([
  [MINUTE_MS, false],
  [MINUTE_MS + 1, true],
  [-MINUTE_MS, true],
])("after the clock moves %i ms in the background, isLocked is %s", async (durationMs, expected) => {
  const { services, isLocked } = await startUnlocked();

  leaveAppFor(services, durationMs);

  expect(isLocked()).toBe(expected);
});

test.each([
  [10, false],
  [16, true],
])("after %i minutes in the camera, isLocked is %s", async (minuteCount, expected) => {
  const { services, store, isLocked } = await startUnlocked();

  // Android delivers the camera's result before the app is active again.
  await store.dispatch(runWithSystemUi(async () => services.lifecycle.emit("background")));
  services.clock.advanceBy(minuteCount * MINUTE_MS);
  services.lifecycle.emit("active");

  expect(isLocked()).toBe(expected);
});

test.each([
  ["a list", "shareText", shareList(buildList())],
  ["receipts", "shareFile", exportReceipts([], "shareSheet")],
])("10 minutes in the share sheet of %s do not relock", async (_name, method, thunk) => {
  const { services, store, isLocked } = await startUnlocked();
  jest.spyOn(services.sharing, method).mockImplementation(async () => leaveAppFor(services, 10 * MINUTE_MS));

  await store.dispatch(thunk);

  expect(isLocked()).toBe(false);
});

test.each([
  ["documents", undefined],
  ["tasks", "Deleted"],
])("after relocking, the notice of a deletion from %s is %s", async (collection, expected) => {
  const { services, store } = await startUnlocked();
  const [{ id }] = store.getState().data[collection];
  await store.dispatch(deleteWithUndo({ collection, ids: [id] }, "Deleted"));

  leaveAppFor(services, 2 * MINUTE_MS);

  expect(store.getState().notice.content?.message).toBe(expected);
});

test("the time spent in the prompt does not relock", async () => {
  const { services, store, isLocked } = await startWithLock();
  services.deviceLock.queueResult("succeeded");

  services.lifecycle.emit("inactive");
  services.clock.advanceBy(5 * MINUTE_MS);
  await store.dispatch(unlockDocuments());
  services.lifecycle.emit("active");

  expect(isLocked()).toBe(false);
});

test("the app switcher is protected exactly while the lock is on", async () => {
  const { services, store } = await startWithLock();
  expect(services.deviceLock.isAppSwitcherProtected).toBe(true);

  store.dispatch(updateSettings({ lockDocuments: false }));
  await flushPromises();

  expect(services.deviceLock.isAppSwitcherProtected).toBe(false);
});
