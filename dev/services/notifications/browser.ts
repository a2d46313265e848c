import type { CoreServices } from "@/services/core/types";
import type { NotificationServices } from "@/services/notifications/types";

export function createBrowserNotificationServices(
  _core: CoreServices,
): NotificationServices {
  return {};
}
