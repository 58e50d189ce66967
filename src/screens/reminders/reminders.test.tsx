import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { buildDocument, buildReceipt, buildTask } from "../../../test/builders";
import { deliverUntil, listPendingTimes } from "../../../test/notifications";
import {
  launchApp,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  runDeviceEvent,
  terminateApp,
  typeText,
} from "../../../test/renderApp";
import { openDocument } from "../../../test/steps/documents";
import { pickTime } from "../../../test/steps/pickers";
import { readStoredData } from "../../../test/storedData";

const OFF_BANNER = /^Reminders are off/;

async function addTask() {
  await pressButton("Add your first task");
  await typeText("What needs doing?", "Call the dentist");
  await pressButton("Save task");
}

describe("the permission", () => {
  test("is explained and requested when the first reminder is saved", async () => {
    const services = await renderApp({ permission: "undetermined" });
    await addTask();
    expect(screen.getByText("Turn on reminders?")).toBeOnTheScreen();

    await pressButton("Continue");

    expect(listPendingTimes(services)).toEqual(["2027-01-13T13:00"]);
    expect(screen.queryByText(OFF_BANNER)).toBeNull();
  });

  test("can still be requested from the banner after Not now", async () => {
    const services = await renderApp({ permission: "undetermined" });
    await addTask();
    await pressButton("Not now");

    await pressButton("Turn on");

    expect(listPendingTimes(services)).toEqual(["2027-01-13T13:00"]);
  });

  test("when denied, still saves the task, and the banner links to the system settings", async () => {
    const services = await renderApp({ permission: "undetermined" });
    services.notifier.nextPermissionAnswer = "denied";
    await addTask();
    await pressButton("Continue");

    await pressButton("Turn on");

    expect((await readStoredData(services)).tasks).toHaveLength(1);
    expect(services.links.systemSettingsOpenCount).toBe(1);
  });

  test("when granted in the system settings, clears the banner and schedules the reminders", async () => {
    const services = await renderApp({ permission: "denied", data: { tasks: [buildTask()] } });
    await openTab("Tasks");
    expect(screen.getByText(OFF_BANNER)).toBeOnTheScreen();
    services.notifier.setPermission("granted");

    await runDeviceEvent(() => services.lifecycle.emit("active"));

    expect(screen.queryByText(OFF_BANNER)).toBeNull();
    expect(listPendingTimes(services)).toEqual(["2027-01-14T10:00"]);
  });
});

test("a scheduling error shows a banner that tries again", async () => {
  const services = await renderApp();
  services.notifier.isSchedulingFailing = true;
  await addTask();
  services.notifier.isSchedulingFailing = false;

  await pressButton("Try again");

  expect(listPendingTimes(services)).toEqual(["2027-01-13T13:00"]);
});

describe("a tap on a notification", () => {
  const task = buildTask({ title: "Call the dentist", dueAt: "2027-01-30T09:00" });

  test.each([
    ["Call the dentist", { tasks: [task] }],
    ["Passport", { documents: [buildDocument({ expiresOn: "2027-03-01" })] }],
    [
      "Corner market",
      { receipts: [buildReceipt({ warrantyUntil: "2027-03-01", remindBeforeWarrantyEnds: true })] },
    ],
  ])("opens %j from a cold start, in a mode without its tab too", async (title, records) => {
    const services = terminateApp(await renderApp({ data: { ...records, settings: { mode: "simple" } } }));
    services.notifier.respond(deliverUntil(services, "2027-01-30T09:00")[0].id, "open");

    await launchApp(services);

    expect(screen.getAllByDisplayValue(title, { includeHiddenElements: true })).toHaveLength(1);
  });

  test("keeps the unsaved input of the editor that was open", async () => {
    const services = await renderApp({ data: { tasks: [task] } });
    await openTab("Tasks");
    await pressButton("New task");
    await typeText("What needs doing?", "Buy stamps");

    await runDeviceEvent(() => services.notifier.respond(deliverUntil(services, task.dueAt)[0].id, "open"));
    await pressButton("Close");

    expect(screen.getByDisplayValue("Buy stamps")).toBeOnTheScreen();
  });

  test("shows the record in place of an open sheet, which then returns with its input", async () => {
    const services = await renderApp({ data: { tasks: [task] } });
    await openTab("Shopping");
    await pressButton("New list");
    await typeText("Name of the list", "Picnic");

    await runDeviceEvent(() => services.notifier.respond(deliverUntil(services, task.dueAt)[0].id, "open"));
    expect(screen.getByDisplayValue("Call the dentist")).toBeOnTheScreen();
    expect(screen.queryByDisplayValue("Picnic")).toBeNull();
    await pressButton("Close");

    expect(screen.getByDisplayValue("Picnic")).toBeOnTheScreen();
  });

  test("opens no second editor above the renewal of its document", async () => {
    const passport = buildDocument({ expiresOn: "2027-01-14", remindOnExpiry: true });
    const services = await renderApp({ data: { documents: [passport] } });
    await openDocument("Passport");
    await pressButton("Renewed");

    const [notification] = deliverUntil(services, "2027-01-14T09:00");
    await runDeviceEvent(() => services.notifier.respond(notification.id, "open"));

    expect(screen.getByRole("button", { name: /^New expiry date,/ })).toBeOnTheScreen();
  });

  test("returns to the editor of its record when another screen covers it", async () => {
    const receipt = buildReceipt({ warrantyUntil: "2027-02-13", remindBeforeWarrantyEnds: true });
    const services = await renderApp({ data: { tasks: [task], receipts: [receipt] } });
    const notifications = deliverUntil(services, task.dueAt);
    const openNotification = (record) =>
      runDeviceEvent(() =>
        services.notifier.respond(notifications.find(({ id }) => id.startsWith(record.id)).id, "open"),
      );
    await openTab("Receipts");
    await pressButton(/^Corner market,/);
    await typeText("Note", "Kettle");
    await openNotification(task);

    await openNotification(receipt);

    expect(screen.getByDisplayValue("Kettle")).toBeOnTheScreen();
  });

  test("opens nothing for a deleted record", async () => {
    const services = terminateApp(await renderApp());
    const data = { collection: "tasks", recordId: task.id, dueAt: task.dueAt };
    await services.notifier.schedule("stale", Date.parse("2027-01-14"), { title: "", body: "", data }, []);
    services.notifier.respond(deliverUntil(services, task.dueAt)[0].id, "open");

    await launchApp(services);

    expect(screen.getByRole("heading", { name: "Good morning" })).toBeOnTheScreen();
  });
});

