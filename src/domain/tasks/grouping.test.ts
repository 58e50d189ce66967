import { buildTask } from "../../../test/builders";
import { getNextTasks, groupOpenTasks, TASK_GROUPS } from "./grouping";

// A Wednesday.
const NOW = "2027-01-13T12:00";
const MONDAY = 1;
const SUNDAY = 7;

function findGroup(fields, firstWeekday = MONDAY, now = NOW) {
  const groups = groupOpenTasks([buildTask(fields)], now, firstWeekday);
  return TASK_GROUPS.find((group) => groups[group].length > 0);
}

test.each([
  [{ dueAt: "2027-01-13T11:59" }, "overdue"],
  [{ dueAt: "2027-01-12T00:00", allDay: true }, "overdue"],
  [{ dueAt: "2027-01-13T12:00" }, "today"],
  [{ dueAt: "2027-01-13T00:00", allDay: true }, "today"],
  [{ dueAt: "2027-01-11T09:00", movedTo: "2027-01-13T13:00" }, "today"],
  [{ dueAt: "2027-01-14T00:00" }, "tomorrow"],
  [{ dueAt: "2027-01-15T00:00" }, "thisWeek"],
  [{ dueAt: "2027-01-17T23:59" }, "thisWeek"],
  [{ dueAt: "2027-01-18T00:00" }, "later"],
  [{ dueAt: "2027-01-13T11:59", status: "done" }, undefined],
])("%j is in group %s", (fields, expected) => {
  expect(findGroup(fields)).toBe(expected);
});

test("Sunday is in a later week where the week starts on Sunday", () => {
  expect(findGroup({ dueAt: "2027-01-17T10:00" }, SUNDAY)).toBe("later");
});

test("tomorrow keeps its group on the last day of the week", () => {
  expect(findGroup({ dueAt: "2027-01-18T10:00" }, MONDAY, "2027-01-17T12:00")).toBe("tomorrow");
});

test.each([
  [
    [1, 2, 3, 4, 14, 15, 16, 17],
    [3, 4, 14, 15, 16],
  ],
  [
    [1, 2, 3, 4, 5, 6, 14],
    [3, 4, 5, 6, 14],
  ],
  [
    [14, 15, 16, 17, 18, 19],
    [14, 15, 16, 17, 18],
  ],
])("of tasks on days %j, Home shows those on %j", (days, expected) => {
  const tasks = days.map((day) =>
    buildTask({ title: String(day), dueAt: `2027-01-${String(day).padStart(2, "0")}T10:00` }),
  );

  expect(getNextTasks(groupOpenTasks(tasks, NOW, MONDAY)).map((task) => Number(task.title))).toEqual(
    expected,
  );
});
