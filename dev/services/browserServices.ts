import packageJson from "../../package.json";
import type { DeviceLock, ScreenReader, Services, Sharing, SystemLinks } from "../../src/services/services";
import { getDeviceState, subscribeToDeviceState, updateDeviceState } from "../deviceState";
import { showSystemMessage } from "../ui/showSystemMessage";
import { createDeviceLocale } from "./deviceLocale";
import { downloadExportFile, files } from "./files";
import { lifecycle } from "./lifecycle";
import { notifier } from "./notifier";
import { photoPicker, photoStorage } from "./photos";
import { storage } from "./storage";

const sharing: Sharing = {
  async shareText(text) {
    updateDeviceState({ lastSharedText: text });
    showSystemMessage(`A phone would share:\n${text}`);
  },
  shareFile: async (uri, mimeType) => downloadExportFile(uri, mimeType),
};

const links: SystemLinks = {
  async openDialler(phoneNumber) {
    if (!getDeviceState().hasDialler) {
      throw new Error(`Cannot dial ${phoneNumber} because hasDialler is false`);
    }
    updateDeviceState({ lastDialledNumber: phoneNumber });
    showSystemMessage(`A phone would open the dialler with ${phoneNumber}`);
  },
  async openSystemSettings() {
    showSystemMessage("A phone would open its settings");
  },
};

const deviceLock: DeviceLock = {
  isAvailable: async () => getDeviceState().authenticationResult !== "unavailable",
  async authenticate() {
    const { authenticationResult, failsAuthentication } = getDeviceState();
    if (failsAuthentication) {
      throw new Error("Authentication rejected because failsAuthentication is true");
    }
    return authenticationResult;
  },
  setAppSwitcherProtection: async () => {},
};

const screenReader: ScreenReader = {
  subscribe(listener) {
    let isEnabled = getDeviceState().isScreenReaderEnabled;
    listener(isEnabled);
    return subscribeToDeviceState(() => {
      if (isEnabled !== getDeviceState().isScreenReaderEnabled) {
        isEnabled = !isEnabled;
        listener(isEnabled);
      }
    });
  },
  moveFocus: () => {},
};

export const browserServices: Services = {
  notifier,
  storage,
  photoStorage,
  photoPicker,
  files,
  sharing,
  links,
  clock: {
    getTimestamp: () => Date.now(),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
  lifecycle,
  haptics: { playLightImpact: () => {} },
  deviceLock,
  screenReader,
  appVersion: packageJson.version,
  getDeviceLocale: () => createDeviceLocale(navigator.languages),
  generateId: () => crypto.randomUUID(),
};
