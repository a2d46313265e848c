import type { CoreServices } from "../core/types";
import type { NotificationServices } from "./types";

export function createNotificationServices(
  _core: CoreServices,
): NotificationServices {
  return {};
}
