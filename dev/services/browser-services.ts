import type { Services } from "@/services/services";
import { createFakePremiumServices } from "@/test/services/premium";

import { createBrowserAccountServices } from "./accounts/browser";
import { createBrowserCoreServices } from "./core/browser";
import { createBrowserListServices } from "./lists/browser";
import { createBrowserMapServices } from "./map/browser";
import { createFakeNotificationServices } from "./notifications/push-fake";
import { createBrowserPrivacyServices } from "./privacy/browser";
import { createBrowserScanServices } from "./receipts/browser";
import { createBrowserShellServices } from "./shell/browser";

export function createBrowserServices(): Services {
  const core = createBrowserCoreServices();
  return {
    ...core,
    ...createBrowserAccountServices(core),
    ...createBrowserListServices(),
    ...createBrowserMapServices(),
    ...createFakeNotificationServices(),
    ...createFakePremiumServices(core),
    ...createBrowserPrivacyServices(),
    ...createBrowserScanServices(core),
    ...createBrowserShellServices(),
  };
}
