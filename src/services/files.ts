/** A temporary file that the app writes in order to hand it to the user. */
export interface ExportFile {
  readonly uri: string;
  readonly name: string;
  /** Appends `text` as UTF-8. */
  write(text: string): Promise<void>;
  close(): Promise<void>;
  /** Closes the file if it is open, and deletes it. */
  discard(): Promise<void>;
}

export interface PickedFile {
  readonly sizeBytes: number;
  /** Resolves to the next bytes of the file, or to undefined at its end. */
  readChunk(): Promise<Uint8Array | undefined>;
  /** Releases the file and deletes the picker's copy of it. */
  close(): Promise<void>;
}

export interface Files {
  /** True on Android only. */
  readonly canSaveToDirectory: boolean;
  getAvailableBytes(): Promise<number>;
  createExportFile(name: string): Promise<ExportFile>;
  /** Call it at start-up only, because the receiver of a shared file may still be reading it. */
  removeExportFiles(): Promise<void>;
  /** Copies the closed `file` to a directory that the user picks. Resolves to false on cancel; a failure leaves no partial copy. */
  saveToDirectory(file: ExportFile, mimeType: string): Promise<boolean>;
  /** Accepts any file type. Resolves to undefined on cancel. */
  pickFile(): Promise<PickedFile | undefined>;
}
