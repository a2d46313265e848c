import { omit } from "es-toolkit";
import { z } from "zod";

import { type Coordinates, coordinatesSchema } from "../geography/area";
import { listBranchNames } from "../stores/branch-label";
import { locationPrecisionSchema, type StoreSummary } from "../stores/store";

/** How a store's prices compare with the typical ones. */
export type MapLevel = {
  /** −6 is 6% below typical. */
  percent: number;
  priceCount: number;
};

/** What Map and the ranking need of a store. */
export type MapStore = Omit<StoreSummary, "address"> & {
  branchName: string | null;
  /** Null for a store with too few prices. */
  level: MapLevel | null;
};

/** About a metre. */
const UNITS_PER_DEGREE = 100_000;

/** Rows with shared localities and relative coordinates take a third of the bytes that objects do. */
export const packedStoresSchema = z.object({
  origin: coordinatesSchema,
  localities: z.array(
    z.tuple([
      z.string().nullable().describe("branchName"),
      z.string().describe("cityId"),
      locationPrecisionSchema,
    ]),
  ),
  stores: z.array(
    z.tuple([
      z.string().describe("id"),
      z.string().describe("name"),
      z.int().describe("latOffset"),
      z.int().describe("lngOffset"),
      z.int().describe("localityIndex"),
      z.int().describe("level percent"),
      z.int().describe("priceCount, or 0 without a level"),
    ]),
  ),
});
export type PackedStores = z.infer<typeof packedStoresSchema>;

/** `level` is a ratio, where 0.94 is 6% below typical. */
export function convertToMapLevel({
  level,
  priceCount,
}: {
  level: number;
  priceCount: number;
}): MapLevel {
  // Adding zero turns −0 into 0.
  return { percent: Math.round((level - 1) * 100) + 0, priceCount };
}

export function convertToMapStores(
  stores: StoreSummary[],
  getLevel: (storeId: string) => MapLevel | null = () => null,
): MapStore[] {
  const branchNames = listBranchNames(stores);
  return stores.map((store, index) => ({
    ...omit(store, ["address"]),
    branchName: branchNames[index] ?? null,
    level: getLevel(store.id),
  }));
}

export function packStores(
  stores: MapStore[],
  { lat, lng }: Coordinates,
): PackedStores {
  const localities: PackedStores["localities"] = [];
  const indexesByKey = new Map<string, number>();

  function getLocalityIndex({
    branchName,
    cityId,
    locationPrecision,
  }: MapStore): number {
    const key = [branchName, cityId, locationPrecision].join();
    const index =
      indexesByKey.get(key) ??
      localities.push([branchName, cityId, locationPrecision]) - 1;
    indexesByKey.set(key, index);
    return index;
  }

  const getOffset = (degrees: number, origin: number): number =>
    Math.round(degrees * UNITS_PER_DEGREE) -
    Math.round(origin * UNITS_PER_DEGREE);
  return {
    origin: { lat, lng },
    localities,
    stores: stores.map((store) => [
      store.id,
      store.name,
      getOffset(store.lat, lat),
      getOffset(store.lng, lng),
      getLocalityIndex(store),
      store.level?.percent ?? 0,
      store.level?.priceCount ?? 0,
    ]),
  };
}

export function unpackStores({
  origin,
  localities,
  stores,
}: PackedStores): MapStore[] {
  const getDegrees = (offset: number, originDegrees: number): number =>
    (Math.round(originDegrees * UNITS_PER_DEGREE) + offset) / UNITS_PER_DEGREE;
  return stores.flatMap(
    ([id, name, latOffset, lngOffset, localityIndex, percent, priceCount]) => {
      const locality = localities[localityIndex];
      if (!locality) return [];
      const [branchName, cityId, locationPrecision] = locality;
      return {
        id,
        name,
        branchName,
        cityId,
        lat: getDegrees(latOffset, origin.lat),
        lng: getDegrees(lngOffset, origin.lng),
        locationPrecision,
        level: priceCount > 0 ? { percent, priceCount } : null,
      };
    },
  );
}
