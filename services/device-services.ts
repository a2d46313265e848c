import { createAccountServices } from "./accounts/device";
import { createCoreServices } from "./core/device";
import { createListServices } from "./lists/device";
import { createMapServices } from "./map/device";
import { createNotificationServices } from "./notifications/device";
import { createPremiumServices } from "./premium/device";
import { createPrivacyServices } from "./privacy/device";
import { createScanServices } from "./receipts/device";
import type { Services } from "./services";
import { createShellServices } from "./shell/device";

export function createDeviceServices(): Services {
  const core = createCoreServices();
  return {
    ...core,
    ...createAccountServices(),
    ...createListServices(core),
    ...createMapServices(core),
    ...createNotificationServices(),
    ...createPremiumServices(core),
    ...createPrivacyServices(),
    ...createScanServices(core),
    ...createShellServices(),
  };
}
