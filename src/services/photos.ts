export const MAX_PHOTO_SIDE_PX = 1600;

export type PhotoSource = "camera" | "gallery";

export type PhotoPickResult =
  { status: "picked"; uri: string } | { status: "cancelled" } | { status: "denied" };

export interface PhotoPicker {
  /** Rejects when the camera or the gallery fails. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Resolves to the URI of the photo that was picked while Android had destroyed the app, if any. */
  getPendingPhotoUri(): Promise<string | undefined>;
}

/** JPEG files in private storage. Every `path` is relative, of the form `photos/<name>.jpg`. */
export interface PhotoStorage {
  listPaths(): Promise<string[]>;
  /** The file need not exist. */
  getUri(path: string): string;
  /**
   * Re-encodes the picked image, which drops its location data, scales it down to `MAX_PHOTO_SIDE_PX`,
   * stores it at `path` and deletes the picker's copy.
   */
  importImage(sourceUri: string, path: string): Promise<void>;
  /** Resolves to undefined when the file does not exist. */
  readBase64(path: string): Promise<string | undefined>;
  /** Not atomic: a failure may leave a partial file. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  remove(path: string): Promise<void>;
}
