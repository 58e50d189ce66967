import AsyncStorage from "@react-native-async-storage/async-storage";
import { impactAsync } from "expo-haptics";
import { canOpenURL, openURL } from "expo-linking";
import { shareAsync } from "expo-sharing";
import { AccessibilityInfo, AppState, Share, TextInput } from "react-native";

import { createDeviceServices } from "./createDeviceServices";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-haptics");
jest.mock("expo-linking");
jest.mock("expo-notifications", () => ({ setNotificationHandler: jest.fn() }));
jest.mock("expo-sharing");

const { haptics, lifecycle, links, screenReader, sharing, storage } = createDeviceServices();

beforeEach(() => {
  jest.clearAllMocks();
});

test("storage reads back what it wrote and did not remove", async () => {
  await storage.multiSet([
    ["a", "1"],
    ["b", "2"],
  ]);
  await storage.multiRemove(["a"]);

  expect(await storage.multiGet(await storage.getAllKeys())).toEqual([["b", "2"]]);
});

test("an empty multiSet does not reach AsyncStorage, which would throw", async () => {
  await storage.multiSet([]);

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
});

test("the dialler opens without a canOpenURL check", async () => {
  await links.openDialler("+4930123456");

  expect(openURL).toHaveBeenCalledWith("tel:+4930123456");
  expect(canOpenURL).not.toHaveBeenCalled();
});

test("openDialler rejects on a device that cannot make calls", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("Unable to open URL"));

  await expect(links.openDialler("112")).rejects.toThrow("Unable to open URL");
});

test("text goes to the share sheet unchanged", async () => {
  const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

  await sharing.shareText("[ ] Milk ×2 l");

  expect(shareSpy).toHaveBeenCalledWith({ message: "[ ] Milk ×2 l" });
});

test("a file goes to the share sheet with its type", async () => {
  await sharing.shareFile("file:///cache/exports/receipts.csv", "text/csv");

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/exports/receipts.csv", { mimeType: "text/csv" });
});

test.each([
  ["active", "active"],
  ["background", "background"],
  ["inactive", "inactive"],
  ["unknown", "inactive"],
] as const)("app state %s is reported as %s", (appState, expected) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.calls[0]![1](appState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
  ["moves to the view", null, [["title", "focus"]]],
  ["stays in a focused text input", "input", []],
])("the screen reader's focus %s", (_title, focusedInput, expectedCalls) => {
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce(focusedInput);

  screenReader.moveFocus("title");

  expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls).toEqual(expectedCalls);
});

test("the haptic is a light impact", () => {
  jest.mocked(impactAsync).mockResolvedValue();

  haptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith("light");
});
