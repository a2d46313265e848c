import type { City } from "@notinha/domain/geography/area";
import { createNeutralName } from "@notinha/domain/stores/store-texts";

import { createHashId } from "../core/hash";
import type { Store } from "./collections";

/** A store id is repeated in every price cell, so it is kept short: 64 bits. */
const STORE_ID_LENGTH = 16;

export function deriveStoreId(...parts: (string | null)[]): string {
  return createHashId(...parts).slice(0, STORE_ID_LENGTH);
}

/** Returns a store of which only the city is known. */
export function buildUnnamedStore(
  id: string,
  city: City,
  createdAt: number,
): Store {
  return {
    id,
    name: createNeutralName("", city),
    nameSource: "neutral",
    address: "",
    addressSource: "neutral",
    readings: [],
    cityId: city.id,
    lat: city.lat,
    lng: city.lng,
    locationPrecision: "city",
    taxId: null,
    isPinConfirmed: false,
    isListed: true,
    isImported: false,
    createdFrom: null,
    creatorId: null,
    createdAt,
  };
}