describe("the task editor", () => {
  async function openEditor(taskFields) {
    const services = await renderApp({ data: { tasks: [buildTask(taskFields)] } });
    await pressButton(/^Water the plants/);
    return services;
  }

  test.each([
    [
      { dueAt: "2027-03-31T09:00", repeat: "monthly", anchorDay: 31 },
      "Reminder on 31 March at 09:00, then on 30 April.",
    ],
    [
      { dueAt: "2027-01-14T10:00", earlyReminderMinutes: 60 },
      "Reminder on 14 January at 09:00, then at 10:00.",
    ],
    [{ dueAt: "2027-01-13T11:00" }, "No reminder: its time has already passed."],
    [
      { category: "medicine", repeat: "daily", earlyReminderMinutes: 1440 },
      /^The earlier reminder is left out/,
    ],
  ])("says when %j reminds", async (taskFields, expected) => {
    await openEditor(taskFields);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test("a new time saved with a double tap leaves one notification after a restart", async () => {
    const services = await openEditor({ dueAt: "2027-01-13T16:00" });
    await pickTime("Time, 16:00", "17:50");
    const saveButton = screen.getByRole("button", { name: "Save task" });

    await runDeviceEvent(() => [1, 2].forEach(() => fireEvent.press(saveButton)));
    const restarted = await restartApp(services);

    expect((await readStoredData(restarted)).tasks).toHaveLength(1);
    expect(listPendingTimes(restarted)).toEqual(["2027-01-13T17:50"]);
  });
});

describe("Settings", () => {
  test("the default time moves the reminders of all-day tasks", async () => {
    const services = await renderApp({
      data: { tasks: [buildTask({ allDay: true, dueAt: "2027-01-15T00:00" })] },
    });
    await pressButton("Settings");
    await pickTime("All-day tasks remind at, 09:00", "07:30");

    expect(listPendingTimes(services)).toEqual(["2027-01-15T07:30"]);
  });

  test("the test reminder asks for the permission first, then arrives", async () => {
    const services = await renderApp({ permission: "undetermined" });
    await pressButton("Settings");

    await pressButton("Send a test reminder");

    expect(deliverUntil(services, "2027-01-13T12:01")).toMatchObject([
      { payload: { title: "Reminders are working" } },
    ]);
  });

  test("the test reminder says what to do when notifications are off", async () => {
    await renderApp({ permission: "denied" });
    await pressButton("Settings");

    await pressButton("Send a test reminder");

    expect(screen.getByText("Turn on notifications first, then try again.")).toBeOnTheScreen();
  });

  test("the help names the settings of this system", async () => {
    await renderApp();
    await pressButton("Settings");

    await pressButton("If a reminder is late");

    expect(
      screen.getByText(Platform.OS === "ios" ? /Scheduled Summary/ : /Pause app activity/),
    ).toBeOnTheScreen();
  });
});
