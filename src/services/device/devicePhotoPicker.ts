import * as ImagePicker from "expo-image-picker";

import type { PhotoPicker, PhotoPickResult } from "../photos";
import { hasErrorCode } from "./errorCodes";

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"] };

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's gallery picker runs outside the app and needs no permission.
    return source === "camera"
      ? takePhoto()
      : toPickResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  },

  async getPendingPhotoUri() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && "assets" in result ? result.assets?.[0]?.uri : undefined;
  },
};

async function takePhoto(): Promise<PhotoPickResult> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    return { status: "denied" };
  }
  try {
    return toPickResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (error) {
    // Android 9 and earlier also ask for the storage permission at this point.
    if (hasErrorCode(error, "ERR_USER_REJECTED_PERMISSIONS")) {
      return { status: "denied" };
    }
    throw error;
  }
}

function toPickResult(result: ImagePicker.ImagePickerResult): PhotoPickResult {
  const asset = result.assets?.[0];
  return asset ? { status: "picked", uri: asset.uri } : { status: "cancelled" };
}
