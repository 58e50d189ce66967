import { clear, createStore, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

import type { KeyValueStorage } from "../../src/services/keyValueStorage";
import { getDeviceState } from "../deviceState";

const store = createStore("nidelo-records", "records");

async function runWrite(operation: () => Promise<void>): Promise<void> {
  if (getDeviceState().failsStorageWrites) {
    throw new Error("Storage write failed because failsStorageWrites is true");
  }
  return getDeviceState().suspendsStorageWrites ? new Promise(() => {}) : operation();
}

export const storage: KeyValueStorage = {
  getAllKeys: () => keys<string>(store),
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  async multiGet(requestedKeys) {
    const values = await getMany<string>([...requestedKeys], store);
    return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
  },
  setItem: (key, value) => runWrite(() => set(key, value, store)),
  multiSet: (entries) => runWrite(() => setMany([...entries], store)),
  multiRemove: (removedKeys) => runWrite(() => delMany([...removedKeys], store)),
};

export function clearStorage(): Promise<void> {
  return clear(store);
}
