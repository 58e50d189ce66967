import { buildData, buildDocument, buildTask, buildTaskSeries } from "../../../test/builders";
import { deliverUntil, listPendingTimes, listWrites } from "../../../test/notifications";
import { startScheduler } from "../../../test/startScheduler";
import { flushPromises, startStore } from "../../../test/startStore";

describe("at a cold start", () => {
  test("the alarms that a force-stop deleted are set again", async () => {
    const { services } = await startScheduler({ platform: "android", data: { tasks: [buildTask()] } });
    services.notifier.simulateForceStop();

    await startStore(services.restart());

    expect(listPendingTimes(services)).toEqual(["2027-01-14T10:00"]);
  });

  test("requests that a force-stop left listed cannot use up the slots", async () => {
    const { services } = await startScheduler({
      platform: "android",
      data: { tasks: [buildTask({ repeat: "daily" })] },
    });
    services.notifier.simulateForceStop();
    services.clock.setLocalTime("2028-01-13T12:00");

    await startStore(services.restart());

    expect(listPendingTimes(services).length).toBeGreaterThan(180);
  });

  test("an unknown request is cancelled after the plan is scheduled", async () => {
    const { services, notifier } = await startScheduler({ data: { tasks: [buildTask()] } });
    await notifier.schedule("unknown", Date.parse("2028-01-01"), { title: "", body: "", data: {} }, []);
    const restarted = services.restart();

    await startStore(restarted);

    expect(listWrites(restarted.notifier)).toEqual(["schedule", "cancel"]);
  });

  test("unreadable data leaves the notifications as they are", async () => {
    const { services } = await startScheduler({ data: { tasks: [buildTask()] } });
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
  const restoreBackup = (_dispatch, _getState, { writer }) => writer.replace(buildData(backup));

  test("everything is cancelled, and only the backup's future reminders are scheduled", async () => {
    const { services, notifier, dispatch } = await startScheduler({
      data: { tasks: buildTaskSeries(2, "2027-02-01") },
    });

    await dispatch(restoreBackup);

    expect(listWrites(notifier)).toEqual(["cancelAll", "schedule", "schedule", "schedule"]);
    expect(listPendingTimes(services)).toEqual(["2027-01-14T10:00", "2027-01-15T09:00", "2027-01-30T09:00"]);
  });

  test("restoring the present data schedules it again", async () => {
    const { services, dispatch } = await startScheduler({ data: backup });

    await dispatch(restoreBackup);

    expect(listPendingTimes(services)).toHaveLength(3);
  });

  test("the shown notifications are dismissed", async () => {
    const { services, notifier, dispatch } = await startScheduler({ data: backup });
    deliverUntil(services, "2027-01-14T10:00");

    await dispatch(restoreBackup);

    expect(notifier.getDelivered()).toEqual([]);
  });

  test("a new install asks for the permission", async () => {
    const { store, dispatch } = await startScheduler({ data: "none", permission: "undetermined" });

    await dispatch(restoreBackup);

    expect(store.getState().reminders.permissionDialog).toBe("open");
  });
});
