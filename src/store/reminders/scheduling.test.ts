import { buildDocument, buildTask, buildTaskSeries, getOccurrence } from "../../../test/builders";
import {
  deliverUntil,
  expectNotificationsToMatch,
  listPendingTimes,
  listWrites,
} from "../../../test/notifications";
import { startScheduler } from "../../../test/startScheduler";
import { enterForeground, flushPromises, startStore } from "../../../test/startStore";
import { undoChanges, updateSettings } from "../core/actions";
import { deleteWithUndo } from "../core/thunks";
import { putTasks } from "../tasks/actions";
import { completeTask } from "../tasks/completionThunks";
import { sendTestReminder } from "./thunks";

describe("after a commit", () => {
  test("a dose taken five minutes early does not remind that day", async () => {
    const task = buildTask({
      category: "medicine",
      repeat: "daily",
      dueAt: "2027-01-13T08:00",
      remindAgain: true,
    });
    const { services, dispatch } = await startScheduler({ now: "2027-01-13T07:55", data: { tasks: [task] } });

    await dispatch(completeTask(getOccurrence(task)));

    expect(listPendingTimes(services)[0]).toBe("2027-01-14T08:00");
  });

  test("completing one of 10,000 tasks touches its own request, the freed slot and the last slot", async () => {
    const tasks = buildTaskSeries(10_000);
    const { notifier, dispatch } = await startScheduler({ data: { tasks } });

    await dispatch(completeTask(getOccurrence(tasks[0])));

    expect(listWrites(notifier).sort()).toEqual(["cancel", "schedule", "schedule"]);
  });

  test("Undo brings back the same notifications", async () => {
    const task = buildTask({ repeat: "weekly", dueAt: "2027-01-13T18:00" });
    const { notifier, store, dispatch } = await startScheduler({ data: { tasks: [task] } });
    const pendingBefore = notifier.getPending();
    await dispatch(completeTask(getOccurrence(task)));

    await dispatch(undoChanges(store.getState().notice.content.changes));

    expect(notifier.getPending()).toEqual(pendingBefore);
  });

  test("a change that could not be stored schedules nothing", async () => {
    const { services, notifier, dispatch } = await startScheduler();
    services.faults.failAt(1);

    await dispatch(putTasks([buildTask()]));

    expect(listWrites(notifier)).toEqual([]);
  });

  test("a new language relabels the actions and rewrites the texts", async () => {
    const { notifier, dispatch } = await startScheduler({ data: { tasks: [buildTask()] } });

    await dispatch(updateSettings({ language: "de" }));

    expect(notifier.getLabels().done).toBe("Erledigt");
    expect(notifier.getPending()[0].payload.body).toBe("Donnerstag, 14. Januar um 10:00");
  });

  test("changes wait until the app is idle, and then cost one update", async () => {
    const task = buildTask();
    const { services, notifier, dispatch } = await startScheduler();
    let becomeIdle;
    jest
      .spyOn(services.lifecycle, "waitUntilIdle")
      .mockReturnValue(new Promise((resolve) => (becomeIdle = resolve)));
    await dispatch(putTasks([task]));
    await dispatch(putTasks([{ ...task, dueAt: "2027-01-14T17:50" }]));
    expect(notifier.calls).toEqual([]);

    becomeIdle();
    await flushPromises();

    expect(listWrites(notifier)).toEqual(["schedule"]);
    expect(listPendingTimes(services)).toEqual(["2027-01-14T17:50"]);
  });

  test.each(["ios", "android"])(
    "%s never exceeds its limit while every request is replaced",
    async (platform) => {
      const { services, notifier, store, dispatch } = await startScheduler({
        platform,
        data: { tasks: buildTaskSeries(250, "2028-01-01") },
      });
      const schedule = notifier.schedule.bind(notifier);
      let maxPendingCount = 0;
      jest.spyOn(notifier, "schedule").mockImplementation(async (...values) => {
        const id = await schedule(...values);
        maxPendingCount = Math.max(maxPendingCount, notifier.getPending().length);
        return id;
      });

      await dispatch(putTasks(buildTaskSeries(250)));

      expect(maxPendingCount).toBe(notifier.maxPendingCount);
      expectNotificationsToMatch(services, store.getState().data);
    },
  );

  test("a reminder that falls due while it is being scheduled still fires", async () => {
    const { services, notifier, dispatch } = await startScheduler();
    const schedule = notifier.schedule.bind(notifier);
    jest.spyOn(notifier, "schedule").mockImplementationOnce(async (...values) => {
      const id = await schedule(...values);
      services.clock.setLocalTime("2027-01-13T12:01");
      return id;
    });

    await dispatch(
      putTasks([buildTask({ dueAt: "2027-01-13T12:01" }), buildTask({ dueAt: "2027-01-13T12:01" })]),
    );

    expect(deliverUntil(services, "2027-01-13T12:02")).toHaveLength(2);
  });
});

