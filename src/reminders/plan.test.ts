import { buildData, buildDocument, buildReceipt, buildTask, buildTaskSeries } from "../../test/builders";
import { toLocalDateTime, toTimestamp, toZonedTime } from "../domain/timeZones";
import { createI18n } from "../i18n/createI18n";
import { planNotifications } from "./plan";

const TIME_ZONE = "Europe/Berlin";
const i18n = createI18n("en", {
  languageCodes: ["en"],
  regionCode: "GB",
  firstWeekday: 1,
  uses24HourClock: true,
});

/** `now` is a wall-clock time, or an instant when it ends in Z. */
function createPlan(data, { now = "2027-01-13T12:00", limit = 60 } = {}) {
  const timestamp = now.endsWith("Z") ? Date.parse(now) : toTimestamp(now, TIME_ZONE);
  return planNotifications(buildData(data), toZonedTime(timestamp, TIME_ZONE), limit, i18n);
}

const planTask = (task, options?) => createPlan({ tasks: [buildTask(task)] }, options);
const getTimes = (notifications) => notifications.map(({ fireAt }) => toLocalDateTime(fireAt, TIME_ZONE));
const getInstants = (notifications) =>
  notifications.map(({ fireAt }) => new Date(fireAt).toISOString().slice(0, 16));

describe("task times", () => {
  test.each([
    ["a timed task reminds at its time", { dueAt: "2027-01-14T10:00" }, ["2027-01-14T10:00"]],
    ["an overdue task does not remind", { dueAt: "2027-01-13T11:59" }, []],
    ["a task that is due at this instant has already fired", { dueAt: "2027-01-13T12:00" }, []],
    ["a done task does not remind", { status: "done" }, []],
    [
      "an early reminder comes in addition",
      { dueAt: "2027-01-20T10:00", earlyReminderMinutes: 4320 },
      ["2027-01-17T10:00", "2027-01-20T10:00"],
    ],
    [
      "an early reminder whose time has passed is left out",
      { dueAt: "2027-01-14T10:00", earlyReminderMinutes: 1440 },
      ["2027-01-14T10:00"],
    ],
    [
      "remindAgain follows an occurrence that has just fallen due",
      { dueAt: "2027-01-13T11:45", remindAgain: true },
      ["2027-01-13T12:15"],
    ],
    [
      "a snooze that ends after remindAgain replaces it",
      { dueAt: "2027-01-13T11:40", remindAgain: true, snoozedUntil: "2027-01-13T11:15:00.000Z" },
      ["2027-01-13T12:15"],
    ],
    [
      "a move shifts the open occurrence alone",
      { dueAt: "2027-01-12T10:00", movedTo: "2027-01-14T15:00", repeat: "weekly", repeatUntil: "2027-01-20" },
      ["2027-01-14T15:00", "2027-01-19T10:00"],
    ],
    [
      "an ignored repeating task keeps reminding",
      { dueAt: "2025-10-31T08:00", repeat: "monthly", anchorDay: 31, repeatUntil: "2027-03-31" },
      ["2027-01-31T08:00", "2027-02-28T08:00", "2027-03-31T08:00"],
    ],
  ])("%s", (_title, task, expected) => {
    expect(getTimes(planTask(task))).toEqual(expected);
  });

  test("an all-day task reminds at defaultReminderTime", () => {
    const tasks = [buildTask({ allDay: true, dueAt: "2027-01-13T00:00" })];

    expect(getTimes(createPlan({ tasks, settings: { defaultReminderTime: "18:30" } }))).toEqual([
      "2027-01-13T18:30",
    ]);
  });

  test("the snooze of an ignored task names its latest occurrence", () => {
    const [snooze] = planTask({
      dueAt: "2026-12-01T10:00",
      repeat: "weekly",
      snoozedUntil: "2027-01-13T11:10:00.000Z",
    });

    expect(snooze.payload.data.dueAt).toBe("2027-01-12T10:00");
  });
});

describe("daylight saving", () => {
  test.each([
    [
      "a time in the gap fires after it",
      { dueAt: "2027-03-28T02:30" },
      "2027-03-27T12:00",
      ["2027-03-28T01:30"],
    ],
    [
      "a time in the gap is still pending just after the gap",
      { dueAt: "2027-03-28T02:30" },
      "2027-03-28T03:10",
      ["2027-03-28T01:30"],
    ],
    [
      "remindAgain stays 30 minutes after a time in the gap",
      { dueAt: "2027-03-28T02:30", remindAgain: true },
      "2027-03-27T12:00",
      ["2027-03-28T01:30", "2027-03-28T02:00"],
    ],
    [
      "an hour before is a real hour",
      { dueAt: "2027-03-28T03:30", earlyReminderMinutes: 60 },
      "2027-03-27T12:00",
      ["2027-03-28T00:30", "2027-03-28T01:30"],
    ],
    [
      "a day before keeps the wall-clock time",
      { dueAt: "2027-03-28T09:00", earlyReminderMinutes: 1440 },
      "2027-03-26T12:00",
      ["2027-03-27T08:00", "2027-03-28T07:00"],
    ],
    [
      "a time in the repeated hour does not fire twice",
      { dueAt: "2027-10-31T02:30" },
      "2027-10-31T01:10:00Z",
      [],
    ],
  ])("%s", (_title, task, now, expectedUtcTimes) => {
    expect(getInstants(planTask(task, { now }))).toEqual(expectedUtcTimes);
  });
});

