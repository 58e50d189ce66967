import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { openSettings, openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import * as SplashScreen from "expo-splash-screen";
import { AccessibilityInfo, AppState, Share, TextInput } from "react-native";

import type { AppLifecycle, Haptics, ScreenReader, Services, Sharing, SystemLinks } from "../services";
import { deviceFiles } from "./deviceFiles";
import { deviceClock, getDeviceLocale } from "./deviceLocale";
import { deviceLock } from "./deviceLock";
import { createDeviceNotifier } from "./deviceNotifier";
import { devicePhotoPicker } from "./devicePhotoPicker";
import { devicePhotoStorage } from "./devicePhotoStorage";
import { deviceStorage } from "./deviceStorage";

const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};

const links: SystemLinks = {
  // `canOpenURL` is not asked first: on Android it can be false although dialling works.
  async openDialler(phoneNumber) {
    await openURL(`tel:${phoneNumber}`);
  },
  openSystemSettings: () => openSettings(),
};

const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", (status) => {
      listener(status === "active" || status === "background" ? status : "inactive");
    });
    return () => subscription.remove();
  },
  hideSplashScreen: () => SplashScreen.hide(),
  waitUntilIdle: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
};

const screenReader: ScreenReader = {
  subscribe(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", listener);
    return () => subscription.remove();
  },
  moveFocus(view) {
    if (!TextInput.State.currentlyFocusedInput()) {
      AccessibilityInfo.sendAccessibilityEvent(view, "focus");
    }
  },
};

const haptics: Haptics = {
  playLightImpact() {
    // The action that the haptic confirms has succeeded, whether or not the device can vibrate.
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  },
};

export function createDeviceServices(): Services {
  return {
    notifier: createDeviceNotifier(),
    storage: deviceStorage,
    photoStorage: devicePhotoStorage,
    photoPicker: devicePhotoPicker,
    files: deviceFiles,
    sharing,
    links,
    clock: deviceClock,
    lifecycle,
    screenReader,
    haptics,
    deviceLock,
    appVersion: Constants.expoConfig?.version ?? "",
    getDeviceLocale,
    generateId: randomUUID,
  };
}
