import type { notificationOperations } from "@notinha/domain/notifications/operations";

import { getDocumentsById } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { getNotificationCollection } from "./collections";

export const markNotificationsRead: OperationHandler<
  typeof notificationOperations.markNotificationsRead
> = async ({ firestore }, user, { notificationIds }) => {
  const collection = getNotificationCollection(firestore);
  await firestore.runTransaction(async (transaction) => {
    const notifications = await getDocumentsById(
      collection,
      notificationIds,
      transaction,
    );
    for (const notification of notifications.values()) {
      if (notification.userId === user.id && !notification.read)
        transaction.set(collection.doc(notification.id), {
          ...notification,
          read: true,
        });
    }
  });
  return {};
};
