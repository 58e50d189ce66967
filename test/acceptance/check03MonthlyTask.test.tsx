import { pressButton, renderApp } from "../renderApp";
import { pickDate, pickOption } from "../steps/pickers";
import { getTaskRow, startFirstTask, toggleTask } from "../steps/tasks";

test("a monthly task of 31 January falls on 28 February, then on 31 March", async () => {
  await renderApp({ now: "2027-01-13T12:00" });
  await startFirstTask("Pay rent");
  await pickDate(/^Date,/, "2027-01-31");
  await pickOption(/^Repeat,/, "Monthly");
  await pressButton("Save task");

  await toggleTask("Pay rent");
  expect(getTaskRow("Pay rent")).toHaveAccessibleName(/28 February/);

  await toggleTask("Pay rent");
  expect(getTaskRow("Pay rent")).toHaveAccessibleName(/31 March/);
});
