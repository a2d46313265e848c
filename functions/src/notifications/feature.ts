import type { notificationOperations } from "@notinha/domain/notifications/operations";

import { createExpiryTask } from "../core/expiry";
import type { Feature } from "../core/feature";
import { getNotificationCollection } from "./collections";
import { markNotificationsRead } from "./mark-notifications-read";
import { registerPushToken, unregisterPushToken } from "./push-tokens";

export const notificationFeature: Feature<typeof notificationOperations> = {
  handlers: { registerPushToken, unregisterPushToken, markNotificationsRead },
  maintenanceTasks: [createExpiryTask(getNotificationCollection)],
};
