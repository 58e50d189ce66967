import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import { MAX_PHOTO_SIDE_PX, type PhotoStorage } from "../photos";
import { yieldToEventLoop } from "./yieldToEventLoop";

// plugins/withoutCloudBackup.js excludes the directory of this name from iCloud backups.
const PHOTO_DIRECTORY_NAME = "photos";
const JPEG_QUALITY = 0.8;

export const devicePhotoStorage: PhotoStorage = {
  async listPaths() {
    const directory = getPhotoDirectory();
    return directory.exists ? directory.list().map(({ name }) => `${PHOTO_DIRECTORY_NAME}/${name}`) : [];
  },

  getUri: (path) => getPhotoFile(path).uri,

  async importImage(sourceUri, path) {
    const jpegFile = new File(await encodeJpeg(sourceUri));
    getPhotoDirectory().create({ idempotent: true });
    await jpegFile.move(getPhotoFile(path));
    deleteIfPresent(new File(sourceUri));
  },

  async readBase64(path) {
    const file = getPhotoFile(path);
    return file.exists ? file.base64() : undefined;
  },

  async writeBase64(path, base64) {
    getPhotoDirectory().create({ idempotent: true });
    getPhotoFile(path).write(base64, { encoding: "base64" });
    await yieldToEventLoop();
  },

  async remove(path) {
    deleteIfPresent(getPhotoFile(path));
  },
};

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
}

function getPhotoFile(path: string): File {
  return new File(Paths.document, path);
}

function deleteIfPresent(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

/** Resolves to the URI of a new JPEG file in the cache directory. */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A decoded camera image takes about 50 MB, so it is released without waiting for garbage collection.
  const sharedObjects: { release(): void }[] = [context];
  try {
    let image = await context.renderAsync();
    sharedObjects.push(image);
    // `resize` enlarges a small image, and distorts one when it is given both sides.
    if (Math.max(image.width, image.height) > MAX_PHOTO_SIDE_PX) {
      const size = image.width >= image.height ? { width: MAX_PHOTO_SIDE_PX } : { height: MAX_PHOTO_SIDE_PX };
      image = await context.resize(size).renderAsync();
      sharedObjects.push(image);
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return uri;
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
  }
}
