import { randomUUID } from "node:crypto";

import { inMemoryPersistence } from "firebase/auth";

import { createEmulatorClient } from "@/dev/services/core/emulator-client";
import { getWebUrl } from "@/dev/stack/addresses";
import { getSwitches, subscribeToSwitches } from "@/dev/switches";
import type { CoreServices } from "@/services/core/types";

import { createMemoryFileStorage } from "../support/memory-file-storage";
import { getTestStackAddress } from "../support/stack-address";

export function createTestCoreServices(): CoreServices {
  const address = getTestStackAddress();
  return {
    firebase: createEmulatorClient(address, inMemoryPersistence, randomUUID()),
    fileStorage: createMemoryFileStorage(),
    connectivity: {
      subscribe(listener) {
        const reportState = () => listener(getSwitches().isOnline);
        reportState();
        return subscribeToSwitches(reportState);
      },
    },
    clock: { getTime: Date.now },
    requestConfirmation: jest.fn(async () => true),
    webUrl: getWebUrl(address),
  };
}
