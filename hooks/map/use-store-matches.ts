import { MAX_RADIUS_KM } from "@notinha/domain/geography/area";
import type { MapStore } from "@notinha/domain/map/map-store";
import { findStoresByName } from "@notinha/domain/map/store-search";
import { useMemo } from "react";

import { useArea } from "../accounts/use-user";
import { useDebouncedValue } from "../ui/use-debounced-value";
import { useNearbyStores } from "./use-nearby-stores";

/** Finds stores by name within the largest radius. The stores load once, so typing costs no request. */
export function useStoreMatches(text: string): MapStore[] {
  const area = useArea();
  const query = useDebouncedValue(text.trim());
  const widestArea = useMemo(
    () => ({ ...area, radiusKm: MAX_RADIUS_KM }),
    [area],
  );
  const stores = useNearbyStores(query ? widestArea : null).data?.stores;
  return useMemo(() => findStoresByName(stores ?? [], query), [stores, query]);
}
