import { buildTask } from "../../../test/builders";
import { deliverUntil, listPendingTimes } from "../../../test/notifications";
import { enterForeground, flushPromises, startInstall, startStore } from "../../../test/startStore";
import { readStoredData } from "../../../test/storedData";
import { completeTask } from "../tasks/completionThunks";

async function startWithTask(taskFields, platform = "ios") {
  const task = buildTask(taskFields);
  return { task, ...(await startInstall({ platform, now: "2027-01-13T07:00", data: { tasks: [task] } })) };
}

async function respondToNotification(services, notification, action) {
  services.notifier.respond(notification.id, action);
  await flushPromises();
}

const DAILY = { repeat: "daily", dueAt: "2027-01-13T08:00" };
const WEEKLY = { repeat: "weekly", dueAt: "2027-01-15T17:00" };

describe("Done", () => {
  test("an ignored medicine fires each day while the app is closed", async () => {
    const { services } = await startWithTask({ ...DAILY, category: "medicine" });

    const shown = deliverUntil(services.restart(), "2027-01-16T08:00");

    expect(shown.map(({ payload }) => payload.data.dueAt.slice(8, 10))).toEqual(["13", "14", "15", "16"]);
  });

  test("on a later occurrence advances past it, and dismisses the earlier notifications", async () => {
    const closed = (await startWithTask({ ...DAILY, category: "medicine" }, "android")).services.restart();
    await respondToNotification(closed, deliverUntil(closed, "2027-01-15T08:10").at(-1), "done");

    await startStore(closed);

    expect((await readStoredData(closed)).tasks[0].dueAt).toBe("2027-01-16T08:00");
    expect(closed.notifier.getDelivered()).toEqual([]);
  });

  test("that launches the app and arrives twice completes once, with Undo", async () => {
    const closed = (await startWithTask(DAILY)).services.restart();
    await respondToNotification(closed, deliverUntil(closed, "2027-01-13T08:01")[0], "done");

    const store = await startStore(closed);

    expect(await readStoredData(closed)).toMatchObject({
      tasks: [{ dueAt: "2027-01-14T08:00" }],
      completions: [{ dueAt: "2027-01-13T08:00" }],
    });
    expect(store.getState().notice.content.changes).toBeDefined();
  });

  test("is ignored for an occurrence that was completed in the app", async () => {
    const { task, services, store } = await startWithTask(DAILY);
    const [notification] = deliverUntil(services, "2027-01-13T08:01");

    void store.dispatch(completeTask({ taskId: task.id, dueAt: task.dueAt }));
    await respondToNotification(services, notification, "done");

    expect((await readStoredData(services)).completions).toHaveLength(1);
  });

  test("completes a moved occurrence", async () => {
    const { services } = await startWithTask({ ...WEEKLY, movedTo: "2027-01-14T17:00" });

    await respondToNotification(services, deliverUntil(services, "2027-01-14T17:00")[0], "done");

    expect(listPendingTimes(services)[0]).toBe("2027-01-22T17:00");
  });

  test("whose write fails is retried, and counts from the time of the press", async () => {
    const { services } = await startWithTask(DAILY);
    services.faults.failAt(1);
    await respondToNotification(services, deliverUntil(services, "2027-01-13T08:01")[0], "done");
    deliverUntil(services, "2027-01-14T09:00");

    await enterForeground(services);

    expect(await readStoredData(services)).toMatchObject({
      tasks: [{ dueAt: "2027-01-14T08:00" }],
      completions: [{ completedAt: "2027-01-13T07:01:00.000Z" }],
    });
  });
});

describe("Snooze", () => {
  async function startSnoozed(platform?) {
    const context = await startWithTask(WEEKLY, platform);
    const [notification] = deliverUntil(context.services, "2027-01-15T17:00");
    await respondToNotification(context.services, notification, "snooze");
    context.services.clock.setLocalTime("2027-01-15T17:05");
    return { ...context, notification };
  }

  test("survives a restart", async () => {
    const { services } = await startSnoozed();

    await startStore(services.restart());

    expect(listPendingTimes(services).slice(0, 2)).toEqual(["2027-01-15T17:15", "2027-01-22T17:00"]);
  });

  test("ends when the task is completed", async () => {
    const { task, services, store } = await startSnoozed();

    await store.dispatch(completeTask({ taskId: task.id, dueAt: task.dueAt }));
    await flushPromises();

    expect(listPendingTimes(services)[0]).toBe("2027-01-22T17:00");
  });

  test("dismisses its notification, which Android leaves on screen", async () => {
    const { services } = await startSnoozed("android");

    expect(services.notifier.getDelivered()).toEqual([]);
  });

  test("that arrives again after a restart does not extend the snooze", async () => {
    const { services, notification } = await startSnoozed();
    const restarted = services.restart();
    jest.spyOn(restarted.notifier, "subscribeToResponses").mockImplementation((listener) => {
      listener({ id: notification.id, action: "snooze", data: notification.payload.data });
      return () => {};
    });

    await startStore(restarted);

    expect(listPendingTimes(restarted)[0]).toBe("2027-01-15T17:15");
  });

  test("can be pressed again on the snoozed reminder", async () => {
    const { services } = await startSnoozed();

    await respondToNotification(services, deliverUntil(services, "2027-01-15T17:15")[0], "snooze");

    expect(listPendingTimes(services)[0]).toBe("2027-01-15T17:30");
  });

  test("whose write fails still reminds after 15 minutes", async () => {
    const { services } = await startWithTask(WEEKLY);
    services.faults.failAt(1);

    await respondToNotification(services, deliverUntil(services, "2027-01-15T17:00")[0], "snooze");

    expect((await readStoredData(services)).tasks[0].snoozedUntil).toBeUndefined();
    expect(listPendingTimes(services)[0]).toBe("2027-01-15T17:15");
  });
});
