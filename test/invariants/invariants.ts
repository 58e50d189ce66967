import { collectPhotoPaths } from "../../src/domain/photoReferences";
import { expectNotificationsToMatch } from "../notifications";
import type { RunningApp } from "../startStore";
import { readStoredData } from "../storedData";

/** The invariants of an idle app: it shows what is stored, with its photos and its notifications. */
export async function expectInvariants({ store, services }: RunningApp): Promise<void> {
  const { data, storage } = store.getState();
  expect(storage).toMatchObject({ status: "ready", invalidRecordCount: 0 });
  expect(await readStoredData(services)).toEqual(data);
  expect([...collectPhotoPaths(data)].filter((path) => !services.photoStorage.files.get(path))).toEqual([]);
  expectNotificationsToMatch(services, data);
}

/** The further invariants after a start-up, which removes whatever a failure left behind. */
export function expectNoStrayFiles({ store, services }: RunningApp): void {
  expect(new Set(services.photoStorage.files.keys())).toEqual(collectPhotoPaths(store.getState().data));
  expect(services.files.listExportUris()).toEqual([]);
}
