import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "../keyValueStorage";

// AsyncStorage treats an empty list as an error: in `multiSet` everywhere, in `multiRemove` on Android.
export const deviceStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  getItem: (key) => AsyncStorage.getItem(key),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async multiSet(entries) {
    if (entries.length > 0) {
      await AsyncStorage.multiSet(entries);
    }
  },
  async multiRemove(keys) {
    if (keys.length > 0) {
      await AsyncStorage.multiRemove(keys);
    }
  },
};
