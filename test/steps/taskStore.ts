import { completeTask } from "../../src/store/tasks/completionThunks";
import { buildTask } from "../builders";
import { startInstall } from "../startStore";

/** Starts the store, without screens, with one task. */
export async function startWithTask(fields, now = "2027-01-13T12:00", settings = {}) {
  const task = buildTask(fields);
  const { services, store } = await startInstall({ now, data: { tasks: [task], settings } });
  const getTask = () => store.getState().data.tasks[0];
  const complete = (dueAt = getTask().dueAt) => store.dispatch(completeTask({ taskId: task.id, dueAt }));
  const getCompletedDueAts = () => store.getState().data.completions.map((completion) => completion.dueAt);
  return { task, services, store, getTask, complete, getCompletedDueAts };
}
