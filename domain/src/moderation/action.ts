import { z } from "zod";

import { coordinatesSchema } from "../geography/area";
import { idSchema, priceCentsSchema, timestampSchema } from "../primitives";
import { nameDismissalSchema } from "./names";

const namedEntitySchema = z.object({ id: idSchema, name: z.string() });

const storeFieldsSchema = coordinatesSchema.extend({
  name: z.string(),
  address: z.string(),
});

/** What a moderator changed, with the names and values of that moment. */
const moderationChangeSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.enum(["hidePrice", "showPrice"]),
    observationId: idSchema,
    productName: z.string(),
    storeName: z.string(),
    unitPriceCents: priceCentsSchema,
  }),
  z.object({
    type: z.literal("editStore"),
    storeId: idSchema,
    before: storeFieldsSchema,
    after: storeFieldsSchema,
  }),
  z.object({
    type: z.literal("renameProduct"),
    product: namedEntitySchema,
    name: z.string(),
  }),
  z.object({
    type: z.literal("mergeProducts"),
    source: namedEntitySchema,
    target: namedEntitySchema,
  }),
  nameDismissalSchema.extend({
    type: z.literal("dismissName"),
    /** The subject's public name; null when it no longer exists. */
    publicName: z.string().nullable(),
  }),
]);
export type ModerationChange = z.infer<typeof moderationChangeSchema>;

/** `moderationActions/{id}`: written before the change, so that no change lacks a record. */
export const moderationActionSchema = z.object({
  id: idSchema,
  moderatorId: idSchema,
  createdAt: timestampSchema,
  change: moderationChangeSchema,
  isCompleted: z.boolean(),
});
export type ModerationAction = z.infer<typeof moderationActionSchema>;
