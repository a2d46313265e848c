import type { PinPrice, StorePin } from "@/libs/map/store-pins";

import { buildStore } from "./store-factories";

export const MAP_CENTER = { lat: -25.4, lng: -49.3 };

/** Returns a pin that is `latOffset` and `lngOffset` degrees from `MAP_CENTER`. */
export function buildPin(
  latOffset = 0,
  lngOffset = 0,
  price: Pick<PinPrice, "unitPriceCents" | "level"> | null = null,
): StorePin {
  return {
    store: {
      ...buildStore({
        lat: MAP_CENTER.lat + latOffset,
        lng: MAP_CENTER.lng + lngOffset,
      }),
      branchName: null,
      level: null,
    },
    price: price && { ...price, discountCents: 0, observedAt: "2027-03-20" },
  };
}
