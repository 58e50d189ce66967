import { fireEvent, screen } from "@testing-library/react-native";

import { buildTask } from "../../../../test/builders";
import { listPendingTimes } from "../../../../test/notifications";
import {
  advanceTimers,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  runDeviceEvent,
  setLocalTime,
  typeText,
} from "../../../../test/renderApp";
import { pickDate, pickOption, pickTime } from "../../../../test/steps/pickers";
import { openTask, startFirstTask, toggleTask } from "../../../../test/steps/tasks";
import { readStoredData } from "../../../../test/storedData";

test("an edited time saved twice leaves one task and one notification after a restart", async () => {
  const services = await renderApp({
    data: { tasks: [buildTask({ title: "Call", dueAt: "2027-01-13T16:00" })] },
  });
  await openTask("Call");
  await pickTime(/^Time,/, "17:50");

  const saveButton = screen.getByRole("button", { name: "Save task" });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTimers();
  const restartedServices = await restartApp(services);

  expect((await readStoredData(restartedServices)).tasks).toMatchObject([{ dueAt: "2027-01-13T17:50" }]);
  expect(listPendingTimes(restartedServices)).toEqual(["2027-01-13T17:50"]);
});

test("a blank title gets a message at its field, and nothing is saved", async () => {
  const services = await renderApp();
  await startFirstTask("   ");

  await pressButton("Save task");

  expect(screen.getByText("Add what needs doing.")).toBeOnTheScreen();
  expect((await readStoredData(services)).tasks).toEqual([]);
});

test("an all-day task has no time, and says when it will remind", async () => {
  await renderApp();
  await startFirstTask("Bins");

  await pressControl("radio", "Tomorrow");
  await pressControl("switch", "All day");

  expect(screen.queryByRole("button", { name: /^Time,/ })).toBeNull();
  expect(screen.getByText("Reminder on 14 January at 09:00.")).toBeOnTheScreen();
});

test("an earlier reminder comes in addition to the one at the task's time", async () => {
  const services = await renderApp();
  await startFirstTask("Exam");
  await pressControl("radio", "Next week");

  await pressButton("More options");
  await pickOption(/^Earlier reminder,/, "3 days before");
  await pressButton("Save task");

  expect(listPendingTimes(services)).toEqual(["2027-01-17T13:00", "2027-01-20T13:00"]);
});

test("a rule with an interval, weekdays and an end date is said in words, and reminds accordingly", async () => {
  const services = await renderApp();
  await startFirstTask("Swim");
  await pickOption(/^Repeat,/, "Weekly");

  await pressButton("More options");
  await typeText("Every how many weeks?", "2");
  await pressControl("checkbox", "Friday");
  await pickDate(/^End date,/, "2027-01-27");
  expect(screen.getByText("Every 2 weeks on Wednesday, Friday, until 27 January")).toBeOnTheScreen();
  await pressButton("Save task");

  expect(listPendingTimes(services)).toEqual(["2027-01-13T13:00", "2027-01-15T13:00", "2027-01-27T13:00"]);
});

test("the Repeat row names the interval", async () => {
  await renderApp({ data: { tasks: [buildTask({ title: "Swim", repeat: "weekly", repeatInterval: 2 })] } });

  await openTask("Swim");

  expect(screen.getByRole("button", { name: "Repeat, Every 2 weeks" })).toBeOnTheScreen();
});

test("an invalid option is shown even if More options was closed again", async () => {
  await renderApp();
  await startFirstTask("Swim");
  await pickOption(/^Repeat,/, "Daily");
  await pressButton("More options");
  await typeText("Every how many days?", "1.5");
  await pressButton("More options");

  await pressButton("Save task");

  expect(screen.getByText("Use a whole number from 1 to 999.")).toBeOnTheScreen();
});

test("a bill stores its amount", async () => {
  const services = await renderApp({ data: { settings: { currency: "EUR" } } });
  await startFirstTask("Electricity");

  await pressControl("radio", "Bill");
  await pressButton("More options");
  await typeText("Amount", "64,50");
  await pressButton("Save task");

  expect((await readStoredData(services)).tasks).toMatchObject([
    { cost: { amountMinor: 6450, currency: "EUR" } },
  ]);
});

test("Skip this time closes the editor and names the next date", async () => {
  await renderApp({ data: { tasks: [buildTask({ title: "Swim", repeat: "weekly" })] } });
  await openTask("Swim");

  await pressButton("Skip this time");

  expect(screen.queryByRole("button", { name: "Save task" })).toBeNull();
  expect(screen.getByText("“Swim” skipped. Next on 21 January.")).toBeOnTheScreen();
});

test("saving does not take back a Done from a notification that arrived while editing", async () => {
  const task = buildTask({ title: "Stretch", repeat: "daily", dueAt: "2027-01-13T12:05" });
  const services = await renderApp({ data: { tasks: [task] } });
  await openTask("Stretch");
  await typeText("Notes", "Slowly");
  await setLocalTime(services, "2027-01-13T12:05");
  const [notification] = services.notifier.deliverDue();
  await runDeviceEvent(() => services.notifier.respond(notification.id, "done"));

  await pressButton("Save task");

  expect((await readStoredData(services)).tasks).toMatchObject([
    { dueAt: "2027-01-14T12:05", notes: "Slowly" },
  ]);
});

test("undoing Move to today while the editor is open brings back the task's own time", async () => {
  const services = await renderApp({
    data: { tasks: [buildTask({ title: "Call", dueAt: "2027-01-12T08:00" })] },
  });
  await openTab("Tasks");
  await pressButton("Move to today");
  await openTask("Call");

  await pressButton("Undo");
  expect(screen.getByRole("button", { name: "Time, 08:00" })).toBeOnTheScreen();
  await pressButton("Save task");

  expect((await readStoredData(services)).tasks).toMatchObject([{ dueAt: "2027-01-12T08:00" }]);
});

test("an end date of today, set after today's dose was taken, ends the task", async () => {
  const task = buildTask({
    title: "Tablet",
    category: "medicine",
    repeat: "daily",
    dueAt: "2027-01-13T08:00",
  });
  const services = await renderApp({ data: { tasks: [task] } });
  await toggleTask("Tablet");
  await openTask("Tablet");
  await pressButton("More options");

  await pickDate(/^End date,/, "2027-01-13");
  expect(screen.getByText(/saving ends the task/)).toBeOnTheScreen();
  await pressButton("Save task");

  expect((await readStoredData(services)).tasks).toMatchObject([
    { status: "done", repeatUntil: "2027-01-13" },
  ]);
  expect(listPendingTimes(services)).toEqual([]);
});
