import { createBrowserAccountServices } from "@/dev/services/accounts/browser";
import { createFakeNotificationServices } from "@/dev/services/notifications/push-fake";
import type { Services } from "@/services/services";

import { createTestCoreServices } from "./core";
import { createTestListServices } from "./lists";
import { createTestMapServices } from "./map";
import { createFakePremiumServices } from "./premium";
import { createTestPrivacyServices } from "./privacy";
import { createTestScanServices } from "./receipts";
import { createTestShellServices } from "./shell";

export function createTestServices(): Services {
  const core = createTestCoreServices();
  return {
    ...core,
    ...createBrowserAccountServices(core),
    ...createTestListServices(),
    ...createTestMapServices(),
    ...createFakeNotificationServices(),
    ...createFakePremiumServices(core),
    ...createTestPrivacyServices(),
    ...createTestScanServices(core),
    ...createTestShellServices(),
  };
}
