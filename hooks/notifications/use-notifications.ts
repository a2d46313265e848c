import type { Notification } from "@notinha/domain/notifications/notification";
import type { NotificationLink } from "@notinha/domain/notifications/notification-link";
import { formatNotificationLink } from "@notinha/domain/notifications/notification-link";
import { type Href, useFocusEffect, useRouter, useSegments } from "expo-router";
import { useCallback, useEffect, useRef } from "react";

import { createNotificationsSubscription } from "@/api/notifications";
import { useServices } from "@/services/services-context";

import { useInvalidateResources } from "../core/use-invalidate-resources";
import { useOperationMutation } from "../core/use-operation";
import { type RemoteData, useSubscription } from "../core/use-subscription";
import { useUser } from "../accounts/use-user";

/** Newest first. */
export function useNotifications(): RemoteData<Notification[]> {
  const { firebase } = useServices();
  const { id: userId } = useUser();
  return useSubscription(
    "notifications",
    [userId],
    createNotificationsSubscription(firebase, userId),
  );
}

function listUnreadIds(notifications: Notification[] = []): string[] {
  return notifications.filter(({ read }) => !read).map(({ id }) => id);
}

export function useUnreadNotificationCount(): number {
  return listUnreadIds(useNotifications().data).length;
}

/** Marks `notifications` read when the user leaves the screen, so that they stay highlighted until then. */
export function useMarkReadOnLeave(
  notifications: Notification[] | undefined,
): void {
  const { mutate: markRead } = useOperationMutation("markNotificationsRead");
  const unreadIds = useRef<string[]>([]);
  useEffect(() => {
    unreadIds.current = listUnreadIds(notifications);
  }, [notifications]);

  useFocusEffect(
    useCallback(
      () => () => {
        if (unreadIds.current.length > 0)
          markRead({ notificationIds: unreadIds.current });
      },
      [markRead],
    ),
  );
}

/** Returns a function that marks a notification read and opens its link. */
export function useOpenNotification(): (
  notificationId: string,
  link: NotificationLink,
) => void {
  const router = useRouter();
  const { mutate: markRead } = useOperationMutation("markNotificationsRead");
  const invalidateResources = useInvalidateResources();
  const isModalOpen = useSegments().some(
    (segment) => segment === "(sheets)" || segment === "paywall",
  );
  return (notificationId, link) => {
    markRead({ notificationIds: [notificationId] });
    // Cached prices predate a price drop.
    if (link.screen === "product") void invalidateResources(["prices"]);
    const href = `/${formatNotificationLink(link)}` as Href;
    // iOS would push the screen beneath the open sheet.
    if (isModalOpen) router.replace(href);
    else router.push(href);
  };
}
