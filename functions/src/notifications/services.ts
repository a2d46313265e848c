import { createAccessTokenProvider } from "../core/google-access-token";
import type { ProductionConfiguration } from "../production-configuration";
import { createApnsSender } from "./apns-sender";
import { createFcmSender } from "./fcm-sender";
import type { NotificationServices } from "../core/service-types/notifications";

export function createNotificationServices(
  configuration: ProductionConfiguration,
): NotificationServices {
  const { ios } = configuration;
  return {
    pushSenders: {
      ios:
        ios &&
        createApnsSender({
          baseUrl: ios.APNS_URL,
          bundleId: configuration.APPLICATION_ID,
          teamId: ios.APPLE_TEAM_ID,
          keyId: ios.APNS_KEY_ID,
          privateKey: ios.APNS_PRIVATE_KEY,
          clock: { getTime: Date.now },
        }),
      android: createFcmSender({
        baseUrl: "https://fcm.googleapis.com",
        projectId: configuration.GCLOUD_PROJECT,
        getAccessToken: createAccessTokenProvider(
          "https://www.googleapis.com/auth/firebase.messaging",
        ),
      }),
    },
  };
}
