import { buildTask } from "../../../test/builders";
import { startWithTask } from "../../../test/steps/taskStore";
import { answerDoseQuestion, completeTask } from "./completionThunks";
import { saveTask } from "./saveTask";
import { selectTodayEntries } from "./selectors";

const MEDICINE = { category: "medicine", repeat: "daily" };

describe("medicine", () => {
  test.each([
    ["early on its day", { dueAt: "2027-01-13T20:00" }, "2027-01-13T20:00"],
    ["after missed days, once today's is due", { dueAt: "2027-01-10T08:00" }, "2027-01-13T08:00"],
    ["all day, after a missed day", { dueAt: "2027-01-12T00:00", allDay: true }, "2027-01-13T00:00"],
    ["on a day with no dose", { dueAt: "2027-01-04T08:00", repeat: "weekly" }, "2027-01-11T08:00"],
  ])("taken %s is recorded without a question", async (_description, fields, expected) => {
    const { complete, getCompletedDueAts } = await startWithTask({ ...MEDICINE, ...fields });

    await complete();

    expect(getCompletedDueAts()).toEqual([expected]);
  });

  test("with an earlier dose open and today's not yet due, nothing is stored before the answer", async () => {
    const { store, complete, getCompletedDueAts } = await startWithTask({
      ...MEDICINE,
      dueAt: "2027-01-05T20:00",
    });

    await complete();

    expect(getCompletedDueAts()).toEqual([]);
    expect(store.getState().doseQuestions[0]).toMatchObject({
      earlierDueAt: "2027-01-12T20:00",
      todayDueAt: "2027-01-13T20:00",
    });
  });

  test("before the reminder time, an all-day dose of an earlier day is asked about and leaves today's open", async () => {
    const { services, store, complete, getTask } = await startWithTask({
      ...MEDICINE,
      dueAt: "2027-01-13T00:00",
      allDay: true,
    });
    services.clock.setLocalTime("2027-01-14T00:30");
    await complete();

    await store.dispatch(answerDoseQuestion(store.getState().doseQuestions[0], "2027-01-13T00:00"));

    expect(getTask().dueAt).toBe("2027-01-14T00:00");
  });

  test("answering with the earlier dose keeps today's, even if it fell due meanwhile", async () => {
    const { services, store, complete, getTask } = await startWithTask({
      ...MEDICINE,
      dueAt: "2027-01-12T12:01",
    });
    await complete();
    services.clock.setLocalTime("2027-01-13T12:02");

    await store.dispatch(answerDoseQuestion(store.getState().doseQuestions[0], "2027-01-12T12:01"));

    expect(getTask().dueAt).toBe("2027-01-13T12:01");
  });

  test("a question about a second medicine waits for the answer to the first", async () => {
    const fields = { ...MEDICINE, dueAt: "2027-01-12T20:00" };
    const { task, store, complete } = await startWithTask(fields);
    const secondTask = buildTask(fields);
    await store.dispatch(saveTask(secondTask));
    const listAskedIds = () => store.getState().doseQuestions.map((question) => question.task.id);

    await complete();
    await store.dispatch(completeTask({ taskId: secondTask.id, dueAt: fields.dueAt }));
    expect(listAskedIds()).toEqual([task.id, secondTask.id]);

    await store.dispatch(answerDoseQuestion(store.getState().doseQuestions[0], fields.dueAt));
    expect(listAskedIds()).toEqual([secondTask.id]);
  });

  test("a taken dose keeps its position among today's entries", async () => {
    const { task, store, complete } = await startWithTask({ ...MEDICINE, dueAt: "2027-01-13T13:00" });
    await complete();

    await store.dispatch(saveTask(buildTask({ dueAt: "2027-01-13T15:00" })));

    expect(selectTodayEntries(store.getState()).entries).toMatchObject([
      { task: { id: task.id }, isTaken: true },
      { isTaken: false },
    ]);
  });

  test("several times give one task each, and no time twice", async () => {
    const { task, store } = await startWithTask({ ...MEDICINE, dueAt: "2027-01-14T08:00" });

    await store.dispatch(saveTask(task, ["20:00", "08:00", "20:00"]));

    expect(store.getState().data.tasks.map(({ dueAt }) => dueAt)).toEqual([
      "2027-01-14T08:00",
      "2027-01-14T20:00",
    ]);
  });

  test("a further time that has passed starts with its next dose", async () => {
    const { task, store } = await startWithTask({ ...MEDICINE, dueAt: "2027-01-13T20:00" });

    await store.dispatch(saveTask(task, ["08:00"]));

    expect(store.getState().data.tasks.map(({ dueAt }) => dueAt)).toEqual([
      "2027-01-13T20:00",
      "2027-01-14T08:00",
    ]);
  });
});
