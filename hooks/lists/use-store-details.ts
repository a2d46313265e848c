import type { NearbyStore } from "@notinha/domain/lists/comparison";
import { getBranchName } from "@notinha/domain/stores/branch-label";

import { joinDetails } from "@/libs/format/join-details";

import { useFormat } from "../ui/use-format";

/** Returns a function that tells a store from the others of `listedStores`: "Portão · 2,7 km". */
export function useStoreDetails(
  listedStores: NearbyStore[],
): (nearbyStore: NearbyStore) => string {
  const { formatDistance } = useFormat();
  const stores = listedStores.map(({ store }) => store);
  return ({ store, distanceMeters }) =>
    joinDetails(
      getBranchName(store, stores),
      formatDistance(distanceMeters, store.locationPrecision),
    );
}
