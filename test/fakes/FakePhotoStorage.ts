import type { PhotoStorage } from "../../src/services/photos";
import type { FaultInjector } from "./FaultInjector";
import type { PhoneState } from "./phoneState";

const PHOTO_PATH_PATTERN = /^photos\/[^/]+\.jpg$/;

export class FakePhotoStorage implements PhotoStorage {
  /** Base64 contents by relative path. Tests may read and change it. */
  readonly files: Map<string, string>;
  private readonly phone: PhoneState;
  private readonly faults: FaultInjector;

  constructor(phone: PhoneState, faults: FaultInjector) {
    this.files = phone.photos;
    this.phone = phone;
    this.faults = faults;
  }

  /** iOS moves the app's container on an update. `uri` ends with a slash. */
  setDocumentDirectory(uri: string): void {
    this.phone.documentDirectory = uri;
  }

  listPaths(): Promise<string[]> {
    return this.faults.runOperation(() => [...this.files.keys()]);
  }

  getUri(path: string): string {
    return this.phone.documentDirectory + path;
  }

  importImage(sourceUri: string, path: string): Promise<void> {
    return this.faults.runOperation(
      () => {
        this.writeFile(path, this.readPickedPhoto(sourceUri));
        this.phone.pickerCache.delete(sourceUri);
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
    const base64 = this.phone.pickerCache.get(uri);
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
    this.phone.disk.allocate(Buffer.byteLength(base64, "base64"));
    this.files.set(path, base64);
  }

  private removeFile(path: string): void {
    this.phone.disk.release(Buffer.byteLength(this.files.get(path) ?? "", "base64"));
    this.files.delete(path);
  }
}

function getFirstHalf(base64: string): string {
  return base64.slice(0, Math.floor(base64.length / 8) * 4);
}
