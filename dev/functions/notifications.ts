import { join } from "node:path";

import type {
  NotificationServices,
  PushMessage,
  PushSender,
} from "@notinha/functions/core/service-types/notifications";

import { appendJsonLine, readJsonLines } from "./json-lines";

/** The stand-in refuses this token, as APNs and FCM refuse that of an uninstalled app. */
export const INVALID_PUSH_TOKEN = "invalid-token";

export type RecordedPush = PushMessage & { token: string };

const PUSH_LOG_FILE_NAME = "pushes.jsonl";

/** Returns every recorded push, oldest first. */
export function readRecordedPushes(dataDirectory: string): RecordedPush[] {
  return readJsonLines(join(dataDirectory, PUSH_LOG_FILE_NAME));
}

export function createNotificationStandIns(
  dataDirectory: string,
): NotificationServices {
  const recordingSender: PushSender = {
    async send(token, message) {
      if (token === INVALID_PUSH_TOKEN) return "invalidToken";
      appendJsonLine(join(dataDirectory, PUSH_LOG_FILE_NAME), {
        token,
        ...message,
      });
      return "sent";
    },
  };
  return { pushSenders: { ios: recordingSender, android: recordingSender } };
}
