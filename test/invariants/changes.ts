import type { Action } from "@reduxjs/toolkit";

import type { DeletionTarget } from "../../src/domain/recentlyDeleted/deletion";
import { confirmBackupSaved, createBackup, dismissBackupReminder } from "../../src/store/backup/backupThunks";
import { undoChanges, updateSettings } from "../../src/store/core/actions";
import { showNotice } from "../../src/store/core/noticeState";
import { commitAction, commitWithUndo, deleteWithUndo } from "../../src/store/core/thunks";
import { saveDocument } from "../../src/store/documents/actions";
import { importPhoto, releaseDraftPhotos } from "../../src/store/photos/thunks";
import { saveReceipt } from "../../src/store/receipts/actions";
import { purgeDeletions, restoreDeletion } from "../../src/store/recentlyDeleted/actions";
import { renameList, toggleItem, uncheckAllItems } from "../../src/store/shopping/actions";
import { createList, saveItemEdit, saveNewItems } from "../../src/store/shopping/thunks";
import { putTasks } from "../../src/store/tasks/actions";
import { completeTask, reopenTask } from "../../src/store/tasks/completionThunks";
import {
  moveTasksToToday,
  moveTaskToTomorrow,
  skipTasks,
  snoozeTask,
} from "../../src/store/tasks/rescheduleThunks";
import { buildBackupText, encodePhoto, restoreFile } from "../backupFiles";
import {
  buildCompletion,
  buildDocument,
  buildItem,
  buildList,
  buildReceipt,
  buildTask,
  getOccurrence,
} from "../builders";
import type { RunningApp } from "../startStore";

// The clock is at 13 January 2027, 12:00. The repeats end soon, which keeps each notification plan short.
const overdueTask = buildTask({ dueAt: "2027-01-12T15:00" });
const medicine = buildTask({
  category: "medicine",
  dueAt: "2027-01-13T11:55",
  repeat: "daily",
  repeatUntil: "2027-01-14",
  remindAgain: true,
});
const bill = buildTask({
  category: "bill",
  dueAt: "2027-01-15T09:00",
  repeat: "monthly",
  repeatUntil: "2027-02-28",
  earlyReminderMinutes: 1440,
  cost: { amountMinor: 4500, currency: "EUR" },
});
const completion = buildCompletion({ taskId: medicine.id, dueAt: "2027-01-12T11:55" });
const list = buildList();
const item = buildItem({ listId: list.id, checked: true });
const receipt = buildReceipt({ photoPath: "photos/receipt.jpg" });
const passport = buildDocument({
  expiresOn: "2027-06-01",
  photoPath: "photos/front.jpg",
  backPhotoPath: "photos/back.jpg",
});
const newTasks = [buildTask({ dueAt: "2027-01-14T08:00" }), buildTask({ dueAt: "2027-01-14T20:00" })];
const newReceipt = buildReceipt({ warrantyUntil: "2028-01-12", remindBeforeWarrantyEnds: true });
const newDocument = buildDocument({ expiresOn: "2030-01-01", remindOnExpiry: true });

export const INITIAL_DATA = {
  tasks: [overdueTask, medicine, bill],
  completions: [completion],
  lists: [list],
  items: [item],
  receipts: [receipt],
  documents: [passport],
};

export const BACKUP_TEXT = buildBackupText({
  tasks: newTasks,
  receipts: [{ ...newReceipt, photoPath: receipt.photoPath }],
  documents: [{ ...newDocument, photoPath: "front" }],
  photos: {
    [receipt.photoPath]: encodePhoto("restored receipt"),
    front: encodePhoto("restored front"),
    unused: encodePhoto("unused"),
  },
});

type Step = (app: RunningApp) => unknown;

export interface Change {
  /** Runs before the fault is planned. */
  prepare?: Step;
  run: Step;
}

const runThunk =
  (thunk): Step =>
  ({ store }) =>
    store.dispatch(thunk);
const commit = (action: Action): Step => runThunk(commitAction(action));
const remove = (collection: DeletionTarget["collection"], { id }): Step =>
  runThunk(deleteWithUndo({ collection, ids: [id] }, "Deleted"));
const getDeletionId = (store) => store.getState().data.deletedRecords[0].deletionId;
const undo: Step = ({ store }) => store.dispatch(undoChanges(store.getState().notice.content.changes));

/** Does what an editor does: imports a photo, saves the record with it, and releases its draft on closing. */
export function saveWithPhoto(createAction: (photoPath: string) => Action, contents = "new photo"): Step {
  return async ({ store, services }) => {
    const result = await store.dispatch(
      importPhoto(services.photoPicker.queuePhoto(encodePhoto(contents)).uri),
    );
    if (result.status !== "imported") {
      return store.dispatch(
        showNotice({ message: "The editor shows this at its photo field", isError: true }),
      );
    }
    await store.dispatch(commitAction(createAction(result.path)));
    return store.dispatch(releaseDraftPhotos([result.path]));
  };
}

