import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { deviceFiles } from "./deviceFiles";

jest.mock("expo-document-picker");

const MULTI_CHUNK_TEXT = "Żółw ".repeat(40_000);

async function exportText(...parts: string[]) {
  const file = await deviceFiles.createExportFile("backup.json");
  for (const part of parts) {
    await file.write(part);
  }
  await file.close();
  return file;
}

test("only Android can save to a directory", () => {
  expect(deviceFiles.canSaveToDirectory).toBe(Platform.OS === "android");
});

describe("export files", () => {
  test("writes are appended as UTF-8", async () => {
    const file = await exportText("Żółw ", "🐢");

    expect(await new File(file.uri).text()).toBe("Żółw 🐢");
  });

  test("a second export of the same name keeps nothing of the first", async () => {
    await exportText("a longer first export");
    const file = await exportText("second");

    expect(await new File(file.uri).text()).toBe("second");
  });

  test("discard deletes a closed file", async () => {
    const file = await exportText("{}");

    await file.discard();

    expect(new File(file.uri).exists).toBe(false);
  });

  test("removeExportFiles deletes earlier exports, and can be repeated", async () => {
    const file = await exportText("{}");

    await deviceFiles.removeExportFiles();
    await deviceFiles.removeExportFiles();

    expect(new File(file.uri).exists).toBe(false);
  });
});

describe("saveToDirectory", () => {
  const directory = new Directory(Paths.document, "picked");

  beforeEach(() => {
    directory.create();
    jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue(directory);
  });

  afterEach(() => {
    directory.delete();
  });

  test("copies a file that spans several chunks", async () => {
    const file = await exportText(MULTI_CHUNK_TEXT);

    expect(await deviceFiles.saveToDirectory(file, "application/json")).toBe(true);
    expect(await new File(directory, "backup.json").text()).toBe(MULTI_CHUNK_TEXT);
  });

  test("resolves to false on cancel", async () => {
    const cancellation = Object.assign(new Error(), { code: "ERR_PICKER_CANCELLED" });
    jest.spyOn(Directory, "pickDirectoryAsync").mockRejectedValue(cancellation);

    expect(await deviceFiles.saveToDirectory(await exportText("{}"), "application/json")).toBe(false);
  });

  test("an incomplete copy rejects and is deleted", async () => {
    const file = await exportText(MULTI_CHUNK_TEXT);
    const writeSpy = jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {});

    await expect(deviceFiles.saveToDirectory(file, "application/json")).rejects.toThrow("expected 320000");

    expect(directory.list()).toEqual([]);
    writeSpy.mockRestore();
  });
});

describe("pickFile", () => {
  async function pickText(text: string) {
    const cacheCopy = new File(Paths.cache, "picked.bin");
    cacheCopy.write(text);
    jest
      .mocked(getDocumentAsync)
      .mockResolvedValue({ canceled: false, assets: [{ uri: cacheCopy.uri }] } as never);
    return { cacheCopy, pickedFile: (await deviceFiles.pickFile())! };
  }

  test("reads a large file in chunks, to its end", async () => {
    const { pickedFile } = await pickText(MULTI_CHUNK_TEXT);
    const chunks = [await pickedFile.readChunk(), await pickedFile.readChunk()] as Uint8Array[];

    expect(await pickedFile.readChunk()).toBeUndefined();
    expect(Buffer.concat(chunks).toString()).toBe(MULTI_CHUNK_TEXT);
    expect(pickedFile.sizeBytes).toBe(320_000);
  });

  test("close deletes the picker's copy", async () => {
    const { cacheCopy, pickedFile } = await pickText("{}");

    await pickedFile.close();

    expect(cacheCopy.exists).toBe(false);
  });

  test("offers every file type", async () => {
    await pickText("{}");

    expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ type: "*/*" }));
  });

  test("resolves to undefined on cancel", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceFiles.pickFile()).toBeUndefined();
  });
});
