import type { comparisonOperations } from "@notinha/domain/lists/comparison-operations";

import type { Feature } from "../core/feature";
import { compareStores } from "./compare-stores";
import { getCartBreakdown, getStoreCart } from "./get-cart-breakdown";
import { getLowestPrices } from "./get-lowest-prices";
import { previewComparison } from "./preview-comparison";

export const comparisonFeature: Feature<typeof comparisonOperations> = {
  handlers: {
    getLowestPrices,
    getStoreCart,
    previewComparison,
    compareStores,
    getCartBreakdown,
  },
};
