import type { NotificationServices } from "@notinha/functions/notifications/services";

import type { StandInOptions } from "./stand-in-options";

export function createNotificationStandIns(
  _options: StandInOptions,
): NotificationServices {
  return {};
}
