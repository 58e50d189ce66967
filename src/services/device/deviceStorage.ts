import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "../keyValueStorage";

export const deviceStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async multiSet(entries) {
    // AsyncStorage throws on an empty list.
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};
