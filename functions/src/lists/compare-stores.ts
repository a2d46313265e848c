import { estimateCarts } from "@notinha/domain/estimates/estimate-carts";
import { getDistanceMeters } from "@notinha/domain/geography/distance";
import { compareCarts } from "@notinha/domain/lists/compare-carts";
import { compareEstimates } from "@notinha/domain/lists/compare-estimates";
import { RANKING_PAGE_SIZE } from "@notinha/domain/lists/comparison";
import type { comparisonOperations } from "@notinha/domain/lists/comparison-operations";

import type { OperationHandler } from "../core/feature";
import {
  listCurrentLines,
  readUserListPrices,
  selectEstimatePrices,
} from "./list-prices";

export const compareStores: OperationHandler<
  typeof comparisonOperations.compareStores
> = async (services, user, input) => {
  const { items, area, pageIndex } = input;
  const prices = await readUserListPrices(services, user.id, items, area);
  const current = compareCarts(
    listCurrentLines(prices, prices.stores, area),
    items.length,
  );
  const estimatePrices = selectEstimatePrices(prices, input);
  const estimate = compareEstimates(
    items,
    estimateCarts(estimatePrices).map((cart) => ({
      ...cart,
      distanceMeters: getDistanceMeters(area, cart.store),
    })),
  );

  const pageStart = pageIndex * RANKING_PAGE_SIZE;
  const pageEnd = pageStart + RANKING_PAGE_SIZE;
  const storeCount = Math.max(current.ranking.length, estimate.ranking.length);
  return {
    current: { ...current, ranking: current.ranking.slice(pageStart, pageEnd) },
    estimate: {
      ...estimate,
      ranking: estimate.ranking.slice(pageStart, pageEnd),
    },
    isFromOwnPrices: estimatePrices !== prices,
    nextPageIndex: pageEnd < storeCount ? pageIndex + 1 : null,
  };
};
