import { readClock, setCurrentTime } from "../src/store/core/deviceState";
import { flushPromises, startInstall } from "./startStore";
import type { InstallOptions } from "./storedData";

/** Starts the store with an empty `notifier.calls`. Each returned function waits for the scheduler. */
export async function startScheduler(options?: InstallOptions) {
  const { services, store } = await startInstall(options);
  services.notifier.calls = [];
  const dispatch = async (action) => {
    await store.dispatch(action);
    await flushPromises();
  };
  const runMinuteTimer = () => dispatch(setCurrentTime(readClock(services.clock)));
  return { services, notifier: services.notifier, store, dispatch, runMinuteTimer };
}
