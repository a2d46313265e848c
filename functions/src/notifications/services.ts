export type NotificationServices = object;

export function createNotificationServices(): NotificationServices {
  return {};
}
