import { z } from "zod";

import { idSchema, priceCentsSchema, timestampSchema } from "../primitives";
import { saleUnitSchema } from "../products/product";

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
    unit: saleUnitSchema.default("un"),
    /** The threshold that the price is below, which it can reach by rising. Null for a drop. */
    thresholdPriceCents: priceCentsSchema.nullable().default(null),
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
