import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import type { DeviceLock } from "../services";

const MAX_BLUR_INTENSITY = 1;

export const deviceLock: DeviceLock = {
  isAvailable: hasScreenLock,

  async authenticate(promptMessage) {
    // The error codes cannot decide this: "not_available" also means a busy sensor on a phone with a passcode.
    if (!(await hasScreenLock())) {
      return "unavailable";
    }
    const { success } = await authenticateAsync({ promptMessage });
    return success ? "succeeded" : "failed";
  },

  setAppSwitcherProtection(isEnabled) {
    if (Platform.OS === "ios") {
      return isEnabled
        ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : ScreenCapture.disableAppSwitcherProtectionAsync();
    }
    // Android hides the app switcher's preview through FLAG_SECURE, which also blocks screenshots.
    return isEnabled ? ScreenCapture.preventScreenCaptureAsync() : ScreenCapture.allowScreenCaptureAsync();
  },
};

/** A passcode alone counts: `isEnrolledAsync` would report biometrics only. */
async function hasScreenLock(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}
