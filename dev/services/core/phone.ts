import { createAuthPersistence } from "@/services/core/auth-persistence";
import { requestDeviceConfirmation } from "@/services/core/confirmation";
import { deviceConnectivity } from "@/services/core/connectivity";
import { deviceFileStorage } from "@/services/core/file-storage";
import type { CoreServices } from "@/services/core/types";

import { getWebUrl } from "../../stack/addresses";
import { devClock } from "./clock";
import { addConnectivitySwitch } from "./connectivity";
import { createEmulatorClient } from "./emulator-client";
import { stackAddress } from "./stack";

export function createPhoneCoreServices(): CoreServices {
  return {
    firebase: createEmulatorClient(stackAddress, createAuthPersistence()),
    fileStorage: deviceFileStorage,
    connectivity: addConnectivitySwitch(deviceConnectivity),
    clock: devClock,
    requestConfirmation: requestDeviceConfirmation,
    webUrl: getWebUrl(stackAddress),
  };
}
