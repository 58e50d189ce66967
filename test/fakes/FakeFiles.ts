import type { ExportFile, Files, PickedFile } from "../../src/services/files";
import type { FakeDevice } from "./fakeDevice";
import type { FaultInjector } from "./FaultInjector";

interface SavedFile {
  name: string;
  mimeType: string;
  text: string;
}

export class FakeFiles implements Files {
  readonly canSaveToDirectory: boolean;
  /** Small and odd, so that chunk boundaries fall inside tokens and multi-byte characters. */
  chunkSizeBytes = 61;
  /** Picked files that the app has not closed. */
  openPickedFileCount = 0;
  /** The copies that `saveToDirectory` made. */
  readonly savedFiles: SavedFile[] = [];
  private readonly queuedFiles: Buffer[] = [];
  private readonly queuedDirectoryResults: boolean[] = [];
  private readonly openExportUris = new Set<string>();

  constructor(
    private readonly device: FakeDevice,
    private readonly faults: FaultInjector,
  ) {
    this.canSaveToDirectory = device.platform === "android";
  }

  getAvailableBytes(): Promise<number> {
    return this.faults.runOperation(() => this.device.disk.availableBytes);
  }

  createExportFile(name: string): Promise<ExportFile> {
    const uri = `file:///cache/exports/${name}`;
    return this.faults.runOperation(() => {
      this.removeExportFile(uri);
      this.device.exportFiles.set(uri, []);
      this.openExportUris.add(uri);
      return {
        uri,
        name,
        write: (text) => this.appendBytes(uri, Buffer.from(text)),
        close: () => this.faults.runOperation(() => void this.openExportUris.delete(uri)),
        discard: () => this.faults.runOperation(() => this.removeExportFile(uri)),
      };
    });
  }

  removeExportFiles(): Promise<void> {
    return this.faults.runOperation(() => this.listExportUris().forEach((uri) => this.removeExportFile(uri)));
  }

  /** With nothing queued, the user picks a directory. */
  saveToDirectory(file: ExportFile, mimeType: string): Promise<boolean> {
    return this.faults.runOperation(() => {
      if (!this.canSaveToDirectory || this.openExportUris.has(file.uri)) {
        throw new Error(`saveToDirectory needs Android and a closed file, received ${file.uri}`);
      }
      const isDirectoryPicked = this.queuedDirectoryResults.shift() ?? true;
      if (isDirectoryPicked) {
        this.savedFiles.push({ name: file.name, mimeType, text: this.readExportText(file.uri) });
      }
      return isDirectoryPicked;
    });
  }

  /** With nothing queued, the user cancels. */
  pickFile(): Promise<PickedFile | undefined> {
    return this.faults.runOperation(() => {
      const bytes = this.queuedFiles.shift();
      return bytes && this.openPickedFile(bytes);
    });
  }

  /** The next pick returns this file. */
  queueFile(contents: string | Uint8Array): void {
    this.queuedFiles.push(Buffer.from(contents));
  }

  /** False makes the user cancel the next directory picker. */
  queueDirectoryResult(isDirectoryPicked: boolean): void {
    this.queuedDirectoryResults.push(isDirectoryPicked);
  }

  /** Also limits photo writes. */
  setAvailableBytes(byteCount: number): void {
    this.device.disk.availableBytes = byteCount;
  }

  listExportUris(): string[] {
    return [...this.device.exportFiles.keys()];
  }

  readExportText(uri: string): string {
    return Buffer.concat(this.getExportChunks(uri)).toString();
  }

  private getExportChunks(uri: string): Buffer[] {
    const chunks = this.device.exportFiles.get(uri);
    if (!chunks) {
      throw new Error(`No export file at ${uri}`);
    }
    return chunks;
  }

  private appendBytes(uri: string, bytes: Buffer): Promise<void> {
    const appendChunk = (chunk: Buffer): void => {
      if (!this.openExportUris.has(uri)) {
        throw new Error(`Cannot write to the closed file ${uri}`);
      }
      this.device.disk.allocate(chunk.length);
      this.getExportChunks(uri).push(chunk);
    };
    return this.faults.runOperation(
      () => appendChunk(bytes),
      () => appendChunk(bytes.subarray(0, Math.floor(bytes.length / 2))),
    );
  }

  private removeExportFile(uri: string): void {
    this.device.exportFiles.get(uri)?.forEach((chunk) => this.device.disk.release(chunk.length));
    this.device.exportFiles.delete(uri);
    this.openExportUris.delete(uri);
  }

  private openPickedFile(bytes: Buffer): PickedFile {
    let offset = 0;
    let isOpen = true;
    this.openPickedFileCount += 1;
    return {
      sizeBytes: bytes.length,
      readChunk: () =>
        this.faults.runOperation(() => {
          if (!isOpen) {
            throw new Error("Cannot read from a closed file");
          }
          const chunk = Uint8Array.from(bytes.subarray(offset, offset + this.chunkSizeBytes));
          offset += chunk.length;
          return chunk.length > 0 ? chunk : undefined;
        }),
      close: () =>
        this.faults.runOperation(() => {
          this.openPickedFileCount -= isOpen ? 1 : 0;
          isOpen = false;
        }),
    };
  }
}
