import * as SecureStore from "expo-secure-store";
import { getReactNativePersistence, type Persistence } from "firebase/auth";

/** SecureStore rejects the `:` and `[]` in Firebase's keys. */
function getSecureStoreKey(firebaseKey: string): string {
  return firebaseKey.replace(/[^\w.-]/g, "_");
}

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence({
    getItem: (key) => SecureStore.getItemAsync(getSecureStoreKey(key)),
    setItem: (key, value) =>
      SecureStore.setItemAsync(getSecureStoreKey(key), value),
    removeItem: (key) => SecureStore.deleteItemAsync(getSecureStoreKey(key)),
  });
}
