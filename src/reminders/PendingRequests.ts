import type { Services } from "../services/services";
import type { PlannedNotification } from "./notifications";

/** iOS refuses a request whose time has passed when it arrives, and Android drops it. */
const MIN_DELAY_MS = 1000;

interface Replacement {
  /** What the system lists now. */
  pendingIds: readonly string[];
  /** Left alone, although they are not among `notifications`. */
  retainedIds: readonly string[];
  notifications: readonly PlannedNotification[];
  canSchedule: boolean;
}

/**
 * Remembers what this process has scheduled, so that only differences reach the system. A new process
 * therefore schedules everything again, which restores the alarms that a force-stop deletes on Android.
 */
export class PendingRequests {
  private readonly contentById = new Map<string, string>();

  constructor(private readonly services: Pick<Services, "notifier" | "clock">) {}

  forgetAll(): void {
    this.contentById.clear();
  }

  forgetMissing(pendingIds: readonly string[]): void {
    this.forgetExcept(new Set(pendingIds));
  }

  /**
   * Schedules before it cancels, except to free a slot, so that a process terminated midway leaves as many
   * reminders as possible. Resolves to false when the system refused a request.
   */
  async replaceAll({ pendingIds, retainedIds, notifications, canSchedule }: Replacement): Promise<boolean> {
    const { notifier } = this.services;
    const plannedIds = new Set(notifications.map(({ id }) => id));
    const obsoleteIds = pendingIds.filter((id) => !plannedIds.has(id) && !retainedIds.includes(id));
    const occupiedIds = new Set(pendingIds);
    this.forgetExcept(plannedIds);

    let isComplete = true;
    for (const notification of canSchedule ? notifications : []) {
      const content = JSON.stringify(notification);
      if (this.contentById.get(notification.id) === content) {
        continue;
      }
      const wasPending = occupiedIds.has(notification.id);
      occupiedIds.add(notification.id);
      for (const id of obsoleteIds.splice(0, Math.max(0, occupiedIds.size - notifier.maxPendingCount))) {
        await notifier.cancel(id);
        occupiedIds.delete(id);
      }
      if (await this.scheduleRequest(notification, wasPending)) {
        this.contentById.set(notification.id, content);
      } else {
        isComplete = false;
      }
    }
    for (const id of obsoleteIds) {
      await notifier.cancel(id);
    }
    return isComplete;
  }

  private async scheduleRequest(
    { id, fireAt, payload, actions }: PlannedNotification,
    wasPending: boolean,
  ): Promise<boolean> {
    const { notifier, clock } = this.services;
    // It fell due during this update, and a second request would show it twice.
    if (wasPending && fireAt <= clock.getTimestamp()) {
      return true;
    }
    const earliestFireAt = clock.getTimestamp() + MIN_DELAY_MS;
    return (await notifier.schedule(id, Math.max(fireAt, earliestFireAt), payload, actions)) !== null;
  }

  private forgetExcept(ids: ReadonlySet<string>): void {
    [...this.contentById.keys()].filter((id) => !ids.has(id)).forEach((id) => this.contentById.delete(id));
  }
}
