import { getDate, type LocalDateTime } from "../../domain/dates";
import { isModuleVisible } from "../../domain/modes";
import { createBillReceipt } from "../../domain/tasks/billReceipt";
import {
  findTaskWithOpenOccurrence,
  getDueAtAfterCompletion,
  type OccurrenceReference,
} from "../../domain/tasks/completion";
import { resolveDose } from "../../domain/tasks/doses";
import type { ZonedTime } from "../../domain/timeZones";
import { readClock } from "../core/deviceState";
import { selectI18n, selectMode, selectSettings } from "../core/selectors";
import { commitWithUndo } from "../core/thunks";
import { saveReceipt } from "../receipts/actions";
import type { AppThunk } from "../storeTypes";
import { recordCompletion, recordReopen } from "./actions";
import { askDoseQuestion, dismissDoseQuestion, type DoseQuestion } from "./doseQuestionState";
import { selectTask } from "./selectors";

/**
 * Done, from a row or a notification. It does nothing when the occurrence is no longer open, and asks first
 * when it is unclear which dose of a medicine was taken. Resolves to whether a completion was stored.
 */
export function completeTask(
  occurrence: OccurrenceReference,
  pressedAt?: ZonedTime,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const now = pressedAt ?? readClock(services.clock);
    const task = findTaskWithOpenOccurrence(getState().data, occurrence);
    if (task?.category !== "medicine") {
      return dispatch(commitCompletion(occurrence, now));
    }
    const { defaultReminderTime } = selectSettings(getState());
    const dose = resolveDose(task, occurrence.dueAt, now.local, defaultReminderTime);
    if (dose.kind === "certain") {
      return dispatch(commitCompletion({ taskId: task.id, dueAt: dose.dueAt }, now));
    }
    dispatch(askDoseQuestion({ ...dose, task, askedAt: now }));
    return false;
  };
}

/** The dose counts as taken when Done was pressed, so that a slow answer cannot skip a dose that fell due since. */
export function answerDoseQuestion(question: DoseQuestion, dueAt: LocalDateTime): AppThunk<Promise<boolean>> {
  return (dispatch) => {
    dispatch(dismissDoseQuestion({ taskId: question.task.id }));
    return dispatch(commitCompletion({ taskId: question.task.id, dueAt }, question.askedAt));
  };
}

function commitCompletion(occurrence: OccurrenceReference, now: ZonedTime): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const task = findTaskWithOpenOccurrence(getState().data, occurrence);
    if (!task) {
      return false;
    }
    const { t, formatNearDate, formatMoney } = selectI18n(getState());
    const isSpendingVisible = isModuleVisible(selectMode(getState()), "receipts");
    const nextDueAt = getDueAtAfterCompletion(task, occurrence.dueAt, now.local);
    const message = nextDueAt
      ? t("tasks.notices.doneWithNext", {
          title: task.title,
          date: formatNearDate(getDate(nextDueAt), getDate(now.local)),
        })
      : t("tasks.notices.done", { title: task.title });
    const action = recordCompletion({ ...occurrence, completionId: services.generateId(), now });
    const receipt = createBillReceipt(task, services.generateId(), getDate(now.local));
    const followUp = receipt && {
      label: t("tasks.notices.addToSpending"),
      action: saveReceipt(receipt),
      message: t("tasks.notices.addedToSpending", { amount: formatMoney(receipt) }),
    };
    return dispatch(commitWithUndo(action, { message, followUp: isSpendingVisible ? followUp : undefined }));
  };
}

/** Reopens a done task, or with `completionId` the occurrence of a task's latest completion. */
export function reopenTask(taskId: string, completionId?: string): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { services }) => {
    const task = selectTask(getState(), taskId);
    if (!task) {
      return false;
    }
    const message = selectI18n(getState()).t("tasks.notices.reopened", { title: task.title });
    const action = recordReopen({ taskId, completionId, updatedAt: readClock(services.clock).instant });
    return dispatch(commitWithUndo(action, { message }));
  };
}
