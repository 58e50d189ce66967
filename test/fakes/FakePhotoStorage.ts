import type { PhotoStorage } from "../../src/services/photos";
import type { FakeDevice } from "./fakeDevice";
import type { FaultInjector } from "./FaultInjector";

const PHOTO_PATH_PATTERN = /^photos\/[^/]+\.jpg$/;

export class FakePhotoStorage implements PhotoStorage {
  /** Base64 contents by relative path. Tests may read and change it. */
  readonly files: Map<string, string>;

  constructor(
    private readonly device: FakeDevice,
    private readonly faults: FaultInjector,
  ) {
    this.files = device.photos;
  }

  /** iOS moves the app's container on an update. `uri` ends with a slash. */
  setDocumentDirectory(uri: string): void {
    this.device.documentDirectory = uri;
  }

  listPaths(): Promise<string[]> {
    return this.faults.runOperation(() => [...this.files.keys()]);
  }

  getUri(path: string): string {
    return this.device.documentDirectory + path;
  }

  importImage(sourceUri: string, path: string): Promise<void> {
    return this.faults.runOperation(
      () => {
        this.writeFile(path, this.readPickedPhoto(sourceUri));
        this.device.pickerCache.delete(sourceUri);
      },
      () => this.writeFile(path, getFirstHalf(this.readPickedPhoto(sourceUri))),
    );
  }

  readBase64(path: string): Promise<string | undefined> {
    return this.faults.runOperation(() => this.files.get(path));
  }

  writeBase64(path: string, base64: string): Promise<void> {
    return this.faults.runOperation(
      () => this.writeFile(path, base64),
      () => this.writeFile(path, getFirstHalf(base64)),
    );
  }

  remove(path: string): Promise<void> {
    return this.faults.runOperation(() => this.removeFile(path));
  }

  private readPickedPhoto(uri: string): string {
    const base64 = this.device.pickerCache.get(uri);
    if (base64 === undefined) {
      throw new Error(`No image at ${uri}; create one with photoPicker.queuePhoto()`);
    }
    return base64;
  }

  private writeFile(path: string, base64: string): void {
    if (!PHOTO_PATH_PATTERN.test(path)) {
      throw new Error(`path must have the form photos/<name>.jpg, received ${path}`);
    }
    // A write truncates the file first, so a full disk leaves an empty one.
    this.removeFile(path);
    this.files.set(path, "");
    this.device.disk.allocate(Buffer.byteLength(base64, "base64"));
    this.files.set(path, base64);
  }

  private removeFile(path: string): void {
    this.device.disk.release(Buffer.byteLength(this.files.get(path) ?? "", "base64"));
    this.files.delete(path);
  }
}

function getFirstHalf(base64: string): string {
  return base64.slice(0, Math.floor(base64.length / 8) * 4);
}
