import type { PushPlatform } from "@notinha/domain/notifications/operations";
import { z } from "zod";

import { loadConfiguration } from "../core/configuration";
import { createAccessTokenProvider } from "../core/google-access-token";
import { createApnsSender } from "./apns-sender";
import { createFcmSender } from "./fcm-sender";
import type { PushSender } from "./push-sender";

export type NotificationServices = {
  pushSenders: Record<PushPlatform, PushSender>;
};

const configurationSchema = z.object({
  GCLOUD_PROJECT: z.string().min(1),
  APPLICATION_ID: z.string().min(1),
  APPLE_TEAM_ID: z.string().min(1),
  APNS_KEY_ID: z.string().min(1),
  APNS_PRIVATE_KEY: z.string().min(1),
  APNS_URL: z.url().default("https://api.push.apple.com"),
});

export function createNotificationServices(): NotificationServices {
  const configuration = loadConfiguration(configurationSchema);
  return {
    pushSenders: {
      ios: createApnsSender({
        baseUrl: configuration.APNS_URL,
        bundleId: configuration.APPLICATION_ID,
        teamId: configuration.APPLE_TEAM_ID,
        keyId: configuration.APNS_KEY_ID,
        privateKey: configuration.APNS_PRIVATE_KEY,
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
