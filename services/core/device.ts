import { initializeApp } from "firebase/app";

import { createAuthPersistence } from "./auth-persistence";
import { requestDeviceConfirmation } from "./confirmation";
import { deviceConnectivity } from "./connectivity";
import { deviceFileStorage } from "./file-storage";
import { createFirebaseClient } from "./firebase-client";
import { requireSetting } from "./settings";
import type { CoreServices } from "./types";

export function createCoreServices(): CoreServices {
  const app = initializeApp({
    apiKey: requireSetting(
      "EXPO_PUBLIC_FIREBASE_API_KEY",
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    appId: requireSetting(
      "EXPO_PUBLIC_FIREBASE_APP_ID",
      process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    ),
    projectId: requireSetting(
      "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
  });
  return {
    firebase: createFirebaseClient(app, createAuthPersistence()),
    fileStorage: deviceFileStorage,
    connectivity: deviceConnectivity,
    clock: { getTime: Date.now },
    requestConfirmation: requestDeviceConfirmation,
    webUrl: requireSetting(
      "EXPO_PUBLIC_WEB_URL",
      process.env.EXPO_PUBLIC_WEB_URL,
    ),
  };
}
