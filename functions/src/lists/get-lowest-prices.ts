import type { Area } from "@notinha/domain/geography/area";
import type { Offer } from "@notinha/domain/lists/comparison";
import {
  type ComparableSubject,
  getItemId,
} from "@notinha/domain/lists/list-item";
import type { listOperations } from "@notinha/domain/lists/operations";
import { minBy, zipObject } from "es-toolkit";

import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { readAreaOffers } from "./store-offers";

/** Returns the cheapest current offer in `area` for each of `subjects`, or null. */
export async function findLowestOffers(
  services: FunctionServices,
  subjects: ComparableSubject[],
  area: Area,
): Promise<(Offer | null)[]> {
  if (subjects.length === 0) return [];
  const stores = await readAreaOffers(services, subjects, area);
  return subjects.map((_subject, index) => {
    const itemOffers = stores.flatMap(({ offers }) => offers[index] ?? []);
    return minBy(itemOffers, ({ unitPriceCents }) => unitPriceCents) ?? null;
  });
}

export const getLowestPrices: OperationHandler<
  typeof listOperations.getLowestPrices
> = async (services, _user, { subjects, area }) => ({
  offersByItemId: zipObject(
    subjects.map(getItemId),
    await findLowestOffers(services, subjects, area),
  ),
});
