import { getItemId } from "@notinha/domain/lists/list-item";
import type { listOperations } from "@notinha/domain/lists/operations";
import { minBy, zipObject } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import { readAreaOffers } from "./store-offers";

export const getLowestPrices: OperationHandler<
  typeof listOperations.getLowestPrices
> = async (services, _user, { subjects, area }) => {
  if (subjects.length === 0) return { offersByItemId: {} };
  const stores = await readAreaOffers(services, subjects, area);
  const lowestOffers = subjects.map((_subject, index) => {
    const itemOffers = stores.flatMap(({ offers }) => offers[index] ?? []);
    return minBy(itemOffers, ({ unitPriceCents }) => unitPriceCents) ?? null;
  });
  return { offersByItemId: zipObject(subjects.map(getItemId), lowestOffers) };
};
