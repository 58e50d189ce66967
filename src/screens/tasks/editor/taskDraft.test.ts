import { buildCompletion, buildData, buildTask } from "../../../../test/builders";
import { createI18n } from "../../../i18n/createI18n";
import { createTaskDraft, parseTaskDraft } from "./taskDraft";

const i18n = createI18n("en", { languageCodes: ["en"], firstWeekday: 1 });

function parseChanges(base, changes) {
  return parseTaskDraft(base, { ...createTaskDraft(base.task, buildData().settings), ...changes }, i18n);
}

describe("a daily task that was completed on 13 January and is next due on 14 January", () => {
  const task = buildTask({ repeat: "daily", dueAt: "2027-01-14T08:00" });
  const latestCompletion = buildCompletion({ taskId: task.id, dueAt: "2027-01-13T08:00" });
  const base = { task, latestCompletion };

  test("ends with that completion when until becomes 13 January", () => {
    expect(parseChanges(base, { until: "2027-01-13" }).value.task).toMatchObject({
      status: "done",
      dueAt: latestCompletion.dueAt,
      completedAt: latestCompletion.completedAt,
    });
  });

  test("continues on 14 January when it has ended and until is cleared", () => {
    const endedTask = parseChanges(base, { until: "2027-01-13" }).value.task;

    expect(parseChanges({ ...base, task: endedTask }, { until: undefined }).value.task).toMatchObject({
      status: "open",
      dueAt: task.dueAt,
    });
  });

  test("stays open when until becomes 14 January", () => {
    expect(parseChanges(base, { until: "2027-01-14" }).value.task.status).toBe("open");
  });

  test.each([{ until: "2027-01-12" }, { until: "2027-01-20", date: "2027-01-21" }])(
    "has an error at until after the change %j",
    (changes) => {
      expect(parseChanges(base, changes).errors.until).toBeDefined();
    },
  );
});

test("a task that was never completed cannot end before its date", () => {
  const task = buildTask({ repeat: "daily", dueAt: "2027-01-14T08:00" });

  expect(parseChanges({ task }, { until: "2027-01-13" }).errors.until).toBeDefined();
});

test("an all-day task that becomes a timed one starts at defaultReminderTime", () => {
  const task = buildTask({ allDay: true, dueAt: "2027-01-14T00:00" });

  expect(parseChanges({ task }, { allDay: false }).value.task.dueAt).toBe("2027-01-14T09:00");
});
