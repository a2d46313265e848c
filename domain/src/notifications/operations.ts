import { z } from "zod";

import { emptySchema, type OperationContracts } from "../operation";
import { idSchema } from "../primitives";

/** The length of the in-app list. */
export const MAX_NOTIFICATION_COUNT = 100;

/** An APNs token is hexadecimal, and an FCM token is base64url with a colon. */
const pushTokenSchema = z.string().regex(/^[\w:-]{1,1024}$/);

export const pushRegistrationSchema = z.object({
  platform: z.enum(["ios", "android"]),
  token: pushTokenSchema,
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;
export type PushPlatform = PushRegistration["platform"];

export const notificationOperations = {
  registerPushToken: {
    access: "user",
    input: pushRegistrationSchema,
    output: emptySchema,
  },
  unregisterPushToken: {
    access: "user",
    input: z.object({ token: pushTokenSchema }),
    output: emptySchema,
  },
  markNotificationsRead: {
    access: "user",
    input: z.object({
      notificationIds: z.array(idSchema).max(MAX_NOTIFICATION_COUNT),
    }),
    output: emptySchema,
  },
} satisfies OperationContracts;
