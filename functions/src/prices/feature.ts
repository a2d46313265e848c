import type { priceOperations } from "@notinha/domain/prices/operations";

import { createExpiryTask } from "../core/expiry";
import type { Feature } from "../core/feature";
import { createResumeTask } from "../core/jobs";
import { listPriceDrops } from "./list-price-drops";
import { listStorePrices } from "./list-store-prices";
import {
  getPriceHistory,
  getProductPrices,
  listCheaperEquivalents,
} from "./product-prices";
import { refreshCellSummaries } from "./refresh-cell-summaries";
import { getIndexingJobCollection } from "../index-queue/collections";
import { searchProducts } from "./search-products";
import { getShelfPrices } from "./shelf-prices";
import { backfillKindCells } from "./sync-kind-cells";
import { getWithdrawnRejectionCollection } from "./withdrawn-rejections";

export const priceFeature: Feature<typeof priceOperations> = {
  handlers: {
    getPriceHistory,
    getProductPrices,
    getShelfPrices,
    listCheaperEquivalents,
    listPriceDrops,
    listStorePrices,
    searchProducts,
  },
  maintenanceTasks: [
    createResumeTask(getIndexingJobCollection),
    backfillKindCells,
    refreshCellSummaries,
    createExpiryTask(getWithdrawnRejectionCollection),
  ],
};
