import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Store } from "../../storage/store";

export const deviceStore: Store = {
  get: (key) => AsyncStorage.getItem(key),
  set: (key, value) => AsyncStorage.setItem(key, value),
  clear: async () => AsyncStorage.multiRemove(await AsyncStorage.getAllKeys()),
};
