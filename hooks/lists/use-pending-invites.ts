import { INVITE_LIFETIME_MS } from "@notinha/domain/lists/invite";
import type { Notification } from "@notinha/domain/notifications/notification";
import { uniqBy } from "es-toolkit";

import { useServices } from "@/services/services-context";

import { useLists } from "./use-lists";
import { useNotifications } from "../notifications/use-notifications";

/** Returns the newest unread, unexpired invite notification of each list that the user is not a member of. */
export function usePendingInvites(): Notification[] {
  const { clock } = useServices();
  const { data: notifications = [] } = useNotifications();
  const { data: lists } = useLists();
  if (!lists) return [];

  const oldestSentAt = clock.getTime() - INVITE_LIFETIME_MS;
  const invites = notifications.filter(
    ({ type, read, sentAt, targetId }) =>
      type === "listInvite" &&
      !read &&
      sentAt > oldestSentAt &&
      !lists.some(({ id }) => id === targetId),
  );
  return uniqBy(invites, ({ targetId }) => targetId);
}
