import { clear, createStore, delMany, get, getMany, keys, set, setMany } from "idb-keyval";

import type { KeyValueStorage } from "../../src/services/keyValueStorage";
import { getDeviceState } from "../deviceState";

const store = createStore("nidelo-records", "records");

async function runRead<Result>(operation: () => Promise<Result>): Promise<Result> {
  if (getDeviceState().failsStorageReads) {
    throw new Error("Storage read failed because failsStorageReads is true");
  }
  return operation();
}

async function runWrite(operation: () => Promise<void>): Promise<void> {
  if (getDeviceState().failsStorageWrites) {
    throw new Error("Storage write failed because failsStorageWrites is true");
  }
  return operation();
}

export const storage: KeyValueStorage = {
  getAllKeys: () => runRead(() => keys<string>(store)),
  getItem: (key) => runRead(async () => (await get<string>(key, store)) ?? null),
  multiGet: (requestedKeys) =>
    runRead(async () => {
      const values = await getMany<string>([...requestedKeys], store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null] as const);
    }),
  setItem: (key, value) => runWrite(() => set(key, value, store)),
  multiSet: (entries) => runWrite(() => setMany([...entries], store)),
  multiRemove: (removedKeys) => runWrite(() => delMany([...removedKeys], store)),
};

export function clearStorage(): Promise<void> {
  return clear(store);
}
