import { z } from "zod";

import { coordinatesSchema } from "../geography/area";
import { idSchema } from "../primitives";
import { createTextSchema } from "../text";

export const MAX_STORE_NAME_LENGTH = 80;
export const MAX_STORE_ADDRESS_LENGTH = 200;

export const storeNameSchema = createTextSchema(MAX_STORE_NAME_LENGTH).min(1);
export const storeAddressSchema = createTextSchema(MAX_STORE_ADDRESS_LENGTH);

export const locationPrecisionSchema = z.enum([
  "exact",
  "street",
  "neighborhood",
  "city",
]);
export type LocationPrecision = z.infer<typeof locationPrecisionSchema>;

/** The public fields of a store. */
export const storeSummarySchema = coordinatesSchema.extend({
  id: idSchema,
  name: storeNameSchema,
  address: storeAddressSchema,
  cityId: idSchema,
  locationPrecision: locationPrecisionSchema,
});
export type StoreSummary = z.infer<typeof storeSummarySchema>;

/** A store as the server reads it from a cell. `chainId` is the root of its CNPJ, when that is known. */
export type AreaStore = StoreSummary & { chainId: string | null };

/** The store proposed for a receipt. `id` is null for a store that publishing would create. */
export const storeMatchSchema = storeSummarySchema.extend({
  id: idSchema.nullable(),
});
export type StoreMatch = z.infer<typeof storeMatchSchema>;

/** The store that the user chose in Review. `pin` is a location that the user confirmed on the map. */
export const storeChoiceSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("existing"),
    storeId: idSchema,
    pin: coordinatesSchema.nullable(),
  }),
  z.object({
    type: z.literal("new"),
    name: storeNameSchema,
    address: storeAddressSchema,
    cityId: idSchema,
    pin: coordinatesSchema.nullable(),
  }),
]);
export type StoreChoice = z.infer<typeof storeChoiceSchema>;
