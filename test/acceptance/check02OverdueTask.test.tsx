import { screen } from "@testing-library/react-native";

import { listHeadings, openTab, pressButton, renderApp } from "../renderApp";
import { pickDate } from "../steps/pickers";
import { getTaskRow, startFirstTask } from "../steps/tasks";

test("a task due yesterday is under Overdue, and Home counts it", async () => {
  await renderApp({ now: "2027-01-13T12:00" });
  await startFirstTask("Return the books");
  await pickDate(/^Date,/, "2027-01-12");
  await pressButton("Save task");

  expect(listHeadings()).toEqual(["Tasks", "Overdue"]);
  expect(getTaskRow("Return the books")).toHaveAccessibleName(/Yesterday/);

  await openTab("Home");

  expect(screen.getByText("1 overdue")).toBeOnTheScreen();
});
