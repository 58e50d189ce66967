import type { NotificationResponse, Notifier } from "../../src/services/notifier";
import { getDeviceState, updateDeviceState, type StoredNotification } from "../deviceState";

const DELIVERY_INTERVAL_MS = 500;

const responseListeners = new Set<(response: NotificationResponse) => void>();
/** Responses that arrived before the app subscribed, as on a cold start. */
const queuedResponses: NotificationResponse[] = [];

function omitNotification(notifications: StoredNotification[], id: string): StoredNotification[] {
  return notifications.filter((notification) => notification.id !== id);
}

function deliverNotification(notification: StoredNotification): void {
  const { pendingNotifications, deliveredNotifications, notificationPermission } = getDeviceState();
  const otherNotifications = omitNotification(deliveredNotifications, notification.id);
  updateDeviceState({
    pendingNotifications: omitNotification(pendingNotifications, notification.id),
    deliveredNotifications:
      notificationPermission === "granted" ? [notification, ...otherNotifications] : otherNotifications,
  });
}

function deliverDueNotifications(): void {
  getDeviceState()
    .pendingNotifications.filter((notification) => notification.fireAt <= Date.now())
    .forEach(deliverNotification);
}

export function startNotificationDelivery(): void {
  deliverDueNotifications();
  setInterval(deliverDueNotifications, DELIVERY_INTERVAL_MS);
}

export function fireNotification(id: string, action?: NotificationResponse["action"]): void {
  const { pendingNotifications, deliveredNotifications } = getDeviceState();
  const notification = [...deliveredNotifications, ...pendingNotifications].find((entry) => entry.id === id);
  if (!notification) {
    throw new Error(`No pending or delivered notification has id ${id}`);
  }
  deliverNotification(notification);
  if (action === "open") {
    // Android dismisses a notification on a tap, but leaves that to the app after an action button.
    void notifier.dismiss(id);
  }
  if (action) {
    sendResponse({ id, action, data: notification.payload.data });
  }
}

function sendResponse(response: NotificationResponse): void {
  if (responseListeners.size === 0) {
    queuedResponses.push(response);
  }
  responseListeners.forEach((listener) => listener(response));
}

export const notifier: Notifier = {
  maxPendingCount: 60,
  configure: async ({ done, snooze }) => updateDeviceState({ actionLabels: { done, snooze } }),
  async schedule(id, fireAt, payload, actions) {
    const { notificationPermission, pendingNotifications, failsScheduling } = getDeviceState();
    if (notificationPermission !== "granted" || failsScheduling) {
      return null;
    }
    const notifications = [...omitNotification(pendingNotifications, id), { id, fireAt, payload, actions }];
    updateDeviceState({
      pendingNotifications: notifications.sort((first, second) => first.fireAt - second.fireAt),
    });
    return id;
  },
  cancel: async (id) =>
    updateDeviceState({ pendingNotifications: omitNotification(getDeviceState().pendingNotifications, id) }),
  cancelAll: async () => updateDeviceState({ pendingNotifications: [] }),
  listScheduled: async () => getDeviceState().pendingNotifications.map(({ id }) => id),
  listDelivered: async () => getDeviceState().deliveredNotifications.map(({ id }) => id),
  dismiss: async (id) =>
    updateDeviceState({
      deliveredNotifications: omitNotification(getDeviceState().deliveredNotifications, id),
    }),
  getPermission: async () => getDeviceState().notificationPermission,
  async requestPermission() {
    if (getDeviceState().notificationPermission === "undetermined") {
      updateDeviceState({ notificationPermission: "granted" });
    }
    return getDeviceState().notificationPermission;
  },
  subscribeToResponses(listener) {
    responseListeners.add(listener);
    queuedResponses.splice(0).forEach((response) => listener(response));
    return () => responseListeners.delete(listener);
  },
};
