import type { AppData } from "../domain/appData";
import { toZonedTime, type ZonedTime } from "../domain/timeZones";
import type { I18n } from "../i18n/createI18n";
import type { NotificationPermission } from "../services/notifier";
import type { Services } from "../services/services";
import { filterApplicableIds, parseNotificationId, TEST_NOTIFICATION_ID } from "./notificationIds";
import { createTestNotification } from "./notifications";
import { PendingRequests } from "./PendingRequests";
import { planNotifications } from "./plan";

const TEST_DELAY_MS = 5000;
/** Android lists the requests of a force-stopped app although they never fire, so they must not fill every slot. */
const MAX_LATE_REQUEST_COUNT = 15;

/** Why an update runs. "change" covers everything that only alters the plan. */
export type UpdateReason = "change" | "foreground" | "restore" | "test";

export interface PlanInput {
  data: AppData;
  i18n: I18n;
}

export interface SchedulerStatus {
  /** Undefined until it has been read. */
  permission?: NotificationPermission;
  /** When the earliest planned notification fires, in epoch milliseconds. Undefined when the plan is empty. */
  nextFireAt?: number;
  hasFailed: boolean;
}

/** Makes the system's notifications match the plan. It runs one update at a time. */
export class ReminderScheduler {
  private lastUpdate: Promise<unknown> = Promise.resolve();
  /** The update that has not started yet. It serves every request made before it starts. */
  private queuedUpdate?: { reasons: Set<UpdateReason>; result: Promise<SchedulerStatus> };
  private status: SchedulerStatus = { hasFailed: false };
  private configuredLanguage?: I18n["language"];
  private readonly requests: PendingRequests;

  constructor(
    private readonly services: Pick<Services, "notifier" | "clock" | "lifecycle">,
    /** Returns undefined while the data is not loaded, and then no notification is touched. */
    private readonly getInput: () => PlanInput | undefined,
  ) {
    this.requests = new PendingRequests(services);
  }

  /** Never rejects: a failure is reported in the status. */
  update(reason: UpdateReason): Promise<SchedulerStatus> {
    if (!this.queuedUpdate) {
      const reasons = new Set<UpdateReason>();
      const result = this.lastUpdate.then(() => this.runUpdate(reasons));
      this.lastUpdate = result;
      this.queuedUpdate = { reasons, result };
    }
    this.queuedUpdate.reasons.add(reason);
    return this.queuedUpdate.result;
  }

  private async runUpdate(reasons: ReadonlySet<UpdateReason>): Promise<SchedulerStatus> {
    await this.services.lifecycle.waitUntilIdle();
    this.queuedUpdate = undefined;
    const input = this.getInput();
    if (input) {
      await this.applyPlan(input, reasons).catch(() => {
        this.status = { ...this.status, hasFailed: true };
      });
    }
    return this.status;
  }

  private async applyPlan({ data, i18n }: PlanInput, reasons: ReadonlySet<UpdateReason>): Promise<void> {
    const { notifier, clock } = this.services;
    await this.configureLabels(i18n);
    const permission = await notifier.getPermission();
    if (reasons.has("restore")) {
      await notifier.cancelAll();
    }
    if (reasons.has("restore") || permission !== this.status.permission) {
      this.requests.forgetAll();
    }
    const pendingIds = await notifier.listScheduled();
    if (reasons.has("foreground")) {
      this.requests.forgetMissing(pendingIds);
    }

    const now = toZonedTime(clock.getTimestamp(), clock.getTimeZone());
    const retainedIds = findLateIds(pendingIds, data, now);
    if (reasons.has("test") || pendingIds.includes(TEST_NOTIFICATION_ID)) {
      retainedIds.push(TEST_NOTIFICATION_ID);
    }
    const plan = planNotifications(data, now, notifier.maxPendingCount - retainedIds.length, i18n);
    this.status = { permission, nextFireAt: plan[0]?.fireAt, hasFailed: false };

    const tests = reasons.has("test")
      ? [createTestNotification(clock.getTimestamp() + TEST_DELAY_MS, i18n)]
      : [];
    const isComplete = await this.requests.replaceAll({
      pendingIds,
      retainedIds,
      notifications: [...tests, ...plan],
      // A blocked channel still accepts requests, and they show as soon as it is turned on again.
      canSchedule: permission === "granted" || permission === "blocked",
    });
    this.status = { ...this.status, hasFailed: !isComplete };
    await this.dismissDelivered(reasons.has("restore") ? undefined : data, now.timeZone);
  }

  private async configureLabels(i18n: I18n): Promise<void> {
    if (i18n.language !== this.configuredLanguage) {
      await this.services.notifier.configure({
        channelName: i18n.t("reminders.title"),
        done: i18n.t("reminders.actions.done"),
        snooze: i18n.t("reminders.actions.snooze"),
      });
      this.configuredLanguage = i18n.language;
    }
  }

  /** Dismisses the shown notifications that do not apply to `data`, or all of them without it. */
  private async dismissDelivered(data: AppData | undefined, timeZone: string): Promise<void> {
    const { notifier } = this.services;
    const deliveredIds = await notifier.listDelivered();
    const applicableIds = data
      ? [TEST_NOTIFICATION_ID, ...filterApplicableIds(deliveredIds, data, timeZone).map(({ id }) => id)]
      : [];
    for (const id of deliveredIds.filter((deliveredId) => !applicableIds.includes(deliveredId))) {
      await notifier.dismiss(id);
    }
  }
}

/** Returns the latest requests that are due but not yet delivered, and that still apply. */
function findLateIds(pendingIds: readonly string[], data: AppData, now: ZonedTime): string[] {
  const timestamp = Date.parse(now.instant);
  const dueIds = pendingIds.filter((id) => (parseNotificationId(id)?.fireAt ?? Infinity) <= timestamp);
  return filterApplicableIds(dueIds, data, now.timeZone)
    .sort((first, second) => second.fireAt - first.fireAt)
    .slice(0, MAX_LATE_REQUEST_COUNT)
    .map(({ id }) => id);
}
