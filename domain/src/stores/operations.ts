import { z } from "zod";

import { areaSchema } from "../geography/area";
import type { OperationContracts } from "../operation";
import { idSchema } from "../primitives";
import {
  storeAddressSchema,
  storeNameSchema,
  storeSummarySchema,
} from "./store";

export const MAX_STORE_RESULT_COUNT = 30;
export const MAX_STORE_QUERY_LENGTH = 80;

export const STORE_ERROR_CODES = ["pinOutsideCity"] as const;

export const storeOperations = {
  /** Searches names and addresses within the largest radius of `area`. An empty query returns the nearest stores. */
  searchStores: {
    access: "user",
    dependsOn: ["stores"],
    input: z.object({
      query: z.string().max(MAX_STORE_QUERY_LENGTH),
      area: areaSchema,
    }),
    output: z.object({ stores: z.array(storeSummarySchema) }),
  },
  /** Returns where the pin of a new store starts. */
  geocodeStore: {
    access: "user",
    input: z.object({
      name: storeNameSchema.nullable(),
      address: storeAddressSchema,
      cityId: idSchema,
    }),
    output: storeSummarySchema.pick({
      lat: true,
      lng: true,
      locationPrecision: true,
    }),
  },
} satisfies OperationContracts;
