import type { User } from "@notinha/domain/accounts/user";
import type {
  Notification,
  NotificationContent,
} from "@notinha/domain/notifications/notification";
import {
  formatNotificationLink,
  getNotificationLink,
} from "@notinha/domain/notifications/notification-link";
import { formatNotificationText } from "@notinha/domain/notifications/notification-text";
import { milliseconds } from "date-fns";
import type { Transaction } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";

import type { PreparedWrite } from "../core/collection";
import { findUser } from "../core/users";
import type { FunctionServices } from "../core/services";
import { getNotificationCollection } from "./collections";
import { removePushToken } from "./push-tokens";

const RETENTION_MS = milliseconds({ days: 90 });

type NotificationRequest = NotificationContent & {
  id: string;
  userId: string;
};

type Delivery = { user: User; notification: Notification };

/** Returns null when the notification already exists or the account was deleted. */
export async function prepareNotification(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  request: NotificationRequest,
): Promise<PreparedWrite<Delivery> | null> {
  const reference = getNotificationCollection(firestore).doc(request.id);
  const existing = await transaction.get(reference);
  const user = await findUser(firestore, request.userId, transaction);
  if (existing.exists || !user) return null;

  const sentAt = clock.getTime();
  const notification = {
    ...request,
    sentAt,
    expiresAt: sentAt + RETENTION_MS,
    // A type that the user turned off stays in the list, but raises no badge.
    read: !user.notificationToggles[request.type],
  };
  return {
    result: { user, notification },
    write: () => transaction.create(reference, notification),
  };
}

/** A push failure is logged, not thrown, because the notification is already in the in-app list. */
export async function pushNotification(
  services: FunctionServices,
  { user, notification }: Delivery,
): Promise<void> {
  const { pushToken, pushPlatform, notificationToggles, language } = user;
  if (!pushToken || !pushPlatform || !notificationToggles[notification.type])
    return;
  try {
    const result = await services.pushSenders[pushPlatform]?.send(pushToken, {
      ...formatNotificationText(notification, language),
      notificationId: notification.id,
      link: formatNotificationLink(getNotificationLink(notification)),
    });
    if (result === "invalidToken")
      await removePushToken(services, user.id, pushToken);
  } catch (error) {
    logger.warn("Push delivery failed", {
      pushPlatform,
      reason: String(error),
    });
  }
}

/** Adds the notification to the user's list and pushes it. A repeated `request.id` does nothing. */
export async function sendNotification(
  services: FunctionServices,
  request: NotificationRequest,
): Promise<void> {
  const delivery = await services.firestore.runTransaction(
    async (transaction) => {
      const prepared = await prepareNotification(
        services,
        transaction,
        request,
      );
      prepared?.write();
      return prepared?.result;
    },
  );
  if (delivery) await pushNotification(services, delivery);
}
