import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { buildTask } from "../../../test/builders";
import { listWrites } from "../../../test/notifications";
import {
  listHeadings,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  setLocalTime,
} from "../../../test/renderApp";
import { getTaskRow, runRowAction, toggleTask, waitForListUpdate } from "../../../test/steps/tasks";
import { readStoredData } from "../../../test/storedData";
import { addMinutes } from "../../domain/dates";
import * as taskDetails from "./useTaskDetails";

async function renderTasksTab(taskFields, settings = {}) {
  const services = await renderApp({ data: { tasks: taskFields.map(buildTask), settings } });
  await openTab("Tasks");
  return services;
}

test("open tasks are listed in the five sections", async () => {
  await renderTasksTab([12, 13, 14, 15, 18].map((day) => ({ dueAt: `2027-01-${day}T18:00` })));

  expect(listHeadings()).toEqual(["Tasks", "Overdue", "Today", "Tomorrow", "This week", "Later"]);
});

test("a task becomes overdue as time passes", async () => {
  const services = await renderTasksTab([{ dueAt: "2027-01-13T12:30" }]);

  await setLocalTime(services, "2027-01-13T12:31");

  expect(listHeadings()).toEqual(["Tasks", "Overdue"]);
});

test("a completed task is stored at once, with a haptic, and stays checked before it is removed", async () => {
  const services = await renderTasksTab([{ title: "Dentist" }]);

  await pressControl("checkbox", "Dentist");

  expect(screen.getByRole("checkbox", { name: "Dentist" })).toBeChecked();
  expect(services.haptics.lightImpactCount).toBe(1);
  expect((await readStoredData(services)).tasks).toMatchObject([{ status: "done" }]);
  await waitForListUpdate();
  expect(screen.getByText("All done")).toBeOnTheScreen();
});

test("a double tap completes one occurrence", async () => {
  const services = await renderTasksTab([{ title: "Stretch", repeat: "daily" }]);

  await pressControl("checkbox", "Stretch");
  await pressControl("checkbox", "Stretch");

  expect((await readStoredData(services)).completions).toHaveLength(1);
});

test("tasks that are completed in quick succession all stay checked", async () => {
  await renderTasksTab([{ title: "Dentist" }, { title: "Bins" }]);

  await pressControl("checkbox", "Dentist");
  await pressControl("checkbox", "Bins");

  expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
});

test("the next occurrence of a completed task is not checked", async () => {
  await renderTasksTab([{ title: "Stretch", repeat: "daily" }]);

  await toggleTask("Stretch");

  expect(screen.getByRole("checkbox", { name: "Stretch" })).not.toBeChecked();
});

test("a completed task can be reopened from the Completed filter", async () => {
  await renderTasksTab([{ title: "Dentist" }]);
  await toggleTask("Dentist");

  await pressControl("radio", "Completed");
  await toggleTask("Dentist");
  await pressControl("radio", "To do");

  expect(screen.getByRole("checkbox", { name: "Dentist" })).not.toBeChecked();
});

test("complete, undo and delete work with accessibility actions, and are announced", async () => {
  const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");
  const services = await renderTasksTab([{ title: "Dentist" }]);

  await runRowAction("Dentist", "Done");
  expect(announce).toHaveBeenLastCalledWith("“Dentist” done");
  await pressButton("Undo");
  await runRowAction("Dentist", "Delete");

  expect(announce).toHaveBeenLastCalledWith("“Dentist” deleted");
  expect((await readStoredData(services)).tasks).toEqual([]);
});

test("with confirmation on, a task stays until the deletion is confirmed", async () => {
  const services = await renderTasksTab([{ title: "Dentist" }], { confirmDelete: true });

  await runRowAction("Dentist", "Delete");
  expect((await readStoredData(services)).tasks).toHaveLength(1);
  await pressButton("Delete");

  expect((await readStoredData(services)).tasks).toEqual([]);
});

test("Move to today moves what it can, and then offers to skip the rest", async () => {
  await renderTasksTab([
    { title: "Post the letter", dueAt: "2027-01-11T09:00" },
    { title: "Stretch", dueAt: "2027-01-12T18:00", repeat: "daily" },
  ]);

  await pressButton("Move to today");
  expect(getTaskRow("Post the letter")).toHaveAccessibleName("Post the letter, 13:00");
  await pressButton("Skip this time");
  await pressButton("Skip this time");

  expect(listHeadings()).toEqual(["Tasks", "Today"]);
});

test("a move to tomorrow can be undone", async () => {
  await renderTasksTab([{ title: "Bins", dueAt: "2027-01-13T18:00", repeat: "weekly" }]);

  await runRowAction("Bins", "Move to tomorrow");
  expect(listHeadings()).toEqual(["Tasks", "Tomorrow"]);
  await pressButton("Undo");

  expect(listHeadings()).toEqual(["Tasks", "Today"]);
});

test("a completed bill is added to spending with one tap", async () => {
  const cost = { amountMinor: 6400, currency: "EUR" };
  const services = await renderTasksTab([{ title: "Electricity", category: "bill", cost }]);
  await toggleTask("Electricity");

  await pressButton("Add to spending");

  expect(screen.getByText("€64.00 added to your spending")).toBeOnTheScreen();
  expect((await readStoredData(services)).receipts).toMatchObject([
    { shop: "Electricity", date: "2027-01-13", ...cost },
  ]);
});

describe("with 10,000 tasks", () => {
  const taskFields = Array.from({ length: 10_000 }, (_, index) => ({
    title: `Task ${index}`,
    dueAt: addMinutes("2027-01-13T13:00", index * 30),
  }));

  test("the list mounts about a screenful of rows", async () => {
    await renderTasksTab(taskFields);

    expect(screen.getAllByRole("checkbox").length).toBeLessThan(30);
  });

  test("completing one re-renders no other row, writes little, and reschedules only what changed", async () => {
    const { storage, notifier } = await renderTasksTab(taskFields);
    const otherTitles = screen
      .getAllByText(/^Task \d+$/)
      .map((text) => text.props.children)
      .filter((title) => title !== "Task 7");
    const renderRow = jest.spyOn(taskDetails, "useTaskDetails");
    storage.bytesWritten = 0;
    notifier.calls = [];

    await toggleTask("Task 7");

    const renderedTitles = renderRow.mock.calls.map(([task]) => task.title);
    expect(renderedTitles).toContain("Task 7");
    expect(renderedTitles.filter((title) => otherTitles.includes(title))).toEqual([]);
    expect(storage.bytesWritten).toBeLessThanOrEqual(64_000);
    // The freed slot goes to the next task, and the request to open the app moves on by one.
    expect(listWrites(notifier).sort()).toEqual(["cancel", "schedule", "schedule"]);
  });
});
