import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type {
  NotificationAction,
  NotificationLabels,
  NotificationPayload,
  NotificationPermission,
  NotificationResponse,
  Notifier,
} from "../notifier";

const CHANNEL_ID = "reminders";
const ACTION_SETS: readonly (readonly NotificationAction[])[] = [["done", "snooze"], ["done"], ["snooze"]];

// iOS discards pending requests above 64, and Android throws at 500 alarms.
const IOS_MAX_PENDING_COUNT = 60;
const ANDROID_MAX_PENDING_COUNT = 200;

export function createDeviceNotifier(): Notifier {
  // Without a handler, a reminder that fires while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Android 13 and later report the same state before the first request and after one refusal.
  let hasRequestedPermission = false;

  async function getPermission(): Promise<NotificationPermission> {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === "granted") {
      return (await isChannelBlocked()) ? "blocked" : "granted";
    }
    return !granted && canAskAgain && !hasRequestedPermission ? "undetermined" : "denied";
  }

  return {
    maxPendingCount: Platform.OS === "ios" ? IOS_MAX_PENDING_COUNT : ANDROID_MAX_PENDING_COUNT,
    configure: registerLabels,
    schedule: scheduleNotification,
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),
    async listScheduled() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map((request) => request.identifier);
    },
    async listDelivered() {
      const notifications = await Notifications.getPresentedNotificationsAsync();
      return notifications.map((notification) => notification.request.identifier);
    },
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    getPermission,
    async requestPermission() {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      hasRequestedPermission = true;
      return getPermission();
    },
    subscribeToResponses,
  };
}

async function registerLabels(labels: NotificationLabels): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: labels.channelName,
      importance: Notifications.AndroidImportance.HIGH,
      enableVibrate: true,
    });
  }
  for (const actions of ACTION_SETS) {
    await Notifications.setNotificationCategoryAsync(
      getCategoryId(actions),
      actions.map((action) => ({
        identifier: action,
        buttonTitle: labels[action],
        // A background action is lost when the app's process is dead.
        options: { opensAppToForeground: true },
      })),
    );
  }
}

function getCategoryId(actions: readonly NotificationAction[]): string {
  return [...actions].sort().join("_");
}

async function scheduleNotification(
  id: string,
  fireAt: number,
  payload: NotificationPayload,
  actions: readonly NotificationAction[],
): Promise<string | null> {
  try {
    const { status } = await Notifications.getPermissionsAsync();
    if (status !== "granted") {
      return null;
    }
    return await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        ...payload,
        sound: true,
        // Android 7 has no channels, and reads the importance from here.
        priority: Notifications.AndroidNotificationPriority.HIGH,
        ...(actions.length > 0 && { categoryIdentifier: getCategoryId(actions) }),
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
    });
  } catch {
    return null;
  }
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== "android") {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
  function forwardResponse({ actionIdentifier, notification }: Notifications.NotificationResponse): void {
    // The module keeps every response, and would hand it to the next subscriber as a launch response.
    Notifications.clearLastNotificationResponse();
    listener({
      id: notification.request.identifier,
      action: actionIdentifier === "done" || actionIdentifier === "snooze" ? actionIdentifier : "open",
      data: notification.request.content.data,
    });
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(forwardResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    forwardResponse(launchResponse);
  }
  return () => subscription.remove();
}
