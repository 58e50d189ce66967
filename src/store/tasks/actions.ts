import { createAction } from "@reduxjs/toolkit";

import type { Instant, LocalDate } from "../../domain/dates";
import type { CompletionRequest, OccurrenceReference, ReopenRequest } from "../../domain/tasks/completion";
import type { Task } from "../../domain/tasks/task";
import type { ZonedTime } from "../../domain/timeZones";

/** Adds each task, or replaces the one with its `id`. */
export const putTasks = createAction<readonly Task[]>("tasks/put");
export const recordCompletion = createAction<CompletionRequest>("tasks/recordCompletion");
export const recordReopen = createAction<ReopenRequest>("tasks/recordReopen");
export const recordSnooze = createAction<OccurrenceReference & { snoozedUntil: Instant; updatedAt: Instant }>(
  "tasks/recordSnooze",
);
export const recordSkip = createAction<{ taskIds: readonly string[]; now: ZonedTime }>("tasks/recordSkip");
export const recordMove = createAction<{ taskIds: readonly string[]; date: LocalDate; now: ZonedTime }>(
  "tasks/recordMove",
);
