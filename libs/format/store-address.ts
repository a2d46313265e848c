import { getCity } from "@notinha/domain/cities/cities";
import type { StoreMatch } from "@notinha/domain/stores/store";

import { joinDetails } from "./join-details";

/** "Rua das Flores, 120 · Curitiba". The city shows a store that was placed in the wrong one. */
export function formatStoreAddress({
  address,
  cityId,
}: Pick<StoreMatch, "address" | "cityId">): string {
  return joinDetails(address, getCity(cityId)?.name ?? null);
}
