import type { ExportFile, Files } from "../services/files";

/** Resolves to a closed file that contains `text`. A rejection leaves no file. */
export async function writeExportFile(files: Files, name: string, text: string): Promise<ExportFile> {
  const file = await files.createExportFile(name);
  try {
    await file.write(text);
    await file.close();
    return file;
  } catch (error) {
    await discardExportFile(file);
    throw error;
  }
}

/** Never rejects: the next start-up removes a file that cannot be removed now. */
export async function discardExportFile(file: ExportFile): Promise<void> {
  await file.discard().catch(() => undefined);
}
