import * as SecureStore from "expo-secure-store";
import { getReactNativePersistence, type Persistence } from "firebase/auth";

/** An upload can finish, and refresh the token, while the phone is locked. */
const WRITE_OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

/** SecureStore rejects the `:` and `[]` in Firebase's keys. */
function getSecureStoreKey(firebaseKey: string): string {
  return firebaseKey.replace(/[^\w.-]/g, "_");
}

export function createAuthPersistence(): Persistence {
  return getReactNativePersistence({
    getItem: (key) => SecureStore.getItemAsync(getSecureStoreKey(key)),
    setItem: (key, value) =>
      SecureStore.setItemAsync(getSecureStoreKey(key), value, WRITE_OPTIONS),
    removeItem: (key) => SecureStore.deleteItemAsync(getSecureStoreKey(key)),
  });
}
