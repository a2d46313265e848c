import type { ReactNativeAsyncStorage } from "firebase/auth";

import { createAuthPersistence } from "../auth-persistence";

const mockItems = new Map<string, string>();

function mockValidateKey(key: string): string {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key ${key}`);
  return key;
}

jest.mock("expo-secure-store", () => ({
  getItemAsync: async (key: string) =>
    mockItems.get(mockValidateKey(key)) ?? null,
  setItemAsync: async (key: string, value: string) =>
    mockItems.set(mockValidateKey(key), value),
  deleteItemAsync: async (key: string) =>
    mockItems.delete(mockValidateKey(key)),
}));
jest.mock("firebase/auth", () => ({
  getReactNativePersistence: (storage: unknown) => storage,
}));

const FIREBASE_KEY = "firebase:authUser:api-key:[DEFAULT]";
const storage = createAuthPersistence() as unknown as ReactNativeAsyncStorage;

test("a session is stored under a key that SecureStore accepts", async () => {
  await storage.setItem(FIREBASE_KEY, "session");

  expect(await storage.getItem(FIREBASE_KEY)).toBe("session");
});

test("a removed session is not restored", async () => {
  await storage.setItem(FIREBASE_KEY, "session");

  await storage.removeItem(FIREBASE_KEY);

  expect(await storage.getItem(FIREBASE_KEY)).toBeNull();
});
