import { createCoreServices } from "./core/device";
import { createAccountServices } from "./accounts/device";
import { createListServices } from "./lists/device";
import { createMapServices } from "./map/device";
import { createNotificationServices } from "./notifications/device";
import { createPremiumServices } from "./premium/device";
import { createPrivacyServices } from "./privacy/device";
import { createScanServices } from "./scan/device";
import { createShellServices } from "./shell/device";
import type { Services } from "./services";

export function createDeviceServices(): Services {
  const core = createCoreServices();
  return {
    ...core,
    ...createAccountServices(core),
    ...createListServices(core),
    ...createMapServices(core),
    ...createNotificationServices(core),
    ...createPremiumServices(core),
    ...createPrivacyServices(),
    ...createScanServices(core),
    ...createShellServices(core),
  };
}
