import type {
  NotificationAction,
  NotificationLabels,
  NotificationPayload,
  NotificationPermission,
  NotificationResponse,
} from "../../src/services/notifier";
import type { DeviceLocale } from "../../src/services/services";
import type { FakeClock } from "./FakeClock";
import { FakeDisk } from "./FakeDisk";

export type FakePlatform = "ios" | "android";

export interface FakeNotification {
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  payload: NotificationPayload;
  actions: readonly NotificationAction[];
}

export interface NotificationState {
  permission: NotificationPermission;
  labels?: NotificationLabels;
  pending: Map<string, FakeNotification>;
  /** Requests that Android still lists although a force-stop deleted their alarms. */
  idsWithoutAlarm: Set<string>;
  delivered: Map<string, FakeNotification>;
  launchResponse?: NotificationResponse;
}

/** Everything that outlives the app's process. */
export interface FakeDevice {
  platform: FakePlatform;
  clock: FakeClock;
  locale: DeviceLocale;
  disk: FakeDisk;
  storageEntries: Map<string, string>;
  notifications: NotificationState;
  documentDirectory: string;
  /** Base64 contents by relative path. */
  photos: Map<string, string>;
  /** Base64 contents by URI. */
  pickerCache: Map<string, string>;
  pendingPhotoUri?: string;
  /** Contents by URI. */
  exportFiles: Map<string, Buffer[]>;
  hasPasscode: boolean;
  generatedIdCount: number;
  pickedPhotoCount: number;
}

export function createFakeDevice(
  platform: FakePlatform,
  clock: FakeClock,
  locale: DeviceLocale,
  permission: NotificationPermission,
): FakeDevice {
  return {
    platform,
    clock,
    locale,
    disk: new FakeDisk(),
    storageEntries: new Map(),
    notifications: { permission, pending: new Map(), idsWithoutAlarm: new Set(), delivered: new Map() },
    documentDirectory: "file:///container/Documents/",
    photos: new Map(),
    pickerCache: new Map(),
    exportFiles: new Map(),
    hasPasscode: true,
    generatedIdCount: 0,
    pickedPhotoCount: 0,
  };
}
