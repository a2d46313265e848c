import { z } from "zod";

import { idSchema, priceCentsSchema, timestampSchema } from "../primitives";

export const ANDROID_CHANNEL_ID = "default";

/** What a notification says and opens. `targetId` is the id of the receipt, the product or the list. */
const notificationContentSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("receiptReady"),
    targetId: idSchema,
    storeName: z.string().nullable(),
    lineCount: z.int().nonnegative(),
  }),
  z.object({
    type: z.literal("priceDrop"),
    targetId: idSchema,
    productName: z.string(),
    storeName: z.string(),
    unitPriceCents: priceCentsSchema,
    /** Null when the product's own alert fired. */
    listName: z.string().nullable(),
  }),
  z.object({
    type: z.literal("listInvite"),
    targetId: idSchema,
    inviteCode: idSchema,
    inviterName: z.string(),
    listName: z.string(),
  }),
]);
export type NotificationContent = z.infer<typeof notificationContentSchema>;

export const notificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    sentAt: timestampSchema,
    expiresAt: timestampSchema,
    read: z.boolean(),
  })
  .and(notificationContentSchema);
export type Notification = z.infer<typeof notificationSchema>;
