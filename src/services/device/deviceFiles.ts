import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { Platform } from "react-native";

import type { ExportFile, Files, PickedFile } from "../files";
import { hasErrorCode } from "./errorCodes";
import { yieldToEventLoop } from "./yieldToEventLoop";

const CHUNK_SIZE_BYTES = 256 * 1024;

export const deviceFiles: Files = {
  canSaveToDirectory: Platform.OS === "android",

  getAvailableBytes: async () => Paths.availableDiskSpace,

  async createExportFile(name) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    return openExportFile(file, name);
  },

  async removeExportFiles() {
    const directory = getExportDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },

  async saveToDirectory(file, mimeType) {
    const directory = await pickDirectory();
    if (!directory) {
      return false;
    }
    // `createFile` picks a free name. `File.copy` would reject or replace an earlier file of the same name.
    const destination = directory.createFile(file.name, mimeType);
    try {
      await appendContents(new File(file.uri), destination);
    } catch (error) {
      destination.delete();
      throw error;
    }
    return true;
  },

  async pickFile() {
    // Cloud drives often give a .json file the type application/octet-stream.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    return assets?.[0] && openPickedFile(new File(assets[0].uri));
  },
};

function getExportDirectory(): Directory {
  return new Directory(Paths.cache, "exports");
}

function openExportFile(file: File, name: string): ExportFile {
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  let bytesSinceYield = 0;
  let isOpen = true;

  async function close(): Promise<void> {
    if (isOpen) {
      isOpen = false;
      handle.close();
    }
  }

  return {
    uri: file.uri,
    name,
    async write(text) {
      const bytes = encoder.encode(text);
      handle.writeBytes(bytes);
      bytesSinceYield += bytes.length;
      if (bytesSinceYield >= CHUNK_SIZE_BYTES) {
        bytesSinceYield = 0;
        await yieldToEventLoop();
      }
    },
    close,
    async discard() {
      await close();
      file.delete();
    },
  };
}

function openPickedFile(file: File): PickedFile {
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    async readChunk() {
      await yieldToEventLoop();
      const chunk = handle.readBytes(CHUNK_SIZE_BYTES);
      return chunk.length > 0 ? chunk : undefined;
    },
    async close() {
      if (file.exists) {
        handle.close();
        file.delete();
      }
    },
  };
}

async function pickDirectory(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, "ERR_PICKER_CANCELLED")) {
      return undefined;
    }
    throw error;
  }
}

async function appendContents(source: File, destination: File): Promise<void> {
  const handle = source.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < source.size; offset += CHUNK_SIZE_BYTES) {
      destination.write(handle.readBytes(CHUNK_SIZE_BYTES), { append: true });
      await yieldToEventLoop();
    }
  } finally {
    handle.close();
  }
  // A document provider is free to ignore the append mode, which would leave only the last chunk.
  if (destination.size !== source.size) {
    throw new Error(`${destination.uri} contains ${destination.size} bytes, expected ${source.size}`);
  }
}
