import { FUNCTIONS_REGION } from "@notinha/domain/deployment";
import { mapValues } from "es-toolkit";

/** The `demo-` prefix keeps the Firebase CLI and SDKs from contacting a real project. */
export const PROJECT_ID = "demo-notinha";

export const DEFAULT_DEV_PORT = 8081;
export const DEFAULT_TEST_PORT = 8101;
export const DEFAULT_BENCHMARK_PORT = 8121;

const PORT_OFFSETS = {
  app: 0,
  auth: 1,
  firestore: 2,
  functions: 3,
  smtp: 4,
  firestoreWebSocket: 5,
  hub: 6,
  logging: 7,
  eventarc: 8,
  tasks: 9,
};

type Ports = Record<keyof typeof PORT_OFFSETS, number>;

/** The address of the server that serves the app. The stack's other addresses are derived from it. */
export type StackAddress = { host: string; port: number };

export function getPorts(appPort: number): Ports {
  return mapValues(PORT_OFFSETS, (offset) => appPort + offset);
}

export function getFunctionsUrl({ host, port }: StackAddress): string {
  return `http://${host}:${getPorts(port).functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export function getWebUrl(address: StackAddress): string {
  return `${getFunctionsUrl(address)}/handleWebRequest`;
}

export function getControlUrl(address: StackAddress): string {
  return `${getFunctionsUrl(address)}/handleControlRequest`;
}
