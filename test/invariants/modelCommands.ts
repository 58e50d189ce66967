import { findRecord } from "../../src/domain/appData";
import { addDays, DAY_MS, getDate, MINUTE_MS } from "../../src/domain/dates";
import { undoChanges, updateSettings } from "../../src/store/core/actions";
import { dismissNotice } from "../../src/store/core/noticeState";
import { commitAction, deleteWithUndo } from "../../src/store/core/thunks";
import { saveDocument } from "../../src/store/documents/actions";
import { setUnlocked } from "../../src/store/lock/lockState";
import { saveReceipt } from "../../src/store/receipts/actions";
import { purgeDeletions, restoreDeletion } from "../../src/store/recentlyDeleted/actions";
import { renameList } from "../../src/store/shopping/actions";
import { createList, saveNewItems } from "../../src/store/shopping/thunks";
import { putTasks } from "../../src/store/tasks/actions";
import { encodePhoto, exportBackupText, restoreFile } from "../backupFiles";
import { buildDocument, buildReceipt } from "../builders";
import { restartStore } from "../startStore";
import { createPhotoSaveStep } from "./changes";
import { expectNoStrayFiles } from "./invariants";
import { getNow, pickEntry, updateRecord, type Command } from "./modelSteps";
import { TASK_COMMANDS } from "./modelTaskCommands";

/** A command on an entry of Recently deleted. Its notice replaces any offer of Undo. */
function createDeletionCommand(createAction, isRestored: boolean): Command {
  return (model, { store }, choice) => {
    const { record } = pickEntry(model.deletions.values(), choice) ?? {};
    if (record) {
      model.deletions.delete(record.id);
      model.undo = undefined;
      if (isRestored) {
        model.records.set(record.id, record);
      }
      const { deletionId } = store
        .getState()
        .data.deletedRecords.find((entry) => entry.record.id === record.id);
      store.dispatch(createAction(deletionId));
    }
  };
}

export const COMMANDS: Record<string, Command> = {
  ...TASK_COMMANDS,

  async addList(model, { store }, choice) {
    const id = await store.dispatch(createList(`List ${choice}`));
    updateRecord(model, id, { id, collection: "lists", name: `List ${choice}`, itemCount: 1 });
    await store.dispatch(saveNewItems(id, [{ name: "Milk", checked: false }]));
  },

  addReceipt(model, app, choice) {
    const warrantyUntil = addDays(getDate(getNow(app)), choice);
    const receipt = buildReceipt({ warrantyUntil, remindBeforeWarrantyEnds: true });
    updateRecord(model, receipt.id, {
      id: receipt.id,
      collection: "receipts",
      name: receipt.shop,
      photo: encodePhoto(`${choice}`),
    });
    return createPhotoSaveStep((photoPath) => saveReceipt({ ...receipt, photoPath }), `${choice}`)(app);
  },

  addDocument(model, app, choice) {
    const document = buildDocument({
      expiresOn: addDays(getDate(getNow(app)), choice),
      remindOnExpiry: true,
    });
    updateRecord(model, document.id, {
      id: document.id,
      collection: "documents",
      name: document.title,
      photo: encodePhoto(`${choice}`),
    });
    return createPhotoSaveStep((photoPath) => saveDocument({ ...document, photoPath }), `${choice}`)(app);
  },

  editRecord(model, app, choice) {
    const { id, collection } = pickEntry(model.records.values(), choice) ?? {};
    if (!id) {
      return undefined;
    }
    const name = `Edit ${choice}`;
    const record = findRecord(app.store.getState().data, collection, id);
    const hasPhoto = collection === "receipts" || collection === "documents";
    updateRecord(model, id, { name, photo: hasPhoto ? encodePhoto(name) : undefined });
    const editByCollection = {
      tasks: ({ store }) => store.dispatch(commitAction(putTasks([{ ...record, title: name }]))),
      lists: ({ store }) => store.dispatch(commitAction(renameList({ listId: id, name }))),
      receipts: createPhotoSaveStep((photoPath) => saveReceipt({ ...record, shop: name, photoPath }), name),
      documents: createPhotoSaveStep(
        (photoPath) => saveDocument({ ...record, title: name, photoPath }),
        name,
      ),
    };
    return editByCollection[collection](app);
  },

  changeBudgetAndLock(model, { store }, choice) {
    model.settings = {
      monthlyBudget: { amountMinor: choice * 1000, currency: "EUR" },
      lockDocuments: choice % 2 === 0,
    };
    model.undo = undefined;
    store.dispatch(updateSettings(model.settings));
  },

  async deleteRecord(model, { store, services }, choice) {
    const record = pickEntry(model.records.values(), choice);
    if (record) {
      const { id, collection, progress } = record;
      const deletedRecord = { ...record, progress: progress && { ...progress, snoozedUntil: undefined } };
      model.records.delete(id);
      model.deletions.set(id, { record: deletedRecord, deletedAt: services.clock.getTimestamp() });
      model.undo = () => {
        model.deletions.delete(id);
        model.records.set(id, record);
      };
      // A locked document cannot be opened, so its owner has unlocked before deleting it.
      store.dispatch(setUnlocked());
      await store.dispatch(deleteWithUndo({ collection, ids: [id] }, "Deleted"));
    }
  },

  undoChange(model, { store }) {
    if (model.undo) {
      model.undo();
      model.undo = undefined;
      store.dispatch(undoChanges(store.getState().notice.content.changes));
    }
  },

  restoreDeletion: createDeletionCommand(
    (deletionId) =>
      restoreDeletion({ deletionId, fallbackListName: "List", restoredAt: "2027-01-13T11:00:00.000Z" }),
    true,
  ),

  purgeDeletion: createDeletionCommand((deletionId) => purgeDeletions({ deletionIds: [deletionId] }), false),

  advanceClock(model, { store, services }, choice) {
    services.lifecycle.emit("background");
    services.clock.advanceBy(pickEntry([5 * MINUTE_MS, 200 * MINUTE_MS, DAY_MS, 16 * DAY_MS], choice));
    services.notifier.deliverDue();
    store.dispatch(dismissNotice());
    services.lifecycle.emit("active");
    model.undo = undefined;
    for (const [id, { deletedAt }] of model.deletions) {
      if (services.clock.getTimestamp() - deletedAt >= 30 * DAY_MS) {
        model.deletions.delete(id);
      }
    }
  },

  async restartApp(model, app) {
    model.undo = undefined;
    Object.assign(app, await restartStore(app));
    expectNoStrayFiles(app);
  },

  async createBackup(model, { store, services }) {
    store.dispatch(setUnlocked());
    model.backup = {
      text: await exportBackupText(store, services),
      records: [...model.records.values()],
      settings: model.settings,
    };
  },

  async restoreBackup(model, { store, services }) {
    if (model.backup) {
      model.records = new Map(model.backup.records.map((record) => [record.id, record]));
      model.deletions.clear();
      model.settings = model.backup.settings;
      store.dispatch(setUnlocked());
      model.undo = undefined;
      expect(await restoreFile(store, services, model.backup.text)).toBeUndefined();
    }
  },
};
