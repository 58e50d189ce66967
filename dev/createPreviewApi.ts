import type { AppData } from "../src/domain/appData";
import { createDefaultSettings } from "../src/domain/settings";
import { toZonedTime } from "../src/domain/timeZones";
import { DataRepository } from "../src/persistence/storage/DataRepository";
import { INDEX_KEY } from "../src/persistence/storage/storageFormat";
import { getDeviceState, resetDeviceState, updateDeviceState } from "./deviceState";
import type { PreviewApi } from "./previewApi";
import { createSampleData } from "./sampleData";
import { writeSamplePhotos } from "./samples/photos";
import { browserServices } from "./services/browserServices";
import { setAppStatus } from "./services/lifecycle";
import { fireNotification } from "./services/notifier";
import { clearPhotos, photoStorage } from "./services/photos";
import { clearStorage, storage } from "./services/storage";

async function clearData(): Promise<void> {
  await Promise.all([clearStorage(), clearPhotos()]);
}

async function storeData(data: AppData, hasPhotos = true): Promise<void> {
  await clearData();
  await new DataRepository(storage).replace(data);
  if (hasPhotos) {
    await writeSamplePhotos(data);
  }
}

async function loadSampleData(): Promise<void> {
  const { clock, getDeviceLocale } = browserServices;
  const data = createSampleData(toZonedTime(clock.getTimestamp(), clock.getTimeZone()));
  const { language } = createDefaultSettings(getDeviceLocale().languageCodes);
  resetDeviceState();
  updateDeviceState({ notificationPermission: "granted" });
  await storeData({ ...data, settings: { ...data.settings, language } });
  location.reload();
}

export function createPreviewApi(startApp: PreviewApi["startApp"]): PreviewApi {
  return {
    listNotifications: () =>
      getDeviceState().pendingNotifications.map(({ id, fireAt, payload: { title, body } }) => ({
        id,
        fireAt: new Date(fireAt).toISOString(),
        title,
        body,
      })),
    fireNotification,
    configureDevice(changes) {
      updateDeviceState(changes);
      setAppStatus("background");
      setAppStatus("active");
    },
    getDeviceState,
    listPhotoPaths: photoStorage.listPaths,
    storeData,
    setStorageIndex: (text) =>
      text === null ? storage.multiRemove([INDEX_KEY]) : storage.setItem(INDEX_KEY, text),
    loadSampleData,
    async reset() {
      await clearData();
      resetDeviceState();
      location.reload();
    },
    startApp,
  };
}
