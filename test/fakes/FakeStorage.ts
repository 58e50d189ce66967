import type { KeyValueStorage } from "../../src/services/keyValueStorage";
import type { FakePlatform, FakeDevice } from "./fakeDevice";
import type { FaultInjector } from "./FaultInjector";

const ANDROID_MAX_READABLE_VALUE_BYTES = 2 * 1024 ** 2;
const ANDROID_DATABASE_SIZE = 256 * 1024 ** 2;
const IOS_MAX_MANIFEST_VALUE_LENGTH = 1024;

type Entry = readonly [key: string, value: string];

/** AsyncStorage, with the limits and failure modes of the chosen system. */
export class FakeStorage implements KeyValueStorage {
  /** What is on disk. Tests may read and change it. */
  readonly entries: Map<string, string>;
  /** UTF-8 bytes of the keys and values written so far. Tests may reset it. */
  bytesWritten = 0;
  /** In characters of keys and values. */
  maxTotalSize: number;
  private readonly platform: FakePlatform;
  /** iOS keeps the value of a failed write in memory, and serves it to later reads. */
  private readonly unsavedValues = new Map<string, string>();

  constructor(
    device: FakeDevice,
    private readonly faults: FaultInjector,
  ) {
    this.entries = device.storageEntries;
    this.platform = device.platform;
    this.maxTotalSize = device.platform === "android" ? ANDROID_DATABASE_SIZE : Infinity;
  }

  getAllKeys(): Promise<readonly string[]> {
    return this.faults.runOperation(() => [
      ...new Set([...this.entries.keys(), ...this.unsavedValues.keys()]),
    ]);
  }

  getItem(key: string): Promise<string | null> {
    return this.faults.runOperation(() => this.readValue(key));
  }

  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]> {
    return this.faults.runOperation(() => keys.map((key) => [key, this.readValue(key)] as const));
  }

  setItem(key: string, value: string): Promise<void> {
    return this.multiSet([[key, value]]);
  }

  multiSet(entries: readonly Entry[]): Promise<void> {
    return this.faults.runOperation(
      () => {
        entries.forEach((entry) => this.writeEntry(entry));
        this.saveManifest();
      },
      () => {
        const writtenCount = Math.floor(entries.length / 2);
        entries.slice(0, writtenCount).forEach((entry) => this.writeEntry(entry));
        entries.slice(writtenCount).forEach((entry) => this.keepUnsavedValue(entry));
      },
    );
  }

  multiRemove(keys: readonly string[]): Promise<void> {
    return this.faults.runOperation(
      () => {
        keys.forEach((key) => this.removeKey(key));
        this.saveManifest();
      },
      () => keys.slice(0, Math.floor(keys.length / 2)).forEach((key) => this.removeKey(key)),
    );
  }

  private readValue(key: string): string | null {
    const value = this.unsavedValues.get(key) ?? this.entries.get(key) ?? null;
    if (this.platform === "android" && Buffer.byteLength(value ?? "") > ANDROID_MAX_READABLE_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow: key ${key}`);
    }
    return value;
  }

  private writeEntry([key, value]: Entry): void {
    if (this.getTotalSizeWithout(key) + key.length + value.length > this.maxTotalSize) {
      this.keepUnsavedValue([key, value]);
      throw new Error(`Database or disk is full: key ${key} exceeds maxTotalSize ${this.maxTotalSize}`);
    }
    this.unsavedValues.delete(key);
    this.entries.set(key, value);
    this.bytesWritten += Buffer.byteLength(key) + Buffer.byteLength(value);
  }

  private removeKey(key: string): void {
    this.unsavedValues.delete(key);
    this.entries.delete(key);
  }

  private keepUnsavedValue([key, value]: Entry): void {
    if (this.platform === "ios") {
      this.unsavedValues.set(key, value);
    }
  }

  /** Short values share one file on iOS, so a later write also saves those whose own write failed. */
  private saveManifest(): void {
    for (const [key, value] of this.unsavedValues) {
      if (value.length <= IOS_MAX_MANIFEST_VALUE_LENGTH) {
        this.unsavedValues.delete(key);
        this.entries.set(key, value);
      }
    }
  }

  private getTotalSizeWithout(excludedKey: string): number {
    let totalSize = 0;
    for (const [key, value] of this.entries) {
      totalSize += key === excludedKey ? 0 : key.length + value.length;
    }
    return totalSize;
  }
}
