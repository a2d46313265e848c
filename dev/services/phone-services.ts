import type { Services } from "@/services/services";

import { createPhoneAccountServices } from "./accounts/phone";
import { createPhoneCoreServices } from "./core/phone";
import { createPhoneListServices } from "./lists/phone";
import { createPhoneMapServices } from "./map/phone";
import { createPhoneNotificationServices } from "./notifications/phone";
import { createPhonePremiumServices } from "./premium/phone";
import { createPhonePrivacyServices } from "./privacy/phone";
import { createPhoneScanServices } from "./scan/phone";
import { createPhoneShellServices } from "./shell/phone";

export function createPhoneServices(): Services {
  const core = createPhoneCoreServices();
  return {
    ...core,
    ...createPhoneAccountServices(core),
    ...createPhoneListServices(core),
    ...createPhoneMapServices(core),
    ...createPhoneNotificationServices(core),
    ...createPhonePremiumServices(core),
    ...createPhonePrivacyServices(),
    ...createPhoneScanServices(core),
    ...createPhoneShellServices(core),
  };
}