/** Every kind of change to the stored data. A new one belongs here. */
export const CHANGES: Record<string, Change> = {
  "add several doses": { run: commit(putTasks(newTasks)) },
  "edit a task": { run: commit(putTasks([{ ...bill, dueAt: "2027-01-20T18:00" }])) },
  "complete a task": { run: runThunk(completeTask(getOccurrence(overdueTask))) },
  "take a dose": { run: runThunk(completeTask(getOccurrence(medicine))) },
  "undo a completion": { prepare: runThunk(completeTask(getOccurrence(medicine))), run: undo },
  "reopen a completion": { run: runThunk(reopenTask(medicine.id, completion.id)) },
  "snooze a task": { run: runThunk(snoozeTask(getOccurrence(medicine))) },
  "skip an occurrence": { run: runThunk(skipTasks([bill])) },
  "move a task to today": { run: runThunk(moveTasksToToday([overdueTask])) },
  "move a task to tomorrow": { run: runThunk(moveTaskToTomorrow(overdueTask)) },
  "add a paid bill to spending": {
    prepare: runThunk(completeTask(getOccurrence(bill))),
    run: ({ store }) =>
      store.dispatch(commitWithUndo(store.getState().notice.content.followUp.action, { message: "Added" })),
  },
  "delete a task with its completions": { run: remove("tasks", medicine) },

  "add a list": { run: runThunk(createList("Chemist")) },
  "rename a list": { run: commit(renameList({ listId: list.id, name: "Market" })) },
  "add items": {
    run: runThunk(
      saveNewItems(list.id, [
        { name: "Eggs", checked: false },
        { name: "Tea", checked: false },
      ]),
    ),
  },
  "edit an item": { run: runThunk(saveItemEdit(item.id, { name: "Oat milk", quantity: 2, unit: "l" })) },
  "check an item": { run: commit(toggleItem({ itemId: item.id })) },
  "uncheck all items": { run: commit(uncheckAllItems({ listId: list.id })) },
  "clear checked items": { run: remove("items", item) },
  "delete a list with its items": { run: remove("lists", list) },

  "add a receipt with a photo": {
    run: saveWithPhoto((photoPath) => saveReceipt({ ...newReceipt, photoPath })),
  },
  "replace a receipt's photo": { run: saveWithPhoto((photoPath) => saveReceipt({ ...receipt, photoPath })) },
  "remove a receipt's photo": { run: commit(saveReceipt({ ...receipt, photoPath: undefined })) },
  "delete a receipt": { run: remove("receipts", receipt) },
  "undo a deletion": { prepare: remove("receipts", receipt), run: undo },
  "add a document with a photo of its back": {
    run: saveWithPhoto((backPhotoPath) => saveDocument({ ...newDocument, backPhotoPath })),
  },
  "renew a document": {
    run: saveWithPhoto((photoPath) => saveDocument({ ...passport, expiresOn: "2037-06-01", photoPath })),
  },
  "delete a document": { run: remove("documents", passport) },

  "bring back a deleted document": {
    prepare: remove("documents", passport),
    run: ({ store }) =>
      store.dispatch(
        restoreDeletion({
          deletionId: getDeletionId(store),
          fallbackListName: "List",
          restoredAt: list.createdAt,
        }),
      ),
  },
  "delete a document for good": {
    prepare: remove("documents", passport),
    run: ({ store }) => store.dispatch(purgeDeletions({ deletionIds: [getDeletionId(store)] })),
  },
  "purge a deletion after 30 days": {
    async prepare(app) {
      await remove("receipts", receipt)(app);
      app.services.clock.setLocalTime("2027-02-20T12:00");
      app.services.notifier.deliverDue();
    },
    run: ({ services }) => services.lifecycle.emit("active"),
  },

  "change the language": { run: commit(updateSettings({ language: "de" })) },
  "set a budget": {
    run: commit(updateSettings({ monthlyBudget: { amountMinor: 50_000, currency: "EUR" } })),
  },
  "lock documents": { run: commit(updateSettings({ lockDocuments: true })) },
  "dismiss the backup reminder": { run: runThunk(dismissBackupReminder()) },
  "confirm a backup": {
    prepare: runThunk(createBackup()),
    run: ({ store }) => store.dispatch(confirmBackupSaved({ contents: store.getState().data })),
  },
  "restore a backup": {
    async run({ store, services }) {
      const error = await restoreFile(store, services, BACKUP_TEXT);
      return (
        error && store.dispatch(showNotice({ message: `A dialog shows "${error.reason}"`, isError: true }))
      );
    },
  },
};