describe("documents and warranties", () => {
  test.each([
    [{ expiresOn: "2027-03-01" }, ["2027-01-30T09:00"]],
    [{ expiresOn: "2027-03-01", remindOnExpiry: true }, ["2027-01-30T09:00", "2027-03-01T09:00"]],
    [{ expiresOn: "2027-01-20" }, []],
    [{ remindOnExpiry: true }, []],
  ])("the document %j reminds at %j, whatever defaultReminderTime is", (document, expected) => {
    const settings = { defaultReminderTime: "18:30" };

    expect(getTimes(createPlan({ documents: [buildDocument(document)], settings }))).toEqual(expected);
  });

  test("only a warranty with its switch on reminds, 30 days ahead", () => {
    const receipts = [
      buildReceipt({ warrantyUntil: "2027-03-01", remindBeforeWarrantyEnds: true }),
      buildReceipt({ warrantyUntil: "2027-04-01" }),
    ];

    expect(getTimes(createPlan({ receipts }))).toEqual(["2027-01-30T09:00"]);
  });
});

describe("content", () => {
  test("a task's notification has its title as typed, its date, and both actions", () => {
    const [notification] = planTask({ title: "100% %{title}", dueAt: "2027-01-14T10:00" });

    expect(notification).toMatchObject({
      payload: { title: "100% %{title}", body: "Thursday 14 January at 10:00" },
      actions: ["done", "snooze"],
    });
  });

  test("no notification contains a document number or a note", () => {
    const notifications = createPlan({
      tasks: [buildTask({ notes: "SECRET", earlyReminderMinutes: 60, remindAgain: true })],
      documents: [
        buildDocument({ expiresOn: "2027-03-01", remindOnExpiry: true, number: "SECRET", note: "SECRET" }),
      ],
      receipts: [
        buildReceipt({ warrantyUntil: "2027-03-01", remindBeforeWarrantyEnds: true, note: "SECRET" }),
      ],
    });

    expect(notifications).toHaveLength(6);
    expect(JSON.stringify(notifications)).not.toContain("SECRET");
  });

  test("a locked document is neither named nor dated", () => {
    const documents = [buildDocument({ title: "Passport", expiresOn: "2027-03-01" })];

    expect(createPlan({ documents, settings: { lockDocuments: true } })[0].payload).toMatchObject({
      title: "A document needs a look",
      body: "Open Nidelo to see which one.",
    });
  });

  test("an early reminder of a later occurrence has no actions, which would skip the open one", () => {
    const notifications = planTask({ dueAt: "2027-01-15T10:00", repeat: "weekly", earlyReminderMinutes: 60 });

    expect(notifications.slice(0, 4).map(({ actions }) => actions.length)).toEqual([2, 2, 0, 2]);
  });
});

describe("medicine", () => {
  const medicine = { title: "Tablet", category: "medicine", dueAt: "2027-01-20T08:00", repeat: "daily" };

  test("an early reminder says that it is not time yet, and has no actions", () => {
    expect(planTask({ ...medicine, earlyReminderMinutes: 60 })[0]).toMatchObject({
      payload: {
        title: "Coming up: Tablet",
        body: "It isn’t time yet. Planned for Wednesday 20 January at 08:00.",
      },
      actions: [],
    });
  });

  test.each([
    { earlyReminderMinutes: 1440 },
    { earlyReminderMinutes: 10080, repeat: "weekly" },
    { earlyReminderMinutes: 1440, repeat: "weekly", repeatWeekdays: [2, 3] },
  ])("an early reminder that could meet the previous dose is left out: %j", (rule) => {
    const kinds = planTask({ ...medicine, ...rule }).map(({ id }) => id.split(":")[1]);

    expect(kinds).not.toContain("early");
  });

  test("remindAgain says that it is the same dose", () => {
    expect(planTask({ ...medicine, remindAgain: true })[1].payload.body).toBe(
      "Already taken? Then just tap Done. This is the same dose: Wednesday 20 January at 08:00.",
    );
  });
});

describe("slots", () => {
  test.each([60, 200])("a passport keeps one of %d slots beside a daily task", (limit) => {
    const data = {
      tasks: [buildTask({ repeat: "daily" })],
      documents: [buildDocument({ expiresOn: "2035-06-01" })],
    };

    const notifications = createPlan(data, { limit });

    expect(notifications).toHaveLength(limit);
    expect(notifications.at(-1).payload.title).toBe("Passport");
  });

  test("a warranty that ends on 31 December 9999 does not hide the warranty of an older receipt", () => {
    const receipts = [
      buildReceipt({ date: "2027-01-12", warrantyUntil: "9999-12-31", remindBeforeWarrantyEnds: true }),
      buildReceipt({ date: "2026-02-15", warrantyUntil: "2027-02-15", remindBeforeWarrantyEnds: true }),
    ];

    expect(getTimes(createPlan({ tasks: buildTaskSeries(60), receipts }))).toContain("2027-01-16T09:00");
  });

  test("reminders that fit exactly need no request to open the app", () => {
    expect(createPlan({ tasks: buildTaskSeries(60) }).map(({ id }) => id)).not.toContain("open-app");
  });

  test("the request to open the app fires at the time of the first omitted reminder", () => {
    const tasks = buildTaskSeries(61);

    expect(createPlan({ tasks }).at(-1)).toMatchObject({
      id: "open-app",
      fireAt: toTimestamp(tasks[59].dueAt, TIME_ZONE),
    });
  });

  test("10,000 tasks cost time-zone conversions for little more than the chosen notifications", () => {
    const tasks = buildTaskSeries(10_000);
    const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, "formatToParts");

    createPlan({ tasks });

    expect(formatToParts.mock.calls.length).toBeLessThan(5 * 60);
    formatToParts.mockRestore();
  });
});
