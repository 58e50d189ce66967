import type { Instant } from "../dates";
import { mergeSorted } from "../sortedArrays";
import { compareText } from "../text";
import type { Completion, Task } from "./task";

/** A done task, or one completion of a repeating task. */
export interface CompletedEntry {
  id: string;
  task: Task;
  completion?: Completion;
  completedAt: Instant;
}

/** `completions` is ordered newest first. */
export function indexLatestCompletions(completions: readonly Completion[]): Map<string, Completion> {
  const latestByTaskId = new Map<string, Completion>();
  for (const completion of completions) {
    if (!latestByTaskId.has(completion.taskId)) {
      latestByTaskId.set(completion.taskId, completion);
    }
  }
  return latestByTaskId;
}

/** Returns the entries newest first. A task that ended with its last completion appears once, as that completion. */
export function listCompletedEntries(
  tasks: readonly Task[],
  completions: readonly Completion[],
): CompletedEntry[] {
  const taskById = new Map(tasks.map((task) => [task.id, task]));
  const latestByTaskId = indexLatestCompletions(completions);
  const compareEntries = (first: CompletedEntry, second: CompletedEntry): number =>
    compareText(second.completedAt, first.completedAt);

  const completionEntries = completions.flatMap((completion) => {
    const task = taskById.get(completion.taskId);
    return task ? { id: completion.id, task, completion, completedAt: completion.completedAt } : [];
  });
  const taskEntries = tasks
    .filter((task) => task.status === "done")
    .map((task) => ({ id: task.id, task, completedAt: task.completedAt ?? task.updatedAt }))
    .filter((entry) => entry.completedAt !== latestByTaskId.get(entry.id)?.completedAt);
  return mergeSorted(completionEntries, taskEntries.sort(compareEntries), compareEntries);
}
