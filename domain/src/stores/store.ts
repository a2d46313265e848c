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

/** What one receipt's header says of its store. */
export const printedStoreSchema = z.object({
  name: storeNameSchema.nullable(),
  address: storeAddressSchema,
  /** Null when the receipt does not show the city. */
  cityId: idSchema.nullable(),
  /** The IBGE code of the access key's state, or else of the CEP's. */
  stateId: z.string().length(2).nullable().default(null),
  cepPrefix: z.string().length(5).nullable(),
});
export type PrintedStore = z.infer<typeof printedStoreSchema>;

export const storeTextsSchema = storeSummarySchema.pick({
  name: true,
  address: true,
});
export type StoreTexts = z.infer<typeof storeTextsSchema>;

/** What became of a typed name or address and of a pin; null when there was none. */
export const storeOutcomesSchema = z.object({
  /** `pending` shows to its author alone until a second user or a moderator agrees. */
  nameOutcome: z.enum(["applied", "pending", "otherStore"]).nullable(),
  /** `locked` when the pin is confirmed, and `otherStore` when the receipt has another tax id. */
  pinOutcome: z.enum(["applied", "locked", "otherStore"]).nullable(),
});
export type StoreOutcomes = z.infer<typeof storeOutcomesSchema>;
export const NO_STORE_OUTCOMES: StoreOutcomes = {
  nameOutcome: null,
  pinOutcome: null,
};

/** The store that the user chose in Review. `pin` is a location that the user confirmed on the map. */
export const storeChoiceSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("existing"),
    storeId: idSchema,
    correction: storeTextsSchema.nullish(),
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
