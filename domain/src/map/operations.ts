import { z } from "zod";

import { storeLevelSchema } from "../estimates/store-level";
import { areaSchema } from "../geography/area";
import type { OperationContracts } from "../operation";
import { idSchema, localDateSchema } from "../primitives";
import { saleUnitSchema } from "../products/product";
import { createTextSchema } from "../text";
import { packedStoresSchema } from "./map-store";

export const MAX_NEARBY_STORE_COUNT = 3000;
const MAX_KIND_LENGTH = 100;

/** A kind as the catalogue writes it: "Arroz". */
export const mapKindSchema = createTextSchema(MAX_KIND_LENGTH).min(1);

export const mapOperations = {
  /** Nearest first. `unpackStores` reads the result. */
  listNearbyStores: {
    access: "user",
    dependsOn: ["prices", "stores"],
    input: areaSchema,
    output: packedStoresSchema,
  },
  /** Each store's lowest price for a kind, of any brand, cheapest first. */
  getKindPrices: {
    access: "user",
    dependsOn: ["prices", "products"],
    input: z.object({ kind: mapKindSchema, area: areaSchema }),
    output: z.object({
      /** What the prices are for one of. Null when there is no price. */
      unit: saleUnitSchema.nullable(),
      productNames: z.array(z.string()),
      prices: z.array(
        z.tuple([
          idSchema.describe("storeId"),
          z.int().describe("cents"),
          localDateSchema.describe("observedAt"),
          z.int().describe("index in productNames"),
        ]),
      ),
    }),
  },
  getStoreLevel: {
    access: "user",
    dependsOn: ["prices"],
    input: z.object({ storeId: idSchema }),
    output: z.object({ level: storeLevelSchema.nullable() }),
  },
} satisfies OperationContracts;
