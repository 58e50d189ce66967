import { buildData, buildDocument, buildTask } from "../../../test/builders";
import { deliverUntil, expectNotificationsToMatch, listPendingTimes } from "../../../test/notifications";
import { flushPromises, startStore } from "../../../test/startStore";
import { createInstall } from "../../../test/storedData";
import { addDays } from "../../domain/dates";
import { undoChanges, updateSettings } from "../core/actions";
import { readClock, setCurrentTime } from "../core/deviceState";
import { deleteWithUndo } from "../core/thunks";
import { putTasks } from "../tasks/actions";
import { completeTask } from "../tasks/completionThunks";
import { selectReminderProblem } from "./selectors";
import { sendTestReminder } from "./thunks";

async function start(options) {
  const services = await createInstall(options);
  const store = await startStore(services);
  services.notifier.calls = [];
  const dispatch = async (action) => {
    await store.dispatch(action);
    await flushPromises();
  };
  const enterForeground = async () => {
    services.lifecycle.emit("active");
    await flushPromises();
  };
  const tickClock = () => dispatch(setCurrentTime(readClock(services.clock)));
  return { services, notifier: services.notifier, store, dispatch, enterForeground, tickClock };
}

const complete = (task) => completeTask({ taskId: task.id, dueAt: task.dueAt });
const restore =
  (data) =>
  (_dispatch, _getState, { writer }) =>
    writer.replace(buildData(data));
const listWrites = (notifier) =>
  notifier.calls
    .map(({ method }) => method)
    .filter((method) => ["schedule", "cancel", "cancelAll"].includes(method));
const buildTaskSeries = (count, startDate = "2027-01-14") =>
  Array.from({ length: count }, (_, index) => buildTask({ dueAt: `${addDays(startDate, index)}T10:00` }));

