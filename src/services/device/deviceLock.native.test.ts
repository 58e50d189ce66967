import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";

import { deviceLock } from "./deviceLock";

jest.mock("expo-screen-capture");
jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
});

test("a passcode without biometrics makes the lock available", async () => {
  expect(await deviceLock.isAvailable()).toBe(true);
});

test("a phone without a passcode is unavailable and shows no prompt", async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceLock.authenticate("Unlock")).toBe("unavailable");
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test("the prompt shows the message and keeps the passcode fallback", async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await deviceLock.authenticate("Unlock")).toBe("succeeded");
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: "Unlock" });
});

test.each(["user_cancel", "lockout", "not_available"] as const)("%s does not unlock", async (error) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await deviceLock.authenticate("Unlock")).toBe("failed");
});

test.each([
  [true, ScreenCapture.enableAppSwitcherProtectionAsync, ScreenCapture.preventScreenCaptureAsync],
  [false, ScreenCapture.disableAppSwitcherProtectionAsync, ScreenCapture.allowScreenCaptureAsync],
])(
  "setAppSwitcherProtection(%s) makes the call that this system supports",
  async (isEnabled, iosCall, androidCall) => {
    await deviceLock.setAppSwitcherProtection(isEnabled);

    expect(iosCall).toHaveBeenCalledTimes(Platform.OS === "ios" ? 1 : 0);
    expect(androidCall).toHaveBeenCalledTimes(Platform.OS === "android" ? 1 : 0);
  },
);
