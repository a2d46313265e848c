import type { Notification } from "@notinha/domain/notifications/notification";
import type { FunctionServices } from "@notinha/functions/core/services";
import { getNotificationCollection } from "@notinha/functions/notifications/collections";

export async function listNotifications(
  { firestore }: Pick<FunctionServices, "firestore">,
  userId: string,
): Promise<Notification[]> {
  const { docs } = await getNotificationCollection(firestore)
    .where("userId", "==", userId)
    .get();
  return docs.map((snapshot) => snapshot.data());
}
