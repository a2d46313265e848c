import type { CoreServices } from "@/services/core/types";
import type { NotificationServices } from "@/services/notifications/types";

export function createTestNotificationServices(
  _core: CoreServices,
): NotificationServices {
  return {};
}
