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

const createThunkStep =
  (thunk): Step =>
  ({ store }) =>
    store.dispatch(thunk);
const createCommitStep = (action: Action): Step => createThunkStep(commitAction(action));
const createDeleteStep = (collection: DeletionTarget["collection"], { id }): Step =>
  createThunkStep(deleteWithUndo({ collection, ids: [id] }, "Deleted"));
const getDeletionId = (store) => store.getState().data.deletedRecords[0].deletionId;
const undoLastChange: Step = ({ store }) =>
  store.dispatch(undoChanges(store.getState().notice.content.changes));

/** Does what an editor does: imports a photo, saves the record with it, and releases its draft on closing. */
export function createPhotoSaveStep(
  createAction: (photoPath: string) => Action,
  contents = "new photo",
): Step {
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
  "add several doses": { run: createCommitStep(putTasks(newTasks)) },
  "edit a task": { run: createCommitStep(putTasks([{ ...bill, dueAt: "2027-01-20T18:00" }])) },
  "complete a task": { run: createThunkStep(completeTask(getOccurrence(overdueTask))) },
  "take a dose": { run: createThunkStep(completeTask(getOccurrence(medicine))) },
  "undo a completion": {
    prepare: createThunkStep(completeTask(getOccurrence(medicine))),
    run: undoLastChange,
  },
  "reopen a completion": { run: createThunkStep(reopenTask(medicine.id, completion.id)) },
  "snooze a task": { run: createThunkStep(snoozeTask(getOccurrence(medicine))) },
  "skip an occurrence": { run: createThunkStep(skipTasks([bill])) },
  "move a task to today": { run: createThunkStep(moveTasksToToday([overdueTask])) },
  "move a task to tomorrow": { run: createThunkStep(moveTaskToTomorrow(overdueTask)) },
  "add a paid bill to spending": {
    prepare: createThunkStep(completeTask(getOccurrence(bill))),
    run: ({ store }) =>
      store.dispatch(commitWithUndo(store.getState().notice.content.followUp.action, { message: "Added" })),
  },
  "delete a task with its completions": { run: createDeleteStep("tasks", medicine) },

  "add a list": { run: createThunkStep(createList("Chemist")) },
  "rename a list": { run: createCommitStep(renameList({ listId: list.id, name: "Market" })) },
  "add items": {
    run: createThunkStep(
      saveNewItems(list.id, [
        { name: "Eggs", checked: false },
        { name: "Tea", checked: false },
      ]),
    ),
  },
  "edit an item": {
    run: createThunkStep(saveItemEdit(item.id, { name: "Oat milk", quantity: 2, unit: "l" })),
  },
  "check an item": { run: createCommitStep(toggleItem({ itemId: item.id })) },
  "uncheck all items": { run: createCommitStep(uncheckAllItems({ listId: list.id })) },
  "clear checked items": { run: createDeleteStep("items", item) },
  "delete a list with its items": { run: createDeleteStep("lists", list) },

  "add a receipt with a photo": {
    run: createPhotoSaveStep((photoPath) => saveReceipt({ ...newReceipt, photoPath })),
  },
  "replace a receipt's photo": {
    run: createPhotoSaveStep((photoPath) => saveReceipt({ ...receipt, photoPath })),
  },
  "remove a receipt's photo": { run: createCommitStep(saveReceipt({ ...receipt, photoPath: undefined })) },
  "delete a receipt": { run: createDeleteStep("receipts", receipt) },
  "undo a deletion": { prepare: createDeleteStep("receipts", receipt), run: undoLastChange },
  "add a document with a photo of its back": {
    run: createPhotoSaveStep((backPhotoPath) => saveDocument({ ...newDocument, backPhotoPath })),
  },
  "renew a document": {
    run: createPhotoSaveStep((photoPath) =>
      saveDocument({ ...passport, expiresOn: "2037-06-01", photoPath }),
    ),
  },
  "delete a document": { run: createDeleteStep("documents", passport) },

  "restore a deleted document": {
    prepare: createDeleteStep("documents", passport),
    run: ({ store }) =>
      store.dispatch(
        restoreDeletion({
          deletionId: getDeletionId(store),
          fallbackListName: "List",
          restoredAt: list.createdAt,
        }),
      ),
  },
  "purge a deleted document": {
    prepare: createDeleteStep("documents", passport),
    run: ({ store }) => store.dispatch(purgeDeletions({ deletionIds: [getDeletionId(store)] })),
  },
  "purge a deletion after 30 days": {
    async prepare(app) {
      await createDeleteStep("receipts", receipt)(app);
      app.services.clock.setLocalTime("2027-02-20T12:00");
      app.services.notifier.deliverDue();
    },
    run: ({ services }) => services.lifecycle.emit("active"),
  },

  "change the language": { run: createCommitStep(updateSettings({ language: "de" })) },
  "set a budget": {
    run: createCommitStep(updateSettings({ monthlyBudget: { amountMinor: 50_000, currency: "EUR" } })),
  },
  "lock documents": { run: createCommitStep(updateSettings({ lockDocuments: true })) },
  "dismiss the backup reminder": { run: createThunkStep(dismissBackupReminder()) },
  "confirm a backup": {
    prepare: createThunkStep(createBackup()),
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
