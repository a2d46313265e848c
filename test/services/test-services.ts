import type { Services } from "@/services/services";

import { createTestAccountServices } from "./accounts";
import { createTestCoreServices } from "./core";
import { createTestListServices } from "./lists";
import { createTestMapServices } from "./map";
import { createTestNotificationServices } from "./notifications";
import { createTestPremiumServices } from "./premium";
import { createTestPrivacyServices } from "./privacy";
import { createTestScanServices } from "./scan";
import { createTestShellServices } from "./shell";

export function createTestServices(): Services {
  const core = createTestCoreServices();
  return {
    ...core,
    ...createTestAccountServices(core),
    ...createTestListServices(core),
    ...createTestMapServices(core),
    ...createTestNotificationServices(core),
    ...createTestPremiumServices(core),
    ...createTestPrivacyServices(core),
    ...createTestScanServices(core),
    ...createTestShellServices(core),
  };
}
