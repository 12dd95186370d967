import AsyncStorage from "@react-native-async-storage/async-storage";

// A browser has no keychain; its storage is private to the server's origin.
export const secrets = {
  get: (key: string): Promise<string | null> => AsyncStorage.getItem(key),
  set: (key: string, value: string): Promise<void> =>
    AsyncStorage.setItem(key, value),
  remove: (key: string): Promise<void> => AsyncStorage.removeItem(key),
};
