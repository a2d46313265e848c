import { coordinatesSchema } from "@notinha/domain/geography/area";
import { idSchema, timestampSchema } from "@notinha/domain/primitives";
import { storeSummarySchema } from "@notinha/domain/stores/store";
import { z } from "zod";

import { defineCollection } from "../core/collection";

const storeSchema = storeSummarySchema.extend({
  taxId: z.string().nullable(),
  /** Set by two agreeing users or by a moderator. Only a moderator moves a confirmed pin. */
  isPinConfirmed: z.boolean(),
  /** False while the store has no price. The document stays, so that a draft that names it can still be published. */
  isListed: z.boolean().default(true),
  /** Known from an operator's import, and therefore listed without prices. */
  isImported: z.boolean().default(false),
  /** The receipt and the user that created the store, until that account is deleted. */
  createdFrom: idSchema.nullable(),
  creatorId: idSchema.nullable(),
  createdAt: timestampSchema,
});
export type Store = z.infer<typeof storeSchema>;

export const getStoreCollection = defineCollection("stores", storeSchema);

/** One page of the stores in a geohash cell; see store-cells.ts. */
export const getStoreCellCollection = defineCollection(
  "storeCells",
  z.object({
    cellId: z.string(),
    pageIndex: z.int(),
    cityIds: z.array(idSchema),
    storesJson: z.string(),
  }),
);

/** Where a user last placed a store's pin. */
export const getPinVoteCollection = defineCollection(
  "pinVotes",
  coordinatesSchema.extend({
    storeId: idSchema,
    userId: idSchema,
    createdAt: timestampSchema,
  }),
);
