import type { NotificationText } from "@notinha/domain/notifications/notification-text";

export const PUSH_TIMEOUT_MS = 10_000;

export type PushMessage = NotificationText & {
  notificationId: string;
  /** In the format of `formatNotificationLink`. */
  link: string;
};

/** `invalidToken` means that the token will never work again. Any other failure is thrown. */
export type PushResult = "sent" | "invalidToken";

export type PushSender = {
  send: (token: string, message: PushMessage) => Promise<PushResult>;
};
