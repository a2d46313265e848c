import type { notificationOperations } from "@notinha/domain/notifications/operations";

import { getDocumentsById } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { getNotificationCollection } from "./collections";

export const markNotificationsRead: OperationHandler<
  typeof notificationOperations.markNotificationsRead
> = async ({ firestore }, user, { notificationIds }) => {
  const collection = getNotificationCollection(firestore);
  const notifications = await getDocumentsById(collection, notificationIds);
  const batch = firestore.batch();
  for (const { id, userId, read } of notifications.values()) {
    if (userId === user.id && !read)
      batch.update(collection.doc(id), { read: true });
  }
  await batch.commit();
  return {};
};
