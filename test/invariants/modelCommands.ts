import { findRecord } from "../../src/domain/appData";
import { addDays, addMinutes, DAY_MS, getDate, getTime, MINUTE_MS } from "../../src/domain/dates";
import { undoChanges } from "../../src/store/core/actions";
import { readClock } from "../../src/store/core/deviceState";
import { dismissNotice } from "../../src/store/core/noticeState";
import { commitAction, deleteWithUndo } from "../../src/store/core/thunks";
import { saveDocument } from "../../src/store/documents/actions";
import { saveReceipt } from "../../src/store/receipts/actions";
import { purgeDeletions, restoreDeletion } from "../../src/store/recentlyDeleted/actions";
import { renameList } from "../../src/store/shopping/actions";
import { createList, saveNewItems } from "../../src/store/shopping/thunks";
import { putTasks } from "../../src/store/tasks/actions";
import { answerDoseQuestion, completeTask } from "../../src/store/tasks/completionThunks";
import {
  moveTasksToToday,
  moveTaskToTomorrow,
  skipTasks,
  snoozeTask,
} from "../../src/store/tasks/rescheduleThunks";
import { encodePhoto, exportBackupText, restoreFile } from "../backupFiles";
import { buildDocument, buildReceipt, buildTask, getOccurrence } from "../builders";
import { restartStore, type RunningApp } from "../startStore";
import { saveWithPhoto } from "./changes";
import { expectNoStrayFiles } from "./invariants";
import { getNextDailyDueAt, type Model, type ModelRecord, type TaskProgress } from "./model";

/** Acts on the model and on the app. `choice` picks a record or a value. A command that does not apply does nothing. */
type Command = (model: Model, app: RunningApp, choice: number) => unknown;

function pickEntry<Entry>(entries: Iterable<Entry>, choice: number): Entry | undefined {
  const candidates = [...entries];
  return candidates[choice % candidates.length];
}

const getNow = ({ services }: RunningApp) => readClock(services.clock).local;
function updateRecord(model: Model, id: string, changes: Partial<ModelRecord>): void {
  model.records.set(id, { ...model.records.get(id), ...changes });
}

/** Presses Done, and answers a question about a dose with the earliest one offered. */
function completeAndConfirm(task) {
  return async (dispatch, getState) => {
    await dispatch(completeTask(getOccurrence(task)));
    const [question] = getState().doseQuestions;
    if (question) {
      await dispatch(answerDoseQuestion(question, question.earlierDueAt ?? question.dueAt));
    }
  };
}

