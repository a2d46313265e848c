import { initializeApp } from "firebase/app";
import { connectAuthEmulator, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";

import { createFirebaseClient } from "@/services/core/firebase-client";
import type { FirebaseClient } from "@/services/core/types";

import {
  getFunctionsUrl,
  getPorts,
  PROJECT_ID,
  type StackAddress,
} from "../../stack/addresses";

export function createEmulatorClient(
  address: StackAddress,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const { host } = address;
  const ports = getPorts(address.port);
  const app = initializeApp(
    { projectId: PROJECT_ID, apiKey: "emulator" },
    appName,
  );
  const client = createFirebaseClient(app, persistence);
  connectAuthEmulator(client.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(client.firestore, host, ports.firestore);
  connectFunctionsEmulator(client.functions, host, ports.functions);
  return { ...client, functionsUrl: getFunctionsUrl(address) };
}
