import { browserLocalPersistence } from "firebase/auth";

import type { Connectivity, CoreServices } from "@/services/core/types";

import { getWebUrl } from "../../stack/addresses";
import { requestBrowserConfirmation } from "./browser-confirmation";
import { browserFileStorage } from "./browser-file-storage";
import { devClock } from "./clock";
import { addConnectivitySwitch } from "./connectivity";
import { createEmulatorClient } from "./emulator-client";
import { stackAddress } from "./stack";

/** `navigator.onLine` is false on a machine without a network, where the emulators are still reachable, so only its changes count. */
const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const options = { signal: controller.signal };
    window.addEventListener("online", () => listener(true), options);
    window.addEventListener("offline", () => listener(false), options);
    listener(true);
    return () => controller.abort();
  },
};

export function createBrowserCoreServices(): CoreServices {
  return {
    firebase: createEmulatorClient(stackAddress, browserLocalPersistence),
    fileStorage: browserFileStorage,
    connectivity: addConnectivitySwitch(browserConnectivity),
    clock: devClock,
    requestConfirmation: requestBrowserConfirmation,
    webUrl: getWebUrl(stackAddress),
  };
}
