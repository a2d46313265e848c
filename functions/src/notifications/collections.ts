import { notificationSchema } from "@notinha/domain/notifications/notification";

import { defineCollection } from "../core/collection";

export const getNotificationCollection = defineCollection(
  "notifications",
  notificationSchema,
);
