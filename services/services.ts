import type { AccountServices } from "./accounts/types";
import type { CoreServices } from "./core/types";
import type { ListServices } from "./lists/types";
import type { MapServices } from "./map/types";
import type { NotificationServices } from "./notifications/types";
import type { PremiumServices } from "./premium/types";
import type { PrivacyServices } from "./privacy/types";
import type { ScanServices } from "./receipts/types";
import type { ShellServices } from "./shell/types";

/** Everything that needs a device or an outside service. The entry point decides the implementations. */
export type Services = CoreServices &
  AccountServices &
  ListServices &
  MapServices &
  NotificationServices &
  PremiumServices &
  PrivacyServices &
  ScanServices &
  ShellServices;
