import { FUNCTIONS_REGION } from "@notinha/domain/deployment";
import type { FirebaseApp } from "firebase/app";
import { initializeAuth, type Persistence } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";

import type { FirebaseClient } from "./types";

export function createFirebaseClient(
  app: FirebaseApp,
  persistence: Persistence,
): FirebaseClient {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl: `https://${FUNCTIONS_REGION}-${app.options.projectId}.cloudfunctions.net`,
  };
}
