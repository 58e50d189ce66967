import type { PhotoPicker, PhotoPickResult } from "../../src/services/photos";
import type { FakeDevice } from "./fakeDevice";
import type { FaultInjector } from "./FaultInjector";

export class FakePhotoPicker implements PhotoPicker {
  private readonly queuedResults: (PhotoPickResult | Error)[] = [];

  constructor(
    private readonly device: FakeDevice,
    private readonly faults: FaultInjector,
  ) {}

  /** With nothing queued, the user cancels. */
  pickPhoto(): Promise<PhotoPickResult> {
    return this.faults.runUncounted(() => {
      const result = this.queuedResults.shift() ?? { status: "cancelled" };
      if (result instanceof Error) {
        throw result;
      }
      return result;
    });
  }

  getPendingPhotoUri(): Promise<string | undefined> {
    return this.faults.runUncounted(() => {
      const uri = this.device.pendingPhotoUri;
      this.device.pendingPhotoUri = undefined;
      return uri;
    });
  }

  /** The next pick succeeds. Returns the photo's URI and contents; by default each photo is different. */
  queuePhoto(base64?: string): { uri: string; base64: string } {
    const photo = this.cachePhoto(base64);
    this.queueResult({ status: "picked", uri: photo.uri });
    return photo;
  }

  /** An `Error` makes the pick reject. */
  queueResult(result: PhotoPickResult | Error): void {
    this.queuedResults.push(result);
  }

  /** A photo was taken while Android had destroyed the app. It survives `restart()`. */
  setPendingPhoto(base64?: string): { uri: string; base64: string } {
    const photo = this.cachePhoto(base64);
    this.device.pendingPhotoUri = photo.uri;
    return photo;
  }

  private cachePhoto(contents: string | undefined): { uri: string; base64: string } {
    this.device.pickedPhotoCount += 1;
    const uri = `file:///cache/ImagePicker/${this.device.pickedPhotoCount}.jpg`;
    const base64 = contents ?? createJpegBase64(uri);
    this.device.pickerCache.set(uri, base64);
    return { uri, base64 };
  }
}

/** Returns `content` between the start and end markers of a JPEG file. */
function createJpegBase64(content: string): string {
  return Buffer.concat([
    Buffer.from([0xff, 0xd8, 0xff, 0xe0]),
    Buffer.from(content),
    Buffer.from([0xff, 0xd9]),
  ]).toString("base64");
}
