import {
  type Notification,
  notificationSchema,
} from "@notinha/domain/notifications/notification";
import { MAX_NOTIFICATION_COUNT } from "@notinha/domain/notifications/operations";
import { collection, limit, orderBy, query, where } from "firebase/firestore";

import type { FirebaseClient } from "@/services/core/types";

import { createQuerySubscription, type Subscription } from "./subscriptions";

export function createNotificationsSubscription(
  { firestore }: FirebaseClient,
  userId: string,
): Subscription<Notification[]> {
  return createQuerySubscription(
    query(
      collection(firestore, "notifications"),
      where("userId", "==", userId),
      orderBy("sentAt", "desc"),
      limit(MAX_NOTIFICATION_COUNT),
    ),
    notificationSchema,
  );
}
