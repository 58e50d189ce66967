import type { AppData } from "../src/domain/appData";
import { DataRepository } from "../src/persistence/storage/DataRepository";
import type { Services } from "../src/services/services";
import { buildData, type DataOverrides } from "./builders";
import { createFakeServices, type FakeServices, type FakeServicesOptions } from "./fakes/createFakeServices";

export interface InstallOptions extends FakeServicesOptions {
  /** Pass "none" for a new install, which starts at first run. */
  data?: DataOverrides | "none";
}

/** Returns the services of a phone on which the app has already stored `data`. */
export async function createInstall({ data = {}, ...options }: InstallOptions = {}): Promise<FakeServices> {
  const services = createFakeServices(options);
  if (data !== "none") {
    await new DataRepository(services.storage).replace(buildData(data));
  }
  return services.restart();
}

/** Reads what a restart would load. */
export async function readStoredData({ storage }: Services): Promise<AppData> {
  const result = await new DataRepository(storage).load();
  if (result.status !== "loaded") {
    throw new Error(`Expected the stored data to load, but its status is "${result.status}"`);
  }
  return result.data;
}
