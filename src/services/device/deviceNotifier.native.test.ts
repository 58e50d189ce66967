import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createDeviceNotifier } from "./deviceNotifier";

// The package cannot be loaded for an automatic mock: jest-expo lacks its Android modules.
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  AndroidNotificationPriority: { HIGH: "high" },
  DEFAULT_ACTION_IDENTIFIER: "expo.modules.notifications.actions.DEFAULT",
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const LABELS = { channelName: "Erinnerungen", done: "Erledigt", snooze: "Später" };
const PAYLOAD = { title: "Tablette", body: "08:00", data: { taskId: "task-1" } };
const FIRE_AT = Date.UTC(2027, 0, 14, 7);

const notifications = jest.mocked(Notifications);

function setPermission(status: string, { granted = status === "granted", canAskAgain = true } = {}) {
  notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain } as never);
}

function buildResponse(actionIdentifier: string) {
  return {
    actionIdentifier,
    notification: { request: { identifier: "task-1", content: PAYLOAD } },
  } as unknown as Notifications.NotificationResponse;
}

function getScheduledRequest() {
  return notifications.scheduleNotificationAsync.mock.calls[0]![0];
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission("granted");
  notifications.getNotificationChannelAsync.mockResolvedValue(null);
  notifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.scheduleNotificationAsync.mockImplementation(async ({ identifier }) => identifier!);
  notifications.addNotificationResponseReceivedListener.mockReturnValue({ remove: jest.fn() });
});

test("a reminder is shown with sound while the app is open", async () => {
  createDeviceNotifier();
  const handler = notifications.setNotificationHandler.mock.calls[0]![0]!;

  expect(await handler.handleNotification({} as never)).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});

test("maxPendingCount stays below the system's limit", () => {
  expect(createDeviceNotifier().maxPendingCount).toBe(Platform.OS === "ios" ? 60 : 200);
});

describe("schedule", () => {
  test("uses a date trigger at the given instant", async () => {
    const result = await createDeviceNotifier().schedule("task-1", FIRE_AT, PAYLOAD, []);

    expect(result).toBe("task-1");
    expect(getScheduledRequest()).toMatchObject({
      content: PAYLOAD,
      trigger: { type: "date", date: FIRE_AT },
    });
  });

  test("names a category whose translated buttons open the app", async () => {
    const notifier = createDeviceNotifier();
    await notifier.configure(LABELS);
    await notifier.schedule("task-1", FIRE_AT, PAYLOAD, ["snooze", "done"]);

    expect(notifications.setNotificationCategoryAsync).toHaveBeenCalledWith(
      getScheduledRequest().content.categoryIdentifier,
      [
        { identifier: "done", buttonTitle: "Erledigt", options: { opensAppToForeground: true } },
        { identifier: "snooze", buttonTitle: "Später", options: { opensAppToForeground: true } },
      ],
    );
  });

  test("names no category when there are no actions", async () => {
    await createDeviceNotifier().schedule("document-1", FIRE_AT, PAYLOAD, []);

    expect(getScheduledRequest().content).not.toHaveProperty("categoryIdentifier");
  });

  test("resolves to null without permission", async () => {
    setPermission("denied");

    expect(await createDeviceNotifier().schedule("task-1", FIRE_AT, PAYLOAD, [])).toBeNull();
    expect(notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test("resolves to null when the system refuses the request", async () => {
    notifications.scheduleNotificationAsync.mockRejectedValue(
      new Error("Maximum limit of concurrent alarms"),
    );

    expect(await createDeviceNotifier().schedule("task-1", FIRE_AT, PAYLOAD, [])).toBeNull();
  });
});

describe("permission", () => {
  test.each([
    ["allowed", "granted", true, true, "granted"],
    ["iOS before the request", "undetermined", false, true, "undetermined"],
    ["Android 13 before the request", "denied", false, true, "undetermined"],
    ["refused for good", "denied", false, false, "denied"],
    ["Android with the app's notifications turned off", "denied", true, true, "denied"],
  ])("%s", async (_name, status, granted, canAskAgain, expected) => {
    setPermission(status, { granted, canAskAgain });

    expect(await createDeviceNotifier().getPermission()).toBe(expected);
  });

  test("a refusal is denied although Android would ask again", async () => {
    setPermission("denied");
    const notifier = createDeviceNotifier();

    expect(await notifier.requestPermission()).toBe("denied");
    expect(await notifier.getPermission()).toBe("denied");
  });
});

describe("responses", () => {
  test.each([
    ["done", "done"],
    ["snooze", "snooze"],
    [Notifications.DEFAULT_ACTION_IDENTIFIER, "open"],
  ])("%s arrives as %s", (actionIdentifier, action) => {
    const listener = jest.fn();
    createDeviceNotifier().subscribeToResponses(listener);

    notifications.addNotificationResponseReceivedListener.mock.calls[0]![0](buildResponse(actionIdentifier));

    expect(listener.mock.calls).toEqual([[{ id: "task-1", action, data: PAYLOAD.data }]]);
  });

  test("the response that launched the app is delivered and cleared", () => {
    notifications.getLastNotificationResponse.mockReturnValue(buildResponse("done"));
    const listener = jest.fn();

    createDeviceNotifier().subscribeToResponses(listener);

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: "done" }));
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

test("pending and delivered notifications are listed by identifier", async () => {
  notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: "pending" }] as never);
  notifications.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: "shown" } },
  ] as never);
  const notifier = createDeviceNotifier();

  expect(await notifier.listScheduled()).toEqual(["pending"]);
  expect(await notifier.listDelivered()).toEqual(["shown"]);
});

if (Platform.OS === "android") {
  test("schedule uses the high-importance channel that configure created", async () => {
    const notifier = createDeviceNotifier();
    await notifier.configure(LABELS);
    await notifier.schedule("task-1", FIRE_AT, PAYLOAD, []);

    const [channelId, channel] = notifications.setNotificationChannelAsync.mock.calls[0]!;
    expect(channel).toMatchObject({ name: "Erinnerungen", importance: Notifications.AndroidImportance.HIGH });
    expect(getScheduledRequest().trigger).toMatchObject({ channelId });
  });

  test("a channel that is turned off is blocked", async () => {
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    } as never);

    expect(await createDeviceNotifier().getPermission()).toBe("blocked");
  });
}
