import type { Collections } from "../../src/domain/collections";
import {
  addDays,
  combineDateTime,
  getDate,
  getDayOfMonth,
  type Instant,
  type LocalDateTime,
  type LocalTime,
} from "../../src/domain/dates";
import type { Task } from "../../src/domain/tasks/task";
import { toTimestamp, type ZonedTime } from "../../src/domain/timeZones";
import { buildCompletion, buildTask } from "../../test/builders";

const DOSE_TIMES = ["12:05", "12:02", "12:20", "11:55", "12:01"];

export function createSampleTasks(now: ZonedTime): Pick<Collections, "tasks" | "completions"> {
  const getDateTime = (dayOffset: number, time: LocalTime): LocalDateTime =>
    combineDateTime(addDays(getDate(now.local), dayOffset), time);
  const getInstant = (dayOffset: number, time: LocalTime): Instant =>
    new Date(toTimestamp(getDateTime(dayOffset, time), now.timeZone)).toISOString();

  /** A `time` of undefined gives an all-day task. */
  function createTask(dayOffset: number, time: LocalTime | undefined, fields: Partial<Task>): Task {
    const dueAt = getDateTime(dayOffset, time ?? "00:00");
    const createdAt = getInstant(-14, "09:00");
    const hasAnchorDay = fields.repeat === "monthly" || fields.repeat === "yearly";
    const anchorDay = hasAnchorDay ? getDayOfMonth(dueAt) : undefined;
    return buildTask({ dueAt, allDay: !time, anchorDay, createdAt, updatedAt: createdAt, ...fields });
  }

  const medicine = createTask(0, "12:00", {
    title: "Blood pressure tablet",
    category: "medicine",
    repeat: "daily",
  });
  return {
    tasks: [
      medicine,
      createTask(-1, undefined, { title: "Return library books", category: "home" }),
      createTask(0, "15:30", {
        title: "Dentist",
        category: "appointment",
        notes: "Bring the insurance card.",
      }),
      createTask(1, undefined, {
        title: "Pay electricity bill",
        category: "bill",
        repeat: "monthly",
        cost: { amountMinor: 6400, currency: "EUR" },
      }),
      createTask(3, "09:00", { title: "Chemistry exam", category: "exam", earlyReminderMinutes: 1440 }),
      createTask(5, undefined, {
        title: "Music subscription",
        category: "subscription",
        repeat: "monthly",
        cost: { amountMinor: 1099, currency: "EUR" },
      }),
      createTask(9, "18:00", { title: "History essay", category: "homework" }),
      createTask(34, undefined, { title: "Mum’s birthday", repeat: "yearly" }),
      createTask(-2, "10:00", {
        title: "Water the plants",
        category: "home",
        status: "done",
        completedAt: getInstant(-2, "10:15"),
      }),
    ],
    completions: DOSE_TIMES.map((time, index) =>
      buildCompletion({
        taskId: medicine.id,
        dueAt: getDateTime(-1 - index, "12:00"),
        completedAt: getInstant(-1 - index, time),
      }),
    ),
  };
}
