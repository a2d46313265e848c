import { readFileSync } from "node:fs";
import { join } from "node:path";

import { once } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/options";

import { createAccountServices } from "./accounts/services";
import type { FunctionServices } from "./core/services";
import { createFunctions } from "./create-functions";
import { createFirestoreMediaStorage } from "./receipts/media/firestore-media-storage";
import { createModerationServices } from "./moderation/services";
import { createNotificationServices } from "./notifications/services";
import { createPremiumServices } from "./premium/services";
import {
  loadProductionConfiguration,
  SECRET_NAMES_FILE_NAME,
} from "./production-configuration";

setGlobalOptions({
  // Cloud Run refuses a function whose instances could exceed the regional quota, which a new project has low.
  maxInstances: 10,
  // Secret Manager provides these as environment variables.
  secrets: JSON.parse(
    readFileSync(join(__dirname, SECRET_NAMES_FILE_NAME), "utf8"),
  ),
});

function createProductionServices(): FunctionServices {
  const configuration = loadProductionConfiguration(process.env);
  const app = initializeApp();
  const firestore = getFirestore(app);
  return {
    ...createAccountServices(configuration),
    ...createModerationServices(configuration),
    ...createNotificationServices(configuration),
    ...createPremiumServices(configuration),
    firestore,
    auth: getAuth(app),
    clock: { getTime: Date.now },
    mediaStorage: createFirestoreMediaStorage(firestore),
    webUrl: new URL(configuration.WEB_URL).origin,
  };
}

const getServices = once(createProductionServices);

// Cloud Run sets K_SERVICE. Checking the settings as an instance starts makes a bad deployment fail, not its first request.
if (process.env.K_SERVICE) getServices();

// Firebase deploys each property of the CommonJS exports as one function.
module.exports = createFunctions(getServices);
