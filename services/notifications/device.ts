import { ANDROID_CHANNEL_ID } from "@notinha/domain/notifications/notification";
import { pushRegistrationSchema } from "@notinha/domain/notifications/operations";
import * as Notifications from "expo-notifications";

import { i18n } from "@/libs/i18n/i18n";

import type { NotificationServices, Push, PushPermission } from "./types";

/** Android reports a permission that it has never asked for as denied, but still lets the app ask. */
async function getPushPermission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

const push: Push = {
  async register({ shouldPrompt }) {
    // Android shows neither the prompt nor a push before the channel exists. iOS ignores the call.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t("notifications:channelName"),
      importance: Notifications.AndroidImportance.HIGH,
    });
    const { granted } = await (shouldPrompt
      ? Notifications.requestPermissionsAsync()
      : Notifications.getPermissionsAsync());
    if (!granted) return null;
    const { type, data } = await Notifications.getDevicePushTokenAsync();
    return pushRegistrationSchema.parse({ platform: type, token: data });
  },

  onReceive(listener) {
    const subscription = Notifications.addNotificationReceivedListener(
      ({ request }) => listener(request.content.data),
    );
    return () => subscription.remove();
  },

  onOpen(listener) {
    let reportedId: string | null = null;
    function reportResponse({
      notification: { request },
    }: Notifications.NotificationResponse): void {
      // The tap that launched the app can be both the last response and an event.
      if (request.identifier === reportedId) return;
      reportedId = request.identifier;
      Notifications.clearLastNotificationResponse();
      listener(request.content.data);
    }
    const subscription =
      Notifications.addNotificationResponseReceivedListener(reportResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) reportResponse(lastResponse);
    return () => subscription.remove();
  },
};

async function revokePushToken(): Promise<void> {
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}

export function createNotificationServices(): NotificationServices {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return { push, getPushPermission, revokePushToken };
}
