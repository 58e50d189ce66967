import { screen } from "@testing-library/react-native";

import { buildCompletion, buildTask } from "../../../test/builders";
import { pressButton, pressControl, renderApp, runDeviceEvent, setLocalTime } from "../../../test/renderApp";
import { pickTime } from "../../../test/steps/pickers";
import {
  getTaskRow,
  openTask,
  startFirstTask,
  toggleTask,
  waitForListUpdate,
} from "../../../test/steps/tasks";
import { readStoredData } from "../../../test/storedData";

function renderWithDose(dueAt, now, settings = {}) {
  const task = buildTask({ title: "Tablet", category: "medicine", repeat: "daily", dueAt });
  return renderApp({ now, data: { tasks: [task], settings } });
}

test("a row says when today's dose was taken, until the day ends", async () => {
  const services = await renderWithDose("2027-01-13T08:00", "2027-01-13T08:05");

  await toggleTask("Tablet");
  expect(screen.getByText("Taken today at 08:05")).toBeOnTheScreen();

  await setLocalTime(services, "2027-01-14T00:00");
  expect(screen.queryByText(/taken/i)).toBeNull();
});

test("Simple Home shows a taken dose without a Done button, also after a double tap", async () => {
  const services = await renderWithDose("2027-01-13T08:00", "2027-01-13T08:05", { mode: "simple" });

  await pressButton("Done, Tablet");
  await pressButton("Done, Tablet");
  await waitForListUpdate();

  expect(screen.getByText("Taken today at 08:05")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Done, Tablet" })).toBeNull();
  expect((await readStoredData(services)).completions).toHaveLength(1);
});

test.each([
  ["Today, 08:00", "Tablet, Tomorrow, 08:00, Daily, Taken today at 07:45"],
  ["Yesterday, 08:00", "Tablet, Today, 08:00, Daily, Dose for 12 January taken today at 07:45"],
])("asked which dose was taken, the answer %j gives the row %j", async (answer, expected) => {
  await renderWithDose("2027-01-12T08:00", "2027-01-13T07:45");
  await toggleTask("Tablet");

  await pressButton(answer);

  expect(getTaskRow("Tablet")).toHaveAccessibleName(expected);
});

test("Done on yesterday's notification asks which dose was taken", async () => {
  const services = await renderWithDose("2027-01-12T08:00", "2027-01-12T07:00");
  await setLocalTime(services, "2027-01-13T07:45");
  const [notification] = services.notifier.deliverDue();

  await runDeviceEvent(() => services.notifier.respond(notification.id, "done"));
  await waitForListUpdate();

  expect(screen.getByRole("heading", { name: "Which dose did you take?" })).toBeOnTheScreen();
});

test.each([
  ["Cancel", 0],
  ["Mark 14 January as taken", 1],
])("asked about tomorrow's dose, %j stores %d completions", async (answer, expected) => {
  const services = await renderWithDose("2027-01-14T08:00", "2027-01-13T12:00");
  await toggleTask("Tablet");

  await pressButton(answer);

  expect((await readStoredData(services)).completions).toHaveLength(expected);
});

test("the editor lists the recent doses", async () => {
  const task = buildTask({ title: "Tablet", category: "medicine", repeat: "daily" });
  const completion = buildCompletion({ taskId: task.id, completedAt: "2027-01-12T09:05:00.000Z" });
  await renderApp({ data: { tasks: [task], completions: [completion] } });

  await openTask("Tablet");

  expect(screen.getByText("Taken at 10:05")).toBeOnTheScreen();
});

test("an editor left open since the previous dose offers Done for today's", async () => {
  const services = await renderWithDose("2027-01-13T08:00", "2027-01-13T08:05");
  await openTask("Tablet");
  await setLocalTime(services, "2027-01-14T08:05");
  const [notification] = services.notifier.deliverDue();
  await runDeviceEvent(() => services.notifier.respond(notification.id, "done"));
  await setLocalTime(services, "2027-01-15T08:05");

  await pressButton("Done");

  expect((await readStoredData(services)).completions[0].dueAt).toBe("2027-01-15T08:00");
});

test("the editor warns before a taken dose is made due again", async () => {
  await renderWithDose("2027-01-13T08:00", "2027-01-13T08:05");
  await toggleTask("Tablet");
  await openTask("Tablet");

  await pressControl("radio", "Today");

  expect(screen.getByText(/already marked as taken/)).toBeOnTheScreen();
});

test("Simple mode sets a medicine for two times a day, each with a second reminder", async () => {
  const services = await renderApp({ data: { settings: { mode: "simple" } } });
  await startFirstTask("Drops");

  await pressControl("switch", "Medicine");
  await pickTime(/^Add another time/, "20:00");
  await pressControl("switch", "Remind me again");
  await pressButton("Save task");

  const medicine = { title: "Drops", category: "medicine", repeat: "daily", remindAgain: true };
  expect((await readStoredData(services)).tasks).toMatchObject([
    { ...medicine, dueAt: "2027-01-13T13:00" },
    { ...medicine, dueAt: "2027-01-13T20:00" },
  ]);
});
