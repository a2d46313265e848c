import { once } from "es-toolkit";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/options";
import { z } from "zod";

import { createAccountServices } from "./accounts/services";
import { loadConfiguration } from "./core/configuration";
import type { FunctionServices } from "./core/services";
import { createFunctions } from "./create-functions";
import { createFirestoreMediaStorage } from "./media/firestore-media-storage";
import { createModerationServices } from "./moderation/services";
import { createNotificationServices } from "./notifications/services";
import { createPremiumServices } from "./premium/services";

/** Secret Manager provides these as environment variables. */
setGlobalOptions({
  secrets: ["APNS_PRIVATE_KEY", "APPLE_SIGN_IN_PRIVATE_KEY", "SMTP_URL"],
});

function createProductionServices(): FunctionServices {
  const { WEB_URL } = loadConfiguration(
    z.object({ WEB_URL: z.url({ protocol: /^https$/ }) }),
  );
  const app = initializeApp();
  const firestore = getFirestore(app);
  return {
    ...createAccountServices(),
    ...createModerationServices(),
    ...createNotificationServices(),
    ...createPremiumServices(),
    firestore,
    auth: getAuth(app),
    clock: { getTime: Date.now },
    mediaStorage: createFirestoreMediaStorage(firestore),
    webUrl: new URL(WEB_URL).origin,
  };
}

const getServices = once(createProductionServices);

// Cloud Run sets K_SERVICE. Checking the settings as an instance starts makes a bad deployment fail, not its first request.
if (process.env.K_SERVICE) getServices();

// Firebase deploys each property of the CommonJS exports as one function.
module.exports = createFunctions(getServices);