describe("after a commit", () => {
  test("a dose taken five minutes early does not remind that day", async () => {
    const task = buildTask({
      category: "medicine",
      repeat: "daily",
      dueAt: "2027-01-13T08:00",
      remindAgain: true,
    });
    const { services, dispatch } = await start({ now: "2027-01-13T07:55", data: { tasks: [task] } });

    await dispatch(complete(task));

    expect(listPendingTimes(services)[0]).toBe("2027-01-14T08:00");
  });

  test("completing one of 10,000 tasks touches its own request, the freed slot and the last slot", async () => {
    const tasks = buildTaskSeries(10_000);
    const { notifier, dispatch } = await start({ data: { tasks } });

    await dispatch(complete(tasks[0]));

    expect(listWrites(notifier).sort()).toEqual(["cancel", "schedule", "schedule"]);
  });

  test("Undo brings back the same notifications", async () => {
    const task = buildTask({ repeat: "weekly", dueAt: "2027-01-13T18:00" });
    const { notifier, store, dispatch } = await start({ data: { tasks: [task] } });
    const pendingBefore = notifier.getPending();
    await dispatch(complete(task));

    await dispatch(undoChanges(store.getState().notice.content.changes));

    expect(notifier.getPending()).toEqual(pendingBefore);
  });

  test("a change that could not be stored schedules nothing", async () => {
    const { services, notifier, dispatch } = await start();
    services.faults.failAt(1);

    await dispatch(putTasks([buildTask()]));

    expect(listWrites(notifier)).toEqual([]);
  });

  test("a new language relabels the actions and rewrites the texts", async () => {
    const { notifier, dispatch } = await start({ data: { tasks: [buildTask()] } });

    await dispatch(updateSettings({ language: "de" }));

    expect(notifier.getLabels().done).toBe("Erledigt");
    expect(notifier.getPending()[0].payload.body).toBe("Donnerstag, 14. Januar um 10:00");
  });

  test("changes wait until the app is idle, and then cost one update", async () => {
    const task = buildTask();
    const { services, notifier, dispatch } = await start();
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
    "%s never holds more than its limit while every request is replaced",
    async (platform) => {
      const { services, notifier, store, dispatch } = await start({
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
    const { services, notifier, dispatch } = await start();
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
    const { services, notifier, enterForeground } = await start({ now: "2027-06-09T12:00", data });
    services.clock.setTimeZone("America/New_York");

    await enterForeground();

    expect(notifier.getPending().map(({ fireAt }) => fireAt)).toEqual([Date.parse("2027-06-10T21:00Z")]);
  });

  test("a zone change while the app stays open moves the reminders too", async () => {
    const { services, tickClock } = await start({
      data: { tasks: [buildTask({ dueAt: "2027-06-10T17:00" })] },
    });
    services.clock.setTimeZone("Europe/Lisbon");

    await tickClock();

    expect(listPendingTimes(services)).toEqual(["2027-06-10T17:00"]);
  });

  test("a slot that becomes free is filled while the app stays open", async () => {
    const { services, store, tickClock } = await start({ data: { tasks: buildTaskSeries(70) } });
    deliverUntil(services, "2027-01-15T10:00");

    await tickClock();

    expectNotificationsToMatch(services, store.getState().data);
  });

  test("a minute in which nothing fires makes no call", async () => {
    const { services, notifier, tickClock } = await start({ data: { tasks: [buildTask()] } });
    services.clock.setLocalTime("2027-01-13T12:01");

    await tickClock();

    expect(notifier.calls).toEqual([]);
  });

  test("a reminder that a wrong clock used up is scheduled again on foreground", async () => {
    const { services, enterForeground } = await start({ data: { tasks: [buildTask()] } });
    deliverUntil(services, "2027-02-13T12:00");
    services.clock.setLocalTime("2027-01-13T12:05");

    await enterForeground();

    expect(listPendingTimes(services)).toEqual(["2027-01-14T10:00"]);
  });

  test("a request that is due but not delivered stays until its task is completed", async () => {
    const task = buildTask({ dueAt: "2027-01-13T12:30" });
    const { services, dispatch, enterForeground } = await start({
      platform: "android",
      data: { tasks: [task] },
    });
    services.clock.setLocalTime("2027-01-13T12:50");

    await enterForeground();
    expect(listPendingTimes(services)).toEqual(["2027-01-13T12:30"]);

    await dispatch(complete(task));
    expect(listPendingTimes(services)).toEqual([]);
  });
});

describe("at a cold start", () => {
  test("the alarms that a force-stop deleted are set again", async () => {
    const { services } = await start({ platform: "android", data: { tasks: [buildTask()] } });
    services.notifier.simulateForceStop();

    await startStore(services.restart());

    expect(listPendingTimes(services)).toEqual(["2027-01-14T10:00"]);
  });

  test("requests that a force-stop left listed cannot use up the slots", async () => {
    const { services } = await start({
      platform: "android",
      data: { tasks: [buildTask({ repeat: "daily" })] },
    });
    services.notifier.simulateForceStop();
    services.clock.setLocalTime("2028-01-13T12:00");

    await startStore(services.restart());

    expect(listPendingTimes(services).length).toBeGreaterThan(180);
  });

  test("an unknown request is cancelled after the plan is scheduled", async () => {
    const { services, notifier } = await start({ data: { tasks: [buildTask()] } });
    await notifier.schedule("unknown", Date.parse("2028-01-01"), { title: "", body: "", data: {} }, []);
    const restarted = services.restart();

    await startStore(restarted);

    expect(listWrites(restarted.notifier)).toEqual(["schedule", "cancel"]);
  });

  test("unreadable data leaves the notifications as they are", async () => {
    const { services } = await start({ data: { tasks: [buildTask()] } });
    const restarted = services.restart();
    restarted.faults.failAt(1);

    await startStore(restarted);
    restarted.lifecycle.emit("active");
    await flushPromises();

    expect(restarted.notifier.calls).toEqual([]);
  });
});

describe("after a restore", () => {
  const backup = {
    tasks: [
      buildTask({ dueAt: "2027-01-14T10:00" }),
      buildTask({ dueAt: "2027-01-15T00:00", allDay: true }),
      buildTask({ dueAt: "2027-01-16T10:00", status: "done" }),
      buildTask({ dueAt: "2027-01-10T10:00" }),
    ],
    documents: [buildDocument({ expiresOn: "2027-03-01" }), buildDocument({ expiresOn: "2027-01-20" })],
  };

  test("everything is cancelled, and only the backup's future reminders are scheduled", async () => {
    const { services, notifier, dispatch } = await start({
      data: { tasks: buildTaskSeries(2, "2027-02-01") },
    });

    await dispatch(restore(backup));

    expect(listWrites(notifier)).toEqual(["cancelAll", "schedule", "schedule", "schedule"]);
    expect(listPendingTimes(services)).toEqual(["2027-01-14T10:00", "2027-01-15T09:00", "2027-01-30T09:00"]);
  });

  test("restoring the present data schedules it again", async () => {
    const { services, dispatch } = await start({ data: backup });

    await dispatch(restore(backup));

    expect(listPendingTimes(services)).toHaveLength(3);
  });

  test("the shown notifications are dismissed", async () => {
    const { services, notifier, dispatch } = await start({ data: backup });
    deliverUntil(services, "2027-01-14T10:00");

    await dispatch(restore(backup));

    expect(notifier.getDelivered()).toEqual([]);
  });

  test("a new install asks for the permission", async () => {
    const { store, dispatch } = await start({ data: "none", permission: "undetermined" });

    await dispatch(restore(backup));

    expect(store.getState().reminders.permissionDialog).toBe("open");
  });
});

describe("a shown notification", () => {
  const task = buildTask({ dueAt: "2027-01-30T09:00" });
  const document = buildDocument({ expiresOn: "2027-03-01" });

  test.each([
    ["completed", complete(task), [document.title]],
    ["deleted", deleteWithUndo({ collection: "tasks", ids: [task.id] }, ""), [document.title]],
    ["moved", putTasks([{ ...task, dueAt: "2027-01-31T09:00" }]), [document.title]],
    ["locked", updateSettings({ lockDocuments: true }), [task.title]],
  ])("is dismissed when its record is %s", async (_change, action, expectedTitles) => {
    const { services, notifier, dispatch } = await start({ data: { tasks: [task], documents: [document] } });
    deliverUntil(services, "2027-01-30T09:05");

    await dispatch(action);

    expect(notifier.getDelivered().map(({ payload }) => payload.title)).toEqual(expectedTitles);
  });

  test("stays over a restart while its occurrence is open", async () => {
    const { services, notifier } = await start({ data: { tasks: [{ ...task, repeat: "daily" }] } });
    deliverUntil(services, "2027-01-31T09:05");

    await startStore(services.restart());

    expect(notifier.getDelivered()).toHaveLength(2);
  });
});

describe("the reported problem", () => {
  test.each([
    ["denied", [], "off"],
    ["undetermined", [], undefined],
    ["undetermined", [buildTask()], "off"],
    ["blocked", [], undefined],
    ["blocked", [buildTask()], "blocked"],
    ["granted", [buildTask()], undefined],
  ])("follows the permission %s (row %#)", async (permission, tasks, expected) => {
    const { store } = await start({ permission, data: { tasks } });

    expect(selectReminderProblem(store.getState())).toBe(expected);
  });

  test("clears by itself once the system accepts the requests", async () => {
    const { services, notifier, store, dispatch, tickClock } = await start();
    notifier.isSchedulingFailing = true;
    await dispatch(putTasks([buildTask()]));
    expect(selectReminderProblem(store.getState())).toBe("failed");
    notifier.isSchedulingFailing = false;

    await tickClock();

    expect(selectReminderProblem(store.getState())).toBeUndefined();
    expect(listPendingTimes(services)).toHaveLength(1);
  });

  test("includes a call that the system rejects", async () => {
    const { notifier, store, dispatch } = await start();
    jest
      .spyOn(notifier, "listScheduled")
      .mockRejectedValue(new Error("The notification store is unavailable"));

    await dispatch(putTasks([buildTask()]));

    expect(selectReminderProblem(store.getState())).toBe("failed");
  });
});

test("the test reminder takes a slot of a full plan, and later updates keep it", async () => {
  const { services, notifier, dispatch } = await start({ data: { tasks: [buildTask({ repeat: "daily" })] } });

  await dispatch(sendTestReminder());
  await dispatch(putTasks([buildTask()]));

  expect(notifier.getPending()).toHaveLength(notifier.maxPendingCount);
  expect(deliverUntil(services, "2027-01-13T12:01").map(({ id }) => id)).toEqual(["test"]);
});
