import type { Services } from "@/services/services";

import { createBrowserAccountServices } from "./accounts/browser";
import { createBrowserCoreServices } from "./core/browser";
import { createBrowserListServices } from "./lists/browser";
import { createBrowserMapServices } from "./map/browser";
import { createBrowserNotificationServices } from "./notifications/browser";
import { createBrowserPremiumServices } from "./premium/browser";
import { createBrowserPrivacyServices } from "./privacy/browser";
import { createBrowserScanServices } from "./scan/browser";
import { createBrowserShellServices } from "./shell/browser";

export function createBrowserServices(): Services {
  const core = createBrowserCoreServices();
  return {
    ...core,
    ...createBrowserAccountServices(core),
    ...createBrowserListServices(core),
    ...createBrowserMapServices(core),
    ...createBrowserNotificationServices(core),
    ...createBrowserPremiumServices(core),
    ...createBrowserPrivacyServices(),
    ...createBrowserScanServices(core),
    ...createBrowserShellServices(core),
  };
}
