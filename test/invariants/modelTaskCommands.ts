import { findRecord } from "../../src/domain/appData";
import { addDays, addMinutes, getDate, getTime, getWeekday, MINUTE_MS } from "../../src/domain/dates";
import { commitAction, commitWithUndo } from "../../src/store/core/thunks";
import { putTasks } from "../../src/store/tasks/actions";
import { answerDoseQuestion, completeTask } from "../../src/store/tasks/completionThunks";
import {
  moveTasksToToday,
  moveTaskToTomorrow,
  skipTasks,
  snoozeTask,
} from "../../src/store/tasks/rescheduleThunks";
import { buildTask, getOccurrence } from "../builders";
import type { RunningApp } from "../startStore";
import { findNextDueAt, toRepeatFields, type TaskProgress } from "./model";
import { getNow, pickEntry, updateRecord, type Command } from "./modelSteps";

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

function advanceProgress(nextDueAt: string | undefined): Partial<TaskProgress> {
  return nextDueAt ? { dueAt: nextDueAt, movedTo: undefined } : { isDone: true };
}

export const TASK_COMMANDS: Record<string, Command> = {
  addTask(model, app, choice) {
    const dueAt = addMinutes(getNow(app), (choice - 30) * 47);
    const weekday = getWeekday(getDate(dueAt));
    const { rule, isMedicine = false } = pickEntry(
      [
        {},
        {},
        { rule: {} },
        { rule: {}, isMedicine: true },
        { rule: { intervalDays: 3 } },
        { rule: { intervalDays: 5, until: addDays(getDate(dueAt), 12) } },
        { rule: { weekdays: [weekday, ((weekday + 2) % 7) + 1].sort() } },
      ],
      choice,
    );
    const earlyReminderMinutes = !isMedicine && choice % 3 === 0 ? 60 : undefined;
    const task = buildTask({
      title: `Task ${choice}`,
      dueAt,
      category: isMedicine ? "medicine" : "other",
      remindAgain: isMedicine,
      earlyReminderMinutes,
      ...toRepeatFields(rule),
    });
    const reminderOffsets = [0, ...(earlyReminderMinutes ? [-60] : []), ...(isMedicine ? [30] : [])];
    const progress = { dueAt, rule, reminderOffsets, isMedicine, isDone: false, completionCount: 0 };
    updateRecord(model, task.id, { id: task.id, collection: "tasks", name: task.title, progress });
    return app.store.dispatch(commitAction(putTasks([task])));
  },

  async payBill(model, app, choice) {
    const { store } = app;
    const name = `Bill ${choice}`;
    const dueAt = getNow(app);
    const task = buildTask({
      title: name,
      dueAt,
      category: "bill",
      cost: { amountMinor: choice, currency: "EUR" },
    });
    await store.dispatch(commitAction(putTasks([task])));
    await store.dispatch(completeTask(getOccurrence(task)));
    const { action, message } = store.getState().notice.content.followUp;
    await store.dispatch(commitWithUndo(action, { message }));

    const progress = { dueAt, reminderOffsets: [0], isMedicine: false, isDone: true, completionCount: 0 };
    const receiptId = action.payload.id;
    updateRecord(model, task.id, { id: task.id, collection: "tasks", name, progress });
    updateRecord(model, receiptId, { id: receiptId, collection: "receipts", name });
    model.undo = () => model.records.delete(receiptId);
  },

  completeTask: createTaskCommand(completeAndConfirm, (progress, app) => ({
    ...advanceProgress(findNextDueAt(progress, getNow(app))),
    completionCount: progress.completionCount + (progress.rule ? 1 : 0),
  })),

  snoozeTask: createTaskCommand(
    (task) => snoozeTask(getOccurrence(task)),
    ({ dueAt, movedTo = dueAt, snoozedUntil }, app) => {
      const snoozeEnd = new Date(app.services.clock.getTimestamp() + 15 * MINUTE_MS).toISOString();
      return movedTo <= getNow(app) && snoozedUntil !== snoozeEnd ? { snoozedUntil: snoozeEnd } : undefined;
    },
  ),

  skipOccurrence: createTaskCommand(
    (task) => skipTasks([task]),
    (progress, app) =>
      progress.rule && progress.dueAt > getNow(app) ? advanceProgress(findNextDueAt(progress)) : undefined,
  ),

  moveToToday: createTaskCommand(
    (task) => moveTasksToToday([task]),
    ({ rule, dueAt }, app) => {
      const now = getNow(app);
      const atSameTime = `${getDate(now)}T${getTime(dueAt)}`;
      const nextFullHour = addMinutes(`${now.slice(0, 13)}:00`, 60);
      return !rule && dueAt < now ? { dueAt: atSameTime > now ? atSameTime : nextFullHour } : undefined;
    },
  ),

  moveToTomorrow: createTaskCommand(moveTaskToTomorrow, (progress, app) => {
    const { rule, dueAt, movedTo = dueAt, isMedicine } = progress;
    const tomorrow = addDays(getDate(getNow(app)), 1);
    const target = `${tomorrow}T${getTime(dueAt)}`;
    const nextDueAt = findNextDueAt(progress);
    if (isMedicine || movedTo >= tomorrow || (nextDueAt && nextDueAt <= target)) {
      return undefined;
    }
    return rule ? { movedTo: target } : { dueAt: target };
  }),
};
