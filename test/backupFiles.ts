import { readFileSync } from "node:fs";
import { join } from "node:path";

import type { AppData } from "../src/domain/appData";
import { BackupError } from "../src/persistence/backup/BackupError";
import { createBackup } from "../src/store/backup/backupThunks";
import { restoreBackup, stageBackup } from "../src/store/backup/restoreThunks";
import type { AppStore } from "../src/store/createAppStore";
import { buildData } from "./builders";
import type { FakeServices } from "./fakes/createFakeServices";

export function readFixture(name: string): string {
  return readFileSync(join(__dirname, "fixtures", name), "utf8");
}

export function encodePhoto(contents: string): string {
  return Buffer.from(contents).toString("base64");
}

/** Builds the text of an empty, valid backup, with `overrides` as its top-level fields. */
export function buildBackupText(overrides: Record<string, unknown> = {}): string {
  return JSON.stringify({
    format: "organiser-backup",
    version: 1,
    createdAt: "2027-01-10T08:00:00.000Z",
    settings: buildData().settings,
    tasks: [],
    lists: [],
    items: [],
    receipts: [],
    documents: [],
    photos: {},
    ...overrides,
  });
}

export async function exportBackupText(store: AppStore, services: FakeServices): Promise<string> {
  const { file } = await store.dispatch(createBackup());
  return services.files.readExportText(file.uri);
}

/** Picks a file with `contents` and confirms its restore. Resolves to the refusal, if there is one. */
export async function restoreFile(
  store: AppStore,
  services: FakeServices,
  contents: string | Uint8Array,
): Promise<BackupError | undefined> {
  services.files.queueFile(contents);
  try {
    await store.dispatch(restoreBackup(await store.dispatch(stageBackup())));
    return undefined;
  } catch (error) {
    if (error instanceof BackupError) {
      return error;
    }
    throw error;
  }
}

/** Returns `data` with the contents of each photo in place of its path, which a restore changes. */
export function inlinePhotos(data: Partial<AppData>, { photoStorage }: FakeServices): Partial<AppData> {
  const json = JSON.stringify(data, (key, value) =>
    key === "photoPath" || key === "backPhotoPath"
      ? value && (photoStorage.files.get(value) ?? "missing")
      : value,
  );
  return JSON.parse(json);
}

/** Returns what a backup of `data` must bring back. */
export function getBackedUpData(data: AppData, services: FakeServices): Partial<AppData> {
  const { deletedRecords, backupStatus, ...contents } = data;
  return inlinePhotos(contents, services);
}
