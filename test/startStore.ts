import { setImmediate } from "node:timers/promises";

import { createAppStore, type AppStore } from "../src/store/createAppStore";
import { startApp } from "../src/store/startApp";
import type { FakeServices } from "./fakes/createFakeServices";
import { createInstall, type InstallOptions } from "./storedData";

const stopFunctions: (() => void)[] = [];

afterEach(() => {
  stopFunctions.splice(0).forEach((stop) => stop());
});

/** The fakes use no timers, so one turn of the event loop finishes all the work that they have started. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}

/** Starts the app without its screens, for tests that run in plain Node. */
export async function startStore(services: FakeServices): Promise<AppStore> {
  const store = createAppStore(services);
  stopFunctions.push(store.dispatch(startApp()));
  await flushPromises();
  return store;
}

export interface RunningApp {
  store: AppStore;
  services: FakeServices;
}

export async function launchStore(services: FakeServices): Promise<RunningApp> {
  return { services, store: await startStore(services) };
}

/** Stores `options.data` on a new fake device, and starts the store on it. */
export async function startInstall(options?: InstallOptions): Promise<RunningApp> {
  return launchStore(await createInstall(options));
}

export function restartStore({ services }: RunningApp): Promise<RunningApp> {
  return launchStore(services.restart());
}

export async function enterForeground({ lifecycle }: FakeServices): Promise<void> {
  lifecycle.emit("active");
  await flushPromises();
}
