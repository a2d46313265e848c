import type { notificationOperations } from "@notinha/domain/notifications/operations";

import type { Feature } from "../core/feature";

export const notificationFeature: Feature<typeof notificationOperations> = {
  handlers: {},
};
