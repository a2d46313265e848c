import { z } from "zod";

import { itemIdSchema } from "../lists/list-item";
import { idSchema, priceCentsSchema, timestampSchema } from "../primitives";
import { productCategorySchema, saleUnitSchema } from "../products/product";

export const MAX_ALERT_COUNT = 100;

export const alertConditionSchema = z.discriminatedUnion("mode", [
  z.object({
    mode: z.literal("belowThreshold"),
    thresholdPriceCents: priceCentsSchema,
  }),
  z.object({ mode: z.literal("anyDrop"), thresholdPriceCents: z.null() }),
]);
export type AlertCondition = z.infer<typeof alertConditionSchema>;

export const ANY_DROP: AlertCondition = {
  mode: "anyDrop",
  thresholdPriceCents: null,
};

/** The location of the centre of the user's area. Evaluation selects alerts by it, then checks the radius. */
const alertLocationSchema = z.object({
  cellId: z.string().nullable(),
  cityId: idSchema.nullable(),
});
export type AlertLocation = z.infer<typeof alertLocationSchema>;

const alertTargetSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("product"),
    id: idSchema,
    name: z.string(),
    category: productCategorySchema,
    unit: saleUnitSchema,
  }),
  z.object({ type: z.literal("list"), id: idSchema, name: z.string() }),
]);
export type AlertTarget = z.infer<typeof alertTargetSchema>;

/** Watches one product, or every item of a list. */
export const alertSchema = alertLocationSchema.extend({
  id: idSchema,
  userId: idSchema,
  target: alertTargetSchema,
  productIds: z.array(idSchema),
  /** A list's any-brand items, which also match the products that are created later. */
  anyBrandItemIds: z.array(itemIdSchema).default([]),
  condition: alertConditionSchema,
  /** The user's choice. A lapse of Premium pauses alerts without changing it. */
  active: z.boolean(),
  createdAt: timestampSchema,
  lastNotifiedAt: timestampSchema.nullable(),
});
export type Alert = z.infer<typeof alertSchema>;

/** The fields that copy the watched product or list. */
export type AlertTargetFields = Pick<
  Alert,
  "target" | "productIds" | "anyBrandItemIds"
>;

/** `previousLowestCents` is null when the area had no current price, so that nothing can have dropped. */
export function isConditionMet(
  condition: AlertCondition,
  unitPriceCents: number,
  previousLowestCents: number | null,
): boolean {
  const limitCents =
    condition.mode === "belowThreshold"
      ? condition.thresholdPriceCents
      : previousLowestCents;
  return limitCents !== null && unitPriceCents < limitCents;
}
