import { buildTask } from "../../../test/builders";
import { listPendingTimes } from "../../../test/notifications";
import { startScheduler } from "../../../test/startScheduler";
import { putTasks } from "../tasks/actions";
import { selectReminderProblem } from "./selectors";

describe("the reported problem", () => {
  test.each([
    ["denied", [], "off"],
    ["undetermined", [], undefined],
    ["undetermined", [buildTask()], "off"],
    ["blocked", [], undefined],
    ["blocked", [buildTask()], "blocked"],
    ["granted", [buildTask()], undefined],
  ])("follows the permission %s (row %#)", async (permission, tasks, expected) => {
    const { store } = await startScheduler({ permission, data: { tasks } });

    expect(selectReminderProblem(store.getState())).toBe(expected);
  });

  test("clears by itself once the system accepts the requests", async () => {
    const { services, notifier, store, dispatch, runMinuteTimer } = await startScheduler();
    notifier.isSchedulingFailing = true;
    await dispatch(putTasks([buildTask()]));
    expect(selectReminderProblem(store.getState())).toBe("failed");
    notifier.isSchedulingFailing = false;

    await runMinuteTimer();

    expect(selectReminderProblem(store.getState())).toBeUndefined();
    expect(listPendingTimes(services)).toHaveLength(1);
  });

  test("includes a call that the system rejects", async () => {
    const { notifier, store, dispatch } = await startScheduler();
    jest
      .spyOn(notifier, "listScheduled")
      .mockRejectedValue(new Error("The notification store is unavailable"));

    await dispatch(putTasks([buildTask()]));

    expect(selectReminderProblem(store.getState())).toBe("failed");
  });
});
