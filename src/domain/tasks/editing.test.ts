import { buildTask } from "../../../test/builders";
import { applySchedule } from "./editing";

const SCHEDULE = {
  date: "2027-02-28",
  time: "09:00",
  allDay: false,
  repeat: "monthly",
  interval: 1,
  weekdays: [],
};
const rent = buildTask({ repeat: "monthly", dueAt: "2027-02-28T09:00", anchorDay: 31 });

test.each([
  [{ time: "10:00" }, 31],
  [{ date: "2027-02-27" }, 27],
  [{ repeat: "weekly" }, undefined],
])("after the change %j anchorDay is %s", (change, expected) => {
  expect(applySchedule(rent, { ...SCHEDULE, ...change }).anchorDay).toBe(expected);
});

test("a new time ends the snooze and the move", () => {
  const task = { ...rent, movedTo: "2027-03-01T09:00", snoozedUntil: "2027-03-01T08:15:00.000Z" };

  expect(applySchedule(task, { ...SCHEDULE, time: "10:00" })).toEqual({ ...rent, dueAt: "2027-02-28T10:00" });
});

test("an unchanged schedule keeps the snooze and the move", () => {
  const task = { ...rent, movedTo: "2027-03-01T09:00", snoozedUntil: "2027-03-01T08:15:00.000Z" };

  expect(applySchedule(task, SCHEDULE)).toEqual(task);
});

test("a new rule ends the move, which its next occurrence could overtake", () => {
  const task = { ...rent, movedTo: "2027-03-05T09:00" };

  expect(applySchedule(task, { ...SCHEDULE, repeat: "daily" }).movedTo).toBeUndefined();
});

test("a new date reopens a done task", () => {
  const task = { ...rent, status: "done", completedAt: "2027-02-28T08:00:00.000Z" };

  expect(applySchedule(task, { ...SCHEDULE, date: "2027-03-02" })).toMatchObject({
    status: "open",
    completedAt: undefined,
  });
});

test("a weekly task starts on the first of its weekdays", () => {
  expect(applySchedule(rent, { ...SCHEDULE, repeat: "weekly", weekdays: [4, 2] })).toMatchObject({
    dueAt: "2027-03-02T09:00",
    repeatWeekdays: [2, 4],
  });
});
