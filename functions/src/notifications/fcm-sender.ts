import { ANDROID_CHANNEL_ID } from "@notinha/domain/notifications/notification";
import { z } from "zod";

import type { GetAccessToken } from "../core/google-access-token";
import {
  PUSH_TIMEOUT_MS,
  type PushSender,
} from "../core/service-types/notifications";

type FcmOptions = {
  baseUrl: string;
  projectId: string;
  getAccessToken: GetAccessToken;
};

const INVALID_TOKEN_CODES = ["UNREGISTERED", "SENDER_ID_MISMATCH"];

const errorResponseSchema = z.object({
  error: z.object({
    details: z.array(z.object({ errorCode: z.string().optional() })),
  }),
});

async function readErrorCode(response: Response): Promise<string | undefined> {
  const body = await response.json().catch(() => null);
  const details = errorResponseSchema.safeParse(body).data?.error.details;
  return details?.find(({ errorCode }) => errorCode)?.errorCode;
}

export function createFcmSender({
  baseUrl,
  projectId,
  getAccessToken,
}: FcmOptions): PushSender {
  return {
    async send(token, { title, body, notificationId, link }) {
      // expo-notifications displays a data message that has these keys, and parses `body` as its data.
      const data = {
        title,
        message: body,
        channelId: ANDROID_CHANNEL_ID,
        body: JSON.stringify({ notificationId, link }),
      };
      const response = await fetch(
        `${baseUrl}/v1/projects/${projectId}/messages:send`,
        {
          method: "POST",
          headers: {
            authorization: `Bearer ${await getAccessToken()}`,
            "content-type": "application/json",
          },
          body: JSON.stringify({
            message: { token, data, android: { priority: "high" } },
          }),
          signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
        },
      );
      if (response.ok) return "sent";
      const errorCode = await readErrorCode(response);
      if (errorCode && INVALID_TOKEN_CODES.includes(errorCode))
        return "invalidToken";
      throw new Error(`FCM returned status ${response.status} (${errorCode})`);
    },
  };
}
