import type {
  NotificationAction,
  NotificationPayload,
  NotificationPermission,
} from "../src/services/notifier";
import type { AuthenticationResult } from "../src/services/services";

export interface StoredNotification {
  id: string;
  /** Epoch milliseconds. */
  fireAt: number;
  payload: NotificationPayload;
  actions: readonly NotificationAction[];
}

/** The settings of the simulated phone, which the panel and the browser tests can change. */
export interface DeviceSettings {
  notificationPermission: NotificationPermission;
  cameraPermission: "granted" | "denied";
  galleryPermission: "granted" | "denied";
  authenticationResult: AuthenticationResult;
  isScreenReaderEnabled: boolean;
  hasDialler: boolean;
  canSaveToDirectory: boolean;
  failsStorageWrites: boolean;
  /** While true, a storage write never settles. */
  suspendsStorageWrites: boolean;
  failsScheduling: boolean;
  /** While true, the device lock's prompt rejects. */
  failsAuthentication: boolean;
}

export interface DeviceState extends DeviceSettings {
  pendingNotifications: StoredNotification[];
  deliveredNotifications: StoredNotification[];
  actionLabels: Record<NotificationAction, string>;
  lastSharedText?: string;
  lastDialledNumber?: string;
}

const STORAGE_KEY = "nidelo-preview-device";
const INITIAL_STATE: DeviceState = {
  notificationPermission: "undetermined",
  cameraPermission: "granted",
  galleryPermission: "granted",
  authenticationResult: "succeeded",
  isScreenReaderEnabled: false,
  hasDialler: true,
  canSaveToDirectory: true,
  failsStorageWrites: false,
  suspendsStorageWrites: false,
  failsScheduling: false,
  failsAuthentication: false,
  pendingNotifications: [],
  deliveredNotifications: [],
  actionLabels: { done: "Done", snooze: "Snooze" },
};

const listeners = new Set<() => void>();
let state = readStoredState();

// The app's iframe and the panel's window share the state through localStorage.
window.addEventListener("storage", () => publishState(readStoredState()));

function readStoredState(): DeviceState {
  return { ...INITIAL_STATE, ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "{}") };
}

function publishState(nextState: DeviceState): void {
  state = nextState;
  listeners.forEach((listener) => listener());
}

export function getDeviceState(): DeviceState {
  return state;
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  const nextState = { ...state, ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(nextState));
  publishState(nextState);
}

export function resetDeviceState(): void {
  localStorage.removeItem(STORAGE_KEY);
  publishState(INITIAL_STATE);
}

export function subscribeToDeviceState(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
