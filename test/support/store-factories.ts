import { randomUUID } from "node:crypto";

import type { StoreSummary } from "@notinha/domain/stores/store";

import { SEED_CITY } from "@/dev/seed/city";

/** A store with an exact location at the centre of the tests' city. */
export function buildStore(
  overrides: Partial<StoreSummary> = {},
): StoreSummary {
  return {
    id: randomUUID(),
    name: "Mercado Bom Dia",
    address: "Rua das Flores, 100 - Centro",
    cityId: SEED_CITY.id,
    lat: SEED_CITY.lat,
    lng: SEED_CITY.lng,
    locationPrecision: "exact",
    ...overrides,
  };
}
