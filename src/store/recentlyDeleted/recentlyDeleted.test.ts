import {
  buildCompletion,
  buildDocument,
  buildItem,
  buildList,
  buildReceipt,
  buildTask,
} from "../../../test/builders";
import { buildDataWithDeletions } from "../../../test/deletedData";
import { flushPromises, startStore } from "../../../test/startStore";
import { createInstall, readStoredData } from "../../../test/storedData";
import { updateSettings } from "../core/actions";
import { deleteWithUndo } from "../core/thunks";
import { selectVisibleDeletions } from "./selectors";
import { purgeGroups, restoreGroup } from "./thunks";

const PHOTO_PATH = "photos/receipt.jpg";
const RECEIPT = buildReceipt({ photoPath: PHOTO_PATH });
const LIST = buildList();
const MILK = buildItem({ listId: LIST.id, name: "Milk" });
const BREAD = buildItem({ listId: LIST.id, name: "Bread" });
/** Exactly 30 days before the fake clock starts. */
const EXPIRED_AT = "2026-12-14T11:00:00.000Z";

async function startWithDeletions(data, deletions) {
  const services = await createInstall({ data: buildDataWithDeletions(data, deletions) });
  await services.photoStorage.writeBase64(PHOTO_PATH, "/9j/AAAA");
  const store = await startStore(services);
  const getGroups = () => selectVisibleDeletions(store.getState());
  const getGroup = (collection) => getGroups().find((group) => group.target.collection === collection);
  const runThunk = async (thunk) => {
    await store.dispatch(thunk);
    await flushPromises();
  };
  return { services, store, getGroups, getGroup, runThunk };
}

describe("restoring", () => {
  test("a task returns with its completions", async () => {
    const task = buildTask({ repeat: "daily" });
    const data = { tasks: [task], completions: [buildCompletion({ taskId: task.id })] };
    const { services, getGroup, runThunk } = await startWithDeletions(data, [["tasks", [task]]]);

    await runThunk(restoreGroup(getGroup("tasks"), task.title));

    expect(await readStoredData(services)).toMatchObject({ ...data, deletedRecords: [] });
  });

  test("a list is one row, and returns with its items", async () => {
    const data = { lists: [LIST], items: [MILK, BREAD] };
    const { services, getGroups, runThunk } = await startWithDeletions(data, [["lists", [LIST]]]);
    expect(getGroups()).toMatchObject([{ target: { record: LIST }, targetCount: 1 }]);

    await runThunk(restoreGroup(getGroups()[0], LIST.name));

    expect(await readStoredData(services)).toMatchObject({ ...data, deletedRecords: [] });
  });

  describe("an item whose list was deleted after it", () => {
    const data = { lists: [LIST], items: [MILK, BREAD] };
    const deletions = [
      ["items", [MILK]],
      ["lists", [LIST]],
    ];

    test("brings that list back too", async () => {
      const { services, getGroup, runThunk } = await startWithDeletions(data, deletions);

      await runThunk(restoreGroup(getGroup("items"), MILK.name));

      expect(await readStoredData(services)).toMatchObject({ ...data, deletedRecords: [] });
    });

    test("gets a new list when that one has been purged", async () => {
      const { services, getGroup, runThunk } = await startWithDeletions(data, deletions);
      await runThunk(purgeGroups([getGroup("lists")]));

      await runThunk(restoreGroup(getGroup("items"), MILK.name));

      expect(await readStoredData(services)).toMatchObject({
        lists: [{ id: LIST.id, name: "Brought back" }],
        items: [MILK],
      });
    });
  });

  test("a receipt keeps its photo", async () => {
    const { services, getGroup, runThunk } = await startWithDeletions({ receipts: [RECEIPT] }, [
      ["receipts", [RECEIPT]],
    ]);

    await runThunk(restoreGroup(getGroup("receipts"), RECEIPT.shop));

    expect(await services.photoStorage.listPaths()).toEqual([PHOTO_PATH]);
  });
});

describe("purging", () => {
  test("keeps the record and its photo when the write fails", async () => {
    const { services, getGroups, runThunk } = await startWithDeletions({ receipts: [RECEIPT] }, [
      ["receipts", [RECEIPT]],
    ]);
    services.faults.failAt(1);

    await runThunk(purgeGroups(getGroups()));

    expect(getGroups()).toHaveLength(1);
    expect(await services.photoStorage.listPaths()).toEqual([PHOTO_PATH]);
  });

  test("ends the Undo of the first delete", async () => {
    const { store, getGroups, runThunk } = await startWithDeletions({ receipts: [RECEIPT] }, []);
    await runThunk(deleteWithUndo({ collection: "receipts", ids: [RECEIPT.id] }, "Deleted"));

    await runThunk(purgeGroups(getGroups()));

    expect(store.getState().notice.content).toEqual({ message: "Deleted for good" });
  });
});

describe("after 30 days", () => {
  const startWithExpiredReceipt = () =>
    startWithDeletions({ receipts: [RECEIPT], lists: [LIST] }, [
      ["receipts", [RECEIPT], EXPIRED_AT],
      ["lists", [LIST], "2026-12-14T11:01:00.000Z"],
    ]);

  test("a deletion is hidden at start-up, without a write", async () => {
    const { services, getGroups } = await startWithExpiredReceipt();

    expect(getGroups()).toMatchObject([{ target: { record: LIST } }]);
    expect(services.storage.bytesWritten).toBe(0);
  });

  test.each([
    ["the next change", ({ store }) => store.dispatch(updateSettings({ colourTheme: 1 }))],
    ["a return to the foreground", ({ services }) => services.lifecycle.emit("active")],
  ])("%s purges it, with its photo", async (_title, causePurge) => {
    const app = await startWithExpiredReceipt();

    causePurge(app);
    await flushPromises();

    expect((await readStoredData(app.services)).deletedRecords).toMatchObject([{ record: LIST }]);
    expect(await app.services.photoStorage.listPaths()).toEqual([]);
  });
});

test("a mode hides the deletions of its hidden modules, and purging all keeps them", async () => {
  const document = buildDocument();
  const { services, getGroups, runThunk } = await startWithDeletions(
    { settings: { mode: "student" }, documents: [document], lists: [LIST] },
    [
      ["documents", [document]],
      ["lists", [LIST]],
    ],
  );

  await runThunk(purgeGroups(getGroups()));

  expect((await readStoredData(services)).deletedRecords).toMatchObject([{ record: document }]);
});
