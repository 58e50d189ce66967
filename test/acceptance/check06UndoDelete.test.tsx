import { screen } from "@testing-library/react-native";

import { buildTask } from "../builders";
import { advanceTimers, openTab, pressButton, renderApp } from "../renderApp";
import { getTaskRow, runRowAction } from "../steps/tasks";

test("Undo within 5 seconds brings back a deleted task and its reminder", async () => {
  const { notifier } = await renderApp({ data: { tasks: [buildTask({ title: "Dentist" })] } });
  const pendingBefore = notifier.getPending();
  expect(pendingBefore).toHaveLength(1);
  await openTab("Tasks");

  await runRowAction("Dentist", "Delete");
  expect(screen.queryByText("Dentist")).toBeNull();
  expect(notifier.getPending()).toEqual([]);
  await advanceTimers(3000);
  await pressButton("Undo");

  expect(getTaskRow("Dentist")).toBeOnTheScreen();
  expect(notifier.getPending()).toEqual(pendingBefore);
});