/** A command on an open task, with Undo. `getChanges` returns undefined for a task to which it does not apply. */
function createTaskCommand(
  createThunk,
  getChanges: (progress: TaskProgress, app: RunningApp) => Partial<TaskProgress> | undefined,
): Command {
  return async (model, app, choice) => {
    const candidates = [...model.records.values()].filter(
      ({ progress }) => progress?.isDone === false && getChanges(progress, app),
    );
    const { id, progress } = pickEntry(candidates, choice) ?? {};
    if (id) {
      updateRecord(model, id, {
        progress: { ...progress, snoozedUntil: undefined, ...getChanges(progress, app) },
      });
      model.undo = () => updateRecord(model, id, { progress });
      await app.store.dispatch(createThunk(findRecord(app.store.getState().data, "tasks", id)));
    }
  };
}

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
  addTask(model, app, choice) {
    const isDaily = choice % 2 === 0;
    const dueAt = addMinutes(getNow(app), (choice - 30) * 47);
    const task = buildTask({
      title: `Task ${choice}`,
      dueAt,
      repeat: isDaily ? "daily" : "none",
      ...(choice % 4 === 0 && { category: "medicine" }),
    });
    const progress = { dueAt, isDaily, isDone: false, completionCount: 0 };
    updateRecord(model, task.id, { id: task.id, collection: "tasks", name: task.title, progress });
    return app.store.dispatch(commitAction(putTasks([task])));
  },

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
    return saveWithPhoto((photoPath) => saveReceipt({ ...receipt, photoPath }), `${choice}`)(app);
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
    return saveWithPhoto((photoPath) => saveDocument({ ...document, photoPath }), `${choice}`)(app);
  },

  edit(model, app, choice) {
    const { id, collection, photo } = pickEntry(model.records.values(), choice) ?? {};
    if (!id) {
      return undefined;
    }
    const name = `Edit ${choice}`;
    const record = findRecord(app.store.getState().data, collection, id);
    updateRecord(model, id, { name, photo: photo && encodePhoto(name) });
    const editByCollection = {
      tasks: ({ store }) => store.dispatch(commitAction(putTasks([{ ...record, title: name }]))),
      lists: ({ store }) => store.dispatch(commitAction(renameList({ listId: id, name }))),
      receipts: saveWithPhoto((photoPath) => saveReceipt({ ...record, shop: name, photoPath }), name),
      documents: saveWithPhoto((photoPath) => saveDocument({ ...record, title: name, photoPath }), name),
    };
    return editByCollection[collection](app);
  },

  complete: createTaskCommand(completeAndConfirm, ({ isDaily, dueAt, completionCount }, app) =>
    isDaily
      ? { dueAt: getNextDailyDueAt(dueAt, getNow(app)), completionCount: completionCount + 1 }
      : { isDone: true },
  ),

  snooze: createTaskCommand(
    (task) => snoozeTask(getOccurrence(task)),
    ({ dueAt, snoozedUntil }, app) => {
      const snoozeEnd = new Date(app.services.clock.getTimestamp() + 15 * MINUTE_MS).toISOString();
      return dueAt <= getNow(app) && snoozedUntil !== snoozeEnd ? { snoozedUntil: snoozeEnd } : undefined;
    },
  ),

  skip: createTaskCommand(
    (task) => skipTasks([task]),
    ({ isDaily, dueAt }, app) =>
      isDaily && dueAt > getNow(app) ? { dueAt: getNextDailyDueAt(dueAt, dueAt) } : undefined,
  ),

  moveToToday: createTaskCommand(
    (task) => moveTasksToToday([task]),
    ({ isDaily, dueAt }, app) => {
      const now = getNow(app);
      const atSameTime = `${getDate(now)}T${getTime(dueAt)}`;
      const nextFullHour = addMinutes(`${now.slice(0, 13)}:00`, 60);
      return !isDaily && dueAt < now ? { dueAt: atSameTime > now ? atSameTime : nextFullHour } : undefined;
    },
  ),

  moveToTomorrow: createTaskCommand(moveTaskToTomorrow, ({ isDaily, dueAt }, app) => {
    const tomorrow = addDays(getDate(getNow(app)), 1);
    return !isDaily && dueAt < tomorrow ? { dueAt: `${tomorrow}T${getTime(dueAt)}` } : undefined;
  }),

  async delete(model, { store, services }, choice) {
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
      await store.dispatch(deleteWithUndo({ collection, ids: [id] }, "Deleted"));
    }
  },

  undo(model, { store }) {
    if (model.undo) {
      model.undo();
      model.undo = undefined;
      store.dispatch(undoChanges(store.getState().notice.content.changes));
    }
  },

  bringBack: createDeletionCommand(
    (deletionId) =>
      restoreDeletion({ deletionId, fallbackListName: "List", restoredAt: "2027-01-13T11:00:00.000Z" }),
    true,
  ),

  deleteForGood: createDeletionCommand((deletionId) => purgeDeletions({ deletionIds: [deletionId] }), false),

  passTime(model, { store, services }, choice) {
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

  async restart(model, app) {
    model.undo = undefined;
    Object.assign(app, await restartStore(app));
    expectNoStrayFiles(app);
  },

  async backUp(model, { store, services }) {
    model.backup = { text: await exportBackupText(store, services), records: [...model.records.values()] };
  },

  async restore(model, { store, services }) {
    if (model.backup) {
      model.records = new Map(model.backup.records.map((record) => [record.id, record]));
      model.deletions.clear();
      model.undo = undefined;
      expect(await restoreFile(store, services, model.backup.text)).toBeUndefined();
    }
  },
};
