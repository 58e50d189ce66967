import { buildTask } from "../../../test/builders";
import { flushPromises } from "../../../test/startStore";
import { startWithTask } from "../../../test/steps/taskStore";
import { readStoredData } from "../../../test/storedData";
import { receiptSchema } from "../../domain/receipts/receipt";
import { getMoveTarget } from "../../domain/tasks/reschedule";
import { undoChanges } from "../core/actions";
import { reopenTask } from "./completionThunks";
import { moveTasksToToday, moveTaskToTomorrow, skipTasks, snoozeTask } from "./rescheduleThunks";
import { selectCompletedEntries } from "./selectors";

const MEDICINE = { category: "medicine", repeat: "daily" };

describe("completing", () => {
  test.each([30, undefined])(
    "a monthly task of the 30th with anchorDay %s returns to the 30th after February",
    async (anchorDay) => {
      const fields = { repeat: "monthly", dueAt: "2027-01-30T09:00", anchorDay };
      const { complete, getTask } = await startWithTask(fields, "2027-01-30T10:00");

      await complete();
      expect(getTask().dueAt).toBe("2027-02-28T09:00");
      await complete();
      expect(getTask().dueAt).toBe("2027-03-30T09:00");
    },
  );

  test.each([
    ["2027-01-13T07:45", "2027-01-13T08:00"],
    ["2027-01-13T08:01", "2027-01-14T08:00"],
  ])("a long overdue daily task at %s makes it due at %s", async (now, expected) => {
    const { complete, getTask } = await startWithTask({ repeat: "daily", dueAt: "2027-01-05T08:00" }, now);

    await complete();

    expect(getTask().dueAt).toBe(expected);
  });

  test("the same occurrence twice completes it once", async () => {
    const { task, complete, getCompletedDueAts } = await startWithTask({ repeat: "daily" });

    await Promise.all([complete(task.dueAt), complete(task.dueAt)]);

    expect(getCompletedDueAts()).toEqual([task.dueAt]);
  });

  test("a later occurrence advances past both it and now", async () => {
    const { complete, getTask } = await startWithTask({ repeat: "weekly", dueAt: "2027-01-07T10:00" });

    await complete("2027-01-14T10:00");

    expect(getTask().dueAt).toBe("2027-01-21T10:00");
  });

  test("clears the snooze and the move", async () => {
    const fields = { repeat: "weekly", dueAt: "2027-01-11T10:00", movedTo: "2027-01-13T11:00" };
    const { task, store, complete, getTask } = await startWithTask(fields);
    await store.dispatch(snoozeTask({ taskId: task.id, dueAt: task.dueAt }));

    await complete();

    expect(getTask()).toMatchObject({
      dueAt: "2027-01-18T10:00",
      movedTo: undefined,
      snoozedUntil: undefined,
    });
  });

  test("the last occurrence ends the task, which is listed as completed once", async () => {
    const { store, complete } = await startWithTask({ repeat: "daily", repeatUntil: "2027-01-14" });

    await complete();

    expect(selectCompletedEntries(store.getState())).toMatchObject([{ task: { status: "done" } }]);
  });

  test("then Undo restores the task and its notifications, with no completion", async () => {
    const { task, services, store, complete } = await startWithTask({
      repeat: "weekly",
      dueAt: "2027-01-13T18:00",
    });
    const pendingBefore = services.notifier.getPending();
    await complete();
    await flushPromises();
    expect(services.notifier.getPending()).not.toEqual(pendingBefore);

    store.dispatch(undoChanges(store.getState().notice.content.changes));
    await flushPromises();

    expect(await readStoredData(services)).toMatchObject({ tasks: [task], completions: [] });
    expect(services.notifier.getPending()).toEqual(pendingBefore);
  });
});

describe("reopening", () => {
  test("the latest completion brings its occurrence back", async () => {
    const { task, store, complete, getTask, getCompletedDueAts } = await startWithTask({ repeat: "daily" });
    await complete();

    await store.dispatch(reopenTask(task.id, store.getState().data.completions[0].id));

    expect([getTask().dueAt, getCompletedDueAts()]).toEqual([task.dueAt, []]);
  });

  test("an earlier completion changes nothing", async () => {
    const { task, store, complete } = await startWithTask({ repeat: "daily" });
    await complete();
    await complete();
    const { data } = store.getState();

    await store.dispatch(reopenTask(task.id, data.completions[1].id));

    expect(store.getState().data).toBe(data);
  });
});

describe("rescheduling", () => {
  test.each([
    [{ dueAt: "2027-01-10T17:30" }, "2027-01-13T17:30"],
    [{ dueAt: "2027-01-10T09:30" }, "2027-01-13T13:00"],
    [{ dueAt: "2027-01-10T00:00", allDay: true }, "2027-01-13T00:00"],
  ])("%j moves to today at %s", async (fields, expected) => {
    const { task, store, getTask } = await startWithTask(fields, "2027-01-13T12:20");

    await store.dispatch(moveTasksToToday([task]));

    expect(getTask().dueAt).toBe(expected);
  });

  test("a move of a repeating task overrides one occurrence", async () => {
    const { task, store, getTask } = await startWithTask({ repeat: "weekly", dueAt: "2027-01-13T18:00" });

    await store.dispatch(moveTaskToTomorrow(task));

    expect(getTask()).toMatchObject({ dueAt: "2027-01-13T18:00", movedTo: "2027-01-14T18:00" });
  });

  test.each([
    ["would reach the next occurrence", { repeat: "weekly", dueAt: "2027-01-06T18:00" }],
    ["is a repeating medicine", { ...MEDICINE, dueAt: "2027-01-13T08:00" }],
  ])("a task that %s cannot move", (_description, fields) => {
    expect(getMoveTarget(buildTask(fields), "2027-01-13", "2027-01-13T12:00")).toBeUndefined();
  });

  test("skipping missed days keeps today's occurrence, and records no completion", async () => {
    const { task, store, getTask, getCompletedDueAts } = await startWithTask({
      ...MEDICINE,
      dueAt: "2027-01-10T08:00",
    });

    await store.dispatch(skipTasks([task]));

    expect([getTask().dueAt, getCompletedDueAts()]).toEqual(["2027-01-13T08:00", []]);
  });

  test("skipping the same occurrence twice skips it once", async () => {
    const { task, store, getTask } = await startWithTask({ repeat: "daily", dueAt: "2027-01-13T18:00" });

    await store.dispatch(skipTasks([task]));
    await store.dispatch(skipTasks([task]));

    expect(getTask().dueAt).toBe("2027-01-14T18:00");
  });
});

describe("a bill", () => {
  const BILL = { category: "bill", cost: { amountMinor: 6400, currency: "EUR" } };

  test("with the longest title offers a valid receipt", async () => {
    const { store, complete } = await startWithTask({
      ...BILL,
      title: `${"a".repeat(79)}${"💡".repeat(20)}`,
    });

    await complete();

    const receipt = store.getState().notice.content.followUp.action.payload;
    expect(receiptSchema.parse(receipt).shop).toBe("a".repeat(79));
  });

  test("offers nothing in Simple mode, which has no spending", async () => {
    const { store, complete } = await startWithTask(BILL, undefined, { mode: "simple" });

    await complete();

    expect(store.getState().notice.content.followUp).toBeUndefined();
  });
});
