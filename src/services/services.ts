import type { HostInstance } from "react-native";

import type { Weekday } from "../domain/dates";
import type { Files } from "./files";
import type { KeyValueStorage } from "./keyValueStorage";
import type { Notifier } from "./notifier";
import type { PhotoPicker, PhotoStorage } from "./photos";

export interface Clock {
  /** Epoch milliseconds. */
  getTimestamp(): number;
  /** The IANA name of the zone that the device is in now. */
  getTimeZone(): string;
}

export interface DeviceLocale {
  /** Most preferred first. */
  languageCodes: readonly string[];
  regionCode?: string;
  currencyCode?: string;
  firstWeekday: Weekday;
  uses24HourClock?: boolean;
}

export type AppStatus = "active" | "inactive" | "background";

export interface AppLifecycle {
  /** Returns the unsubscribe function. */
  subscribe(listener: (status: AppStatus) => void): () => void;
  hideSplashScreen(): void;
  /** Resolves once the renders and the input that are waiting have been handled. */
  waitUntilIdle(): Promise<void>;
}

/** Both methods resolve whether or not the user went on to share. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(uri: string, mimeType: string): Promise<void>;
}

export interface SystemLinks {
  /** `phoneNumber` holds digits and an optional leading +. Rejects when the device has no dialler. */
  openDialler(phoneNumber: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface ScreenReader {
  /** Reports whether VoiceOver or TalkBack is on, now and after each change. Returns the unsubscribe function. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
  /** Does nothing while a text input has the focus. */
  moveFocus(view: HostInstance): void;
}

export interface Haptics {
  playLightImpact(): void;
}

/** "unavailable" means that the phone has no passcode, face or fingerprint to ask for. */
export type AuthenticationResult = "succeeded" | "failed" | "unavailable";

export interface DeviceLock {
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  /** Hides the app's content in the app switcher. */
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

/** Every phone capability that the app uses. The entry point hands them to `App`. */
export interface Services {
  notifier: Notifier;
  storage: KeyValueStorage;
  photoStorage: PhotoStorage;
  photoPicker: PhotoPicker;
  files: Files;
  sharing: Sharing;
  links: SystemLinks;
  clock: Clock;
  lifecycle: AppLifecycle;
  screenReader: ScreenReader;
  haptics: Haptics;
  deviceLock: DeviceLock;
  appVersion: string;
  getDeviceLocale(): DeviceLocale;
  generateId(): string;
}
