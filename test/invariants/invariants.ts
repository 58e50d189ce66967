import type { AppData } from "../../src/domain/appData";
import { collectPhotoPaths } from "../../src/domain/photoReferences";
import { createI18n } from "../../src/i18n/createI18n";
import { planNotifications } from "../../src/reminders/plan";
import { readClock } from "../../src/store/core/deviceState";
import type { AppStore } from "../../src/store/createAppStore";
import type { FakeServices } from "../fakes/createFakeServices";
import { startStore } from "../startStore";
import { readStoredData } from "../storedData";

export interface RunningApp {
  store: AppStore;
  services: FakeServices;
}

export async function launchStore(services: FakeServices): Promise<RunningApp> {
  return { services, store: await startStore(services) };
}

export function restartStore({ services }: RunningApp): Promise<RunningApp> {
  return launchStore(services.restart());
}

/** What holds whenever the app is idle: it shows what is stored, with its photos and its notifications. */
export async function expectInvariants({ store, services }: RunningApp): Promise<void> {
  const { data, storage } = store.getState();
  expect(storage).toMatchObject({ status: "ready", invalidRecordCount: 0 });
  expect(await readStoredData(services)).toEqual(data);
  expect([...collectPhotoPaths(data)].filter((path) => !services.photoStorage.files.get(path))).toEqual([]);
  expectNotificationsToMatch(data, services);
}

/** What also holds after a start-up, which removes whatever a failure left behind. */
export function expectNoStrayFiles({ store, services }: RunningApp): void {
  expect(new Set(services.photoStorage.files.keys())).toEqual(collectPhotoPaths(store.getState().data));
  expect(services.files.listExportUris()).toEqual([]);
}

function expectNotificationsToMatch(data: AppData, services: FakeServices): void {
  const { notifier, clock } = services;
  const i18n = createI18n(data.settings.language, services.getDeviceLocale());
  const plan = planNotifications(data, readClock(clock), notifier.maxPendingCount, i18n);
  const summarize = ({ id, fireAt, payload }) => `${id} ${fireAt} ${payload.title}`;

  expect(notifier.getPending().map(summarize).sort()).toEqual(plan.map(summarize).sort());
}