describe("as time passes", () => {
  test("a task keeps its wall-clock time in a new time zone", async () => {
    const data = { tasks: [buildTask({ dueAt: "2027-06-10T17:00" })] };
    const { services, notifier } = await startScheduler({ now: "2027-06-09T12:00", data });
    services.clock.setTimeZone("America/New_York");

    await enterForeground(services);

    expect(notifier.getPending().map(({ fireAt }) => fireAt)).toEqual([Date.parse("2027-06-10T21:00Z")]);
  });

  test("a zone change while the app stays open moves the reminders too", async () => {
    const { services, runMinuteTimer } = await startScheduler({
      data: { tasks: [buildTask({ dueAt: "2027-06-10T17:00" })] },
    });
    services.clock.setTimeZone("Europe/Lisbon");

    await runMinuteTimer();

    expect(listPendingTimes(services)).toEqual(["2027-06-10T17:00"]);
  });

  test("a slot that becomes free is filled while the app stays open", async () => {
    const { services, store, runMinuteTimer } = await startScheduler({
      data: { tasks: buildTaskSeries(70) },
    });
    deliverUntil(services, "2027-01-15T10:00");

    await runMinuteTimer();

    expectNotificationsToMatch(services, store.getState().data);
  });

  test("a minute in which nothing fires makes no call", async () => {
    const { services, notifier, runMinuteTimer } = await startScheduler({ data: { tasks: [buildTask()] } });
    services.clock.setLocalTime("2027-01-13T12:01");

    await runMinuteTimer();

    expect(notifier.calls).toEqual([]);
  });

  test("a reminder that a wrong clock used up is scheduled again on foreground", async () => {
    const { services } = await startScheduler({ data: { tasks: [buildTask()] } });
    deliverUntil(services, "2027-02-13T12:00");
    services.clock.setLocalTime("2027-01-13T12:05");

    await enterForeground(services);

    expect(listPendingTimes(services)).toEqual(["2027-01-14T10:00"]);
  });

  test("a request that is due but not delivered stays until its task is completed", async () => {
    const task = buildTask({ dueAt: "2027-01-13T12:30" });
    const { services, dispatch } = await startScheduler({
      platform: "android",
      data: { tasks: [task] },
    });
    services.clock.setLocalTime("2027-01-13T12:50");

    await enterForeground(services);
    expect(listPendingTimes(services)).toEqual(["2027-01-13T12:30"]);

    await dispatch(completeTask(getOccurrence(task)));
    expect(listPendingTimes(services)).toEqual([]);
  });
});

describe("a shown notification", () => {
  const task = buildTask({ dueAt: "2027-01-30T09:00" });
  const document = buildDocument({ expiresOn: "2027-03-01" });

  test.each([
    ["completed", completeTask(getOccurrence(task)), [document.title]],
    ["deleted", deleteWithUndo({ collection: "tasks", ids: [task.id] }, ""), [document.title]],
    ["moved", putTasks([{ ...task, dueAt: "2027-01-31T09:00" }]), [document.title]],
    ["locked", updateSettings({ lockDocuments: true }), [task.title]],
  ])("is dismissed when its record is %s", async (_change, action, expectedTitles) => {
    const { services, notifier, dispatch } = await startScheduler({
      data: { tasks: [task], documents: [document] },
    });
    deliverUntil(services, "2027-01-30T09:05");

    await dispatch(action);

    expect(notifier.getDelivered().map(({ payload }) => payload.title)).toEqual(expectedTitles);
  });

  test("stays over a restart while its occurrence is open", async () => {
    const { services, notifier } = await startScheduler({ data: { tasks: [{ ...task, repeat: "daily" }] } });
    deliverUntil(services, "2027-01-31T09:05");

    await startStore(services.restart());

    expect(notifier.getDelivered()).toHaveLength(2);
  });
});

test("the test reminder takes a slot of a full plan, and later updates keep it", async () => {
  const { services, notifier, dispatch } = await startScheduler({
    data: { tasks: [buildTask({ repeat: "daily" })] },
  });

  await dispatch(sendTestReminder());
  await dispatch(putTasks([buildTask()]));

  expect(notifier.getPending()).toHaveLength(notifier.maxPendingCount);
  expect(deliverUntil(services, "2027-01-13T12:01").map(({ id }) => id)).toEqual(["test"]);
});
