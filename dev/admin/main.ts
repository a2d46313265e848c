import { initializeApp } from "firebase/app";
import { connectAuthEmulator } from "firebase/auth";
import { connectFunctionsEmulator } from "firebase/functions";

import { createBackend } from "../../admin/src/api/backend";
import { renderPage } from "../../admin/src/render-page";
import { getPorts, PROJECT_ID } from "../stack/addresses";

// The Functions emulator serves this page.
const { hostname, port } = window.location;
const ports = getPorts(Number(port) - getPorts(0).functions);

const backend = createBackend(
  initializeApp({ projectId: PROJECT_ID, apiKey: "emulator" }),
);
connectAuthEmulator(backend.auth, `http://${hostname}:${ports.auth}`, {
  disableWarnings: true,
});
connectFunctionsEmulator(backend.functions, hostname, ports.functions);
renderPage(backend);
