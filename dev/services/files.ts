import type { ExportFile, Files, PickedFile } from "../../src/services/files";
import { getDeviceState } from "../deviceState";
import { chooseFile, downloadBlob } from "./fileDialogs";

const AVAILABLE_BYTES = 4 * 1024 ** 3;
const CHUNK_BYTES = 256 * 1024;

const exportFileByUri = new Map<string, { name: string; parts: Blob[] }>();

export function downloadExportFile(uri: string, mimeType: string): void {
  const file = exportFileByUri.get(uri);
  if (!file) {
    throw new Error(`No export file exists at uri ${uri}`);
  }
  downloadBlob(new Blob(file.parts, { type: mimeType }), file.name);
}

async function createExportFile(name: string): Promise<ExportFile> {
  const uri = `exports/${name}`;
  const parts: Blob[] = [];
  exportFileByUri.set(uri, { name, parts });
  return {
    uri,
    name,
    write: async (text) => void parts.push(new Blob([text])),
    close: async () => {},
    discard: async () => void exportFileByUri.delete(uri),
  };
}

function openPickedFile(file: File): PickedFile {
  let offset = 0;
  return {
    sizeBytes: file.size,
    async readChunk() {
      const chunk = file.slice(offset, offset + CHUNK_BYTES);
      offset += chunk.size;
      return chunk.size === 0 ? undefined : new Uint8Array(await chunk.arrayBuffer());
    },
    close: async () => {},
  };
}

export const files: Files = {
  get canSaveToDirectory() {
    return getDeviceState().canSaveToDirectory;
  },
  getAvailableBytes: async () => AVAILABLE_BYTES,
  createExportFile,
  removeExportFiles: async () => exportFileByUri.clear(),
  async saveToDirectory(file, mimeType) {
    downloadExportFile(file.uri, mimeType);
    return true;
  },
  async pickFile() {
    const file = await chooseFile();
    return file && openPickedFile(file);
  },
};
