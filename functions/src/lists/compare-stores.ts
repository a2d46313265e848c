import { compareCarts } from "@notinha/domain/lists/compare-carts";
import type { listOperations } from "@notinha/domain/lists/operations";

import type { OperationHandler } from "../core/feature";
import { readAreaOffers } from "./store-offers";

export const compareStores: OperationHandler<
  typeof listOperations.compareStores
> = async (services, _user, { items, area, pageIndex }) => {
  const subjects = items.map(({ subject }) => subject);
  const stores = await readAreaOffers(services, subjects, area);
  return compareCarts(items, stores, pageIndex);
};
