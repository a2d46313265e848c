import { estimateCarts } from "@notinha/domain/estimates/estimate-carts";
import { createPreview } from "@notinha/domain/lists/compare-estimates";
import type { comparisonOperations } from "@notinha/domain/lists/comparison-operations";

import type { OperationHandler } from "../core/feature";
import { readListPrices, selectEstimatePrices } from "./list-prices";

export const previewComparison: OperationHandler<
  typeof comparisonOperations.previewComparison
> = async (services, _user, input) => {
  const shared = await readListPrices(services, input.items, input.area);
  return createPreview(estimateCarts(selectEstimatePrices(shared, input)));
};
