import { createItemEstimators } from "@notinha/domain/estimates/estimate-carts";
import type { comparisonOperations } from "@notinha/domain/lists/comparison-operations";
import { findCurrentLines } from "@notinha/domain/lists/current-lines";
import { getMeasurePrice } from "@notinha/domain/prices/measure-price";
import { minBy } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import { readListPrices } from "./list-prices";

export const getLowestPrices: OperationHandler<
  typeof comparisonOperations.getLowestPrices
> = async (services, _user, { items, area }) => {
  const prices = await readListPrices(services, items, area);
  const estimators = createItemEstimators(prices);
  const itemPrices = prices.optionsByItem.map((options, index) => {
    const offers = [...findCurrentLines(options, prices.today).values()];
    const typical = estimators[index]?.typicalLine ?? null;
    return {
      lowestOffer: minBy(offers, ({ totalCents }) => totalCents) ?? null,
      estimate: typical && {
        typicalCents: typical.totalCents,
        measurePrice: getMeasurePrice(typical.product, typical.unitPriceCents),
      },
    };
  });
  return { itemPrices };
};
