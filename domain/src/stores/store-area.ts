import { sortBy, uniq } from "es-toolkit";

import { getCity } from "../cities/cities";
import type { Area } from "../geography/area";
import { getCellId, listCellIds } from "../geography/cells";
import { getDistanceMeters } from "../geography/distance";
import type { StoreSummary } from "./store";

/** Includes the cell of the city's centre, which holds the stores that are known only by their city. */
export function listAreaCellIds(area: Area): string[] {
  const city = area.cityId ? getCity(area.cityId) : null;
  return uniq([
    ...listCellIds(area, area.radiusKm),
    ...(city ? [getCellId(city)] : []),
  ]);
}

export function isStoreInArea(
  store: Omit<StoreSummary, "address">,
  area: Area,
): boolean {
  if (store.locationPrecision === "city" && store.cityId === area.cityId)
    return true;
  return getDistanceMeters(area, store) <= area.radiusKm * 1000;
}

export function sortStoresByDistance<Store extends StoreSummary>(
  stores: Store[],
  area: Area,
): Store[] {
  const entries = stores.map((store) => ({
    store,
    distanceMeters: getDistanceMeters(area, store),
  }));
  return sortBy(entries, ["distanceMeters"]).map(({ store }) => store);
}
