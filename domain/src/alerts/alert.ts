import { uniq } from "es-toolkit";
import { z } from "zod";

import { getKindFamily } from "../lists/item-kind";
import { idSchema, priceCentsSchema, timestampSchema } from "../primitives";
import { describeProduct } from "../products/describe-product";
import { productCategorySchema, saleUnitSchema } from "../products/product";
import { withMigrations } from "../stored-format";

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

export function getKindFields(kinds: string[]): {
  kinds: string[];
  kindFamilies: string[];
} {
  return { kinds: uniq(kinds), kindFamilies: uniq(kinds.map(getKindFamily)) };
}

/** Version 1 watched item ids such as `anyBrand:arroz branco:5000g`. */
function replaceItemIdsWithKinds({
  anyBrandItemIds = [],
  ...fields
}: Record<string, unknown>): unknown {
  const kinds = z
    .array(z.string())
    .parse(anyBrandItemIds)
    .flatMap((id) => describeProduct(id.split(":")[1] ?? "", "un").kind ?? []);
  return { ...fields, ...getKindFields(kinds) };
}

const alertFieldsSchema = alertLocationSchema.extend({
  id: idSchema,
  userId: idSchema,
  target: alertTargetSchema,
  productIds: z.array(idSchema),
  /** Those of a list's any-brand items, which also match the products that are created later. */
  kinds: z.array(z.string()),
  /** Evaluation selects alerts by these, then checks `kinds`. */
  kindFamilies: z.array(z.string()),
  condition: alertConditionSchema,
  /** The user's choice. A lapse of Premium pauses alerts without changing it. */
  active: z.boolean(),
  createdAt: timestampSchema,
  lastNotifiedAt: timestampSchema.nullable(),
});

/** Watches one product, or every item of a list. */
export const alertSchema = withMigrations(alertFieldsSchema, [
  replaceItemIdsWithKinds,
]);
export type Alert = z.infer<typeof alertSchema>;

/** The fields that copy the watched product or list. */
export type AlertTargetFields = Pick<
  Alert,
  "target" | "productIds" | "kinds" | "kindFamilies"
>;

export function isBelowThreshold(
  { thresholdPriceCents }: AlertCondition,
  unitPriceCents: number,
): boolean {
  return thresholdPriceCents !== null && unitPriceCents < thresholdPriceCents;
}
