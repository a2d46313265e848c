import { appendFileSync, existsSync, mkdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import type {
  PushMessage,
  PushSender,
} from "@notinha/functions/notifications/push-sender";
import type { NotificationServices } from "@notinha/functions/notifications/services";

import type { StandInOptions } from "./stand-in-options";

/** The stand-in refuses this token, as APNs and FCM refuse that of an uninstalled app. */
export const INVALID_PUSH_TOKEN = "invalid-token";

export type RecordedPush = PushMessage & { token: string };

function getPushLogPath(dataDirectory: string): string {
  return join(dataDirectory, "pushes.jsonl");
}

/** Returns every recorded push, oldest first. */
export function readRecordedPushes(dataDirectory: string): RecordedPush[] {
  const path = getPushLogPath(dataDirectory);
  if (!existsSync(path)) return [];
  const lines = readFileSync(path, "utf8").trim().split("\n");
  return lines.map((line) => JSON.parse(line));
}

export function createNotificationStandIns({
  dataDirectory,
}: StandInOptions): NotificationServices {
  const recordingSender: PushSender = {
    async send(token, message) {
      if (token === INVALID_PUSH_TOKEN) return "invalidToken";
      mkdirSync(dataDirectory, { recursive: true });
      appendFileSync(
        getPushLogPath(dataDirectory),
        `${JSON.stringify({ token, ...message })}\n`,
      );
      return "sent";
    },
  };
  return { pushSenders: { ios: recordingSender, android: recordingSender } };
}
