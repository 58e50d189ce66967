import type { AppData } from "../src/domain/appData";
import type { Instant } from "../src/domain/dates";
import type { NotificationResponse } from "../src/services/notifier";
import type { DeviceSettings, DeviceState } from "./deviceState";

/** `window.preview`: what the panel and the browser tests can do to the simulated phone. */
export interface PreviewApi {
  /** Returns the pending notifications, earliest first. */
  listNotifications(): { id: string; fireAt: Instant; title: string; body: string }[];
  /** Delivers notification `id` at once and, given `action`, responds to it. */
  fireNotification(id: string, action?: NotificationResponse["action"]): void;
  /** Applies `changes`, then foregrounds the app, as a return from the system settings does. */
  configureDevice(changes: Partial<DeviceSettings>): void;
  getDeviceState(): DeviceState;

  listPhotoPaths(): Promise<string[]>;
  /** Replaces the stored data, which the app reads at its next start. `hasPhotos` draws each referenced photo. */
  storeData(data: AppData, hasPhotos?: boolean): Promise<void>;
  /** Overwrites the storage index, or with null removes it, so that the next start leads to recovery. */
  setStorageIndex(text: string | null): Promise<void>;
  /** Replaces the stored data with the sample data, and reloads the page. */
  loadSampleData(): Promise<void>;
  /** Returns to a new install, and reloads the page. */
  reset(): Promise<void>;
  /** Renders the app on a page that was opened with the `paused` query parameter. */
  startApp(): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewApi;
  }
}
