import type {
  NotificationAction,
  NotificationLabels,
  NotificationPayload,
  NotificationPermission,
  NotificationResponse,
  Notifier,
} from "../../src/services/notifier";
import type { FakeNotification, NotificationState, FakeDevice } from "./fakeDevice";
import type { FaultInjector } from "./FaultInjector";

const IOS_PENDING_LIMIT = 64;
const ANDROID_ALARM_LIMIT = 500;

interface NotifierCall {
  method: Exclude<keyof Notifier, "maxPendingCount" | "subscribeToResponses">;
  id?: string;
}

export class FakeNotifier implements Notifier {
  readonly maxPendingCount: number;
  /** Every call that the app made, oldest first. Tests may replace it with an empty array. */
  calls: NotifierCall[] = [];
  /** What the user answers when the system asks for the permission. */
  nextPermissionAnswer: "granted" | "denied" = "granted";
  /** While true, the system refuses every request and `schedule` resolves to null. */
  isSchedulingFailing = false;
  private readonly state: NotificationState;
  private readonly listeners = new Set<(response: NotificationResponse) => void>();

  constructor(
    private readonly device: FakeDevice,
    private readonly faults: FaultInjector,
  ) {
    this.state = device.notifications;
    this.maxPendingCount = device.platform === "ios" ? 60 : 200;
  }

  configure(labels: NotificationLabels): Promise<void> {
    return this.runCall({ method: "configure" }, () => {
      this.state.labels = labels;
    });
  }

  schedule(
    id: string,
    fireAt: number,
    payload: NotificationPayload,
    actions: readonly NotificationAction[],
  ): Promise<string | null> {
    return this.runCall({ method: "schedule", id }, () => {
      this.assertConfigured("schedule");
      const { permission } = this.state;
      if (this.isSchedulingFailing || permission === "denied" || permission === "undetermined") {
        return null;
      }
      const notification = { id, fireAt, payload, actions };
      return this.device.platform === "ios" ? this.addIosRequest(notification) : this.addAlarm(notification);
    });
  }

  cancel(id: string): Promise<void> {
    return this.runCall({ method: "cancel", id }, () => this.removeRequest(id));
  }

  cancelAll(): Promise<void> {
    return this.runCall({ method: "cancelAll" }, () => {
      this.state.pending.clear();
      this.state.idsWithoutAlarm.clear();
    });
  }

  listScheduled(): Promise<string[]> {
    return this.runCall({ method: "listScheduled" }, () => [
      ...this.state.pending.keys(),
      ...this.state.idsWithoutAlarm,
    ]);
  }

  listDelivered(): Promise<string[]> {
    return this.runCall({ method: "listDelivered" }, () => [...this.state.delivered.keys()]);
  }

  dismiss(id: string): Promise<void> {
    return this.runCall({ method: "dismiss", id }, () => {
      this.state.delivered.delete(id);
    });
  }

  getPermission(): Promise<NotificationPermission> {
    return this.runCall({ method: "getPermission" }, () => this.state.permission);
  }

  requestPermission(): Promise<NotificationPermission> {
    return this.runCall({ method: "requestPermission" }, () => {
      this.assertConfigured("requestPermission");
      if (this.state.permission === "undetermined") {
        this.state.permission = this.nextPermissionAnswer;
      }
      return this.state.permission;
    });
  }

  /** Delivers a launch response twice, as the interface allows. */
  subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
    this.listeners.add(listener);
    const { launchResponse } = this.state;
    if (launchResponse && !this.faults.isStopped) {
      this.state.launchResponse = undefined;
      listener(launchResponse);
      listener(launchResponse);
    }
    return () => void this.listeners.delete(listener);
  }

  /** Returns the requests that will really fire, earliest first. */
  getPending(): FakeNotification[] {
    return [...this.state.pending.values()].sort((first, second) => first.fireAt - second.fireAt);
  }

  /** Returns the notifications that the system shows. */
  getDelivered(): FakeNotification[] {
    return [...this.state.delivered.values()];
  }

  getLabels(): NotificationLabels | undefined {
    return this.state.labels;
  }

  setPermission(permission: NotificationPermission): void {
    this.state.permission = permission;
  }

  /** Fires every request that is due by the clock, and returns those shown: none without permission. */
  deliverDue(): FakeNotification[] {
    const due = this.getPending().filter(({ fireAt }) => fireAt <= this.device.clock.getTimestamp());
    const shown = this.state.permission === "granted" ? due : [];
    due.forEach(({ id }) => this.state.pending.delete(id));
    shown.forEach((notification) => this.state.delivered.set(notification.id, notification));
    return shown;
  }

  /** Presses a delivered notification or its button. With no subscriber, that launches the app. */
  respond(id: string, action: NotificationResponse["action"]): void {
    const notification = this.state.delivered.get(id);
    if (!notification) {
      throw new Error(`Notification ${id} is not shown; shown: [${[...this.state.delivered.keys()]}]`);
    }
    if (action !== "open" && !notification.actions.includes(action)) {
      throw new Error(`Notification ${id} has no "${action}" action`);
    }
    // On Android, an action button leaves its notification on screen.
    if (this.device.platform === "ios" || action === "open") {
      this.state.delivered.delete(id);
    }
    const response = { id, action, data: notification.payload.data };
    if (this.faults.isStopped || this.listeners.size === 0) {
      this.state.launchResponse = response;
    } else {
      this.listeners.forEach((listener) => listener(response));
    }
  }

  /** Android deletes the alarms and the shown notifications, yet `listScheduled` still names the requests. */
  simulateForceStop(): void {
    this.state.pending.forEach(({ id }) => this.state.idsWithoutAlarm.add(id));
    this.state.pending.clear();
    this.state.delivered.clear();
  }

  /** iOS rejects a past date, and silently keeps only the earliest 64 requests. */
  private addIosRequest(notification: FakeNotification): string | null {
    if (notification.fireAt <= this.device.clock.getTimestamp()) {
      return null;
    }
    this.removeRequest(notification.id);
    this.state.pending.set(notification.id, notification);
    this.getPending()
      .slice(IOS_PENDING_LIMIT)
      .forEach(({ id }) => this.removeRequest(id));
    return notification.id;
  }

  /** Android silently drops a past date, and rejects the 501st alarm. */
  private addAlarm(notification: FakeNotification): string | null {
    this.removeRequest(notification.id);
    if (this.state.pending.size >= ANDROID_ALARM_LIMIT) {
      return null;
    }
    if (notification.fireAt > this.device.clock.getTimestamp()) {
      this.state.pending.set(notification.id, notification);
    }
    return notification.id;
  }

  private removeRequest(id: string): void {
    this.state.pending.delete(id);
    this.state.idsWithoutAlarm.delete(id);
  }

  private assertConfigured(method: string): void {
    if (!this.state.labels) {
      throw new Error(`Notifier.${method} was called before Notifier.configure`);
    }
  }

  private runCall<T>(call: NotifierCall, perform: () => T): Promise<T> {
    return this.faults.runUncounted(() => {
      this.calls.push(call);
      return perform();
    });
  }
}
