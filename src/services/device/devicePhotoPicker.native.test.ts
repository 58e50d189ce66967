import * as ImagePicker from "expo-image-picker";

import { devicePhotoPicker } from "./devicePhotoPicker";

jest.mock("expo-image-picker");

const picker = jest.mocked(ImagePicker);
const PICKED_RESULT = { canceled: false, assets: [{ uri: "file:///cache/1.jpg" }] } as never;

beforeEach(() => {
  jest.clearAllMocks();
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true } as never);
});

test("the gallery opens for images with no permission request", async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  expect(await devicePhotoPicker.pickPhoto("gallery")).toEqual({
    status: "picked",
    uri: "file:///cache/1.jpg",
  });
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ["images"] });
  expect(picker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test("closing the camera is cancelled", async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await devicePhotoPicker.pickPhoto("camera")).toEqual({ status: "cancelled" });
});

test("a refused camera permission is denied", async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false } as never);

  expect(await devicePhotoPicker.pickPhoto("camera")).toEqual({ status: "denied" });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test("a storage permission refused on Android 9 is denied", async () => {
  picker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error(), { code: "ERR_USER_REJECTED_PERMISSIONS" }),
  );

  expect(await devicePhotoPicker.pickPhoto("camera")).toEqual({ status: "denied" });
});

test("a camera failure rejects", async () => {
  picker.launchCameraAsync.mockRejectedValue(new Error("Camera not available"));

  await expect(devicePhotoPicker.pickPhoto("camera")).rejects.toThrow("Camera not available");
});

test.each([
  ["a photo", PICKED_RESULT, "file:///cache/1.jpg"],
  ["an error", { code: "ERR", message: "Failed" }, undefined],
  ["nothing", null, undefined],
])("getPendingPhotoUri with %s pending", async (_name, pendingResult, expected) => {
  picker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await devicePhotoPicker.getPendingPhotoUri()).toBe(expected);
});
