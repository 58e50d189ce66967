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

describe("a daily task that ended on 2 March", () => {
  const endedTask = buildTask({
    repeat: "daily",
    dueAt: "2027-02-28T09:00",
    repeatUntil: "2027-03-02",
    status: "done",
    completedAt: "2027-03-02T08:00:00.000Z",
  });

  test.each(["2027-03-09", undefined])("continues on 3 March when until becomes %s", (until) => {
    expect(applySchedule(endedTask, { ...SCHEDULE, repeat: "daily", until })).toMatchObject({
      status: "open",
      dueAt: "2027-03-03T09:00",
    });
  });

  test.each(["2027-03-01", "2027-03-02"])("stays done when until becomes %s", (until) => {
    expect(applySchedule(endedTask, { ...SCHEDULE, repeat: "daily", until }).status).toBe("done");
  });
});

test("a done one-off task that is made to repeat opens its next occurrence", () => {
  const task = buildTask({ dueAt: "2027-02-28T09:00", status: "done" });

  expect(applySchedule(task, SCHEDULE)).toMatchObject({ status: "open", dueAt: "2027-03-28T09:00" });
});

test("a weekly task starts on the first of its weekdays", () => {
  expect(applySchedule(rent, { ...SCHEDULE, repeat: "weekly", weekdays: [4, 2] })).toMatchObject({
    dueAt: "2027-03-02T09:00",
    repeatWeekdays: [2, 4],
  });
});
