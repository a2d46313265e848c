import { coordinatesSchema } from "@notinha/domain/geography/area";
import { idSchema, timestampSchema } from "@notinha/domain/primitives";
import {
  printedStoreSchema,
  storeAddressSchema,
  storeNameSchema,
  storeSummarySchema,
} from "@notinha/domain/stores/store";
import { textSourceSchema } from "@notinha/domain/stores/store-texts";
import { z } from "zod";

import { defineCollection } from "../core/collection";

const storeSchema = storeSummarySchema.extend({
  taxId: z.string().nullable(),
  nameSource: textSourceSchema.default("inherited"),
  addressSource: textSourceSchema.default("inherited"),
  /** The latest headers, oldest first. `receiptHash` makes a receipt count once, and links to no user. */
  readings: z
    .array(printedStoreSchema.extend({ receiptHash: z.string() }))
    .default([]),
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

/** A typed name or address that only its author sees yet. A field that the user did not change is null. */
const nameProposalSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  userId: idSchema,
  name: storeNameSchema.nullable(),
  address: storeAddressSchema.nullable(),
  createdAt: timestampSchema,
});
export type NameProposal = z.infer<typeof nameProposalSchema>;

export const getStoreNameProposalCollection = defineCollection(
  "storeNameProposals",
  nameProposalSchema,
);

/** `cityNeighborhoods/{cityId}`: imported centres. São Paulo's 1,950 take about 170 KB. */
export const getCityNeighborhoodCollection = defineCollection(
  "cityNeighborhoods",
  z.object({
    neighborhoods: z.array(
      coordinatesSchema.extend({
        name: z.string(),
        addressCount: z.int().nullable(),
      }),
    ),
  }),
);

/** `cepPrefixes/{five digits}`: an imported centre. A city-wide prefix tells the city, but no location within it. */
const cepCenterSchema = coordinatesSchema.extend({ isCityWide: z.boolean() });
export type CepCenter = z.infer<typeof cepCenterSchema>;

export const getCepPrefixCollection = defineCollection(
  "cepPrefixes",
  cepCenterSchema,
);
