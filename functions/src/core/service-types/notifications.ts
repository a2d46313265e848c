import type { NotificationText } from "@notinha/domain/notifications/notification-text";
import type { PushPlatform } from "@notinha/domain/notifications/operations";
import { milliseconds } from "date-fns";

export const PUSH_TIMEOUT_MS = milliseconds({ seconds: 10 });

export type PushMessage = NotificationText & {
  notificationId: string;
  /** In the format of `formatNotificationLink`. */
  link: string;
};

/** `invalidToken` means that the token will never work again. Any other failure is thrown. */
type PushResult = "sent" | "invalidToken";

export type PushSender = {
  send: (token: string, message: PushMessage) => Promise<PushResult>;
};

export type NotificationServices = {
  /** Null for a platform that is not configured. */
  pushSenders: Record<PushPlatform, PushSender | null>;
};
