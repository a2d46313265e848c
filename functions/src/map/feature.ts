import type { mapOperations } from "@notinha/domain/map/operations";

import type { Feature } from "../core/feature";
import { getKindPrices, getStoreLevel, listNearbyStores } from "./map-handlers";

export const mapFeature: Feature<typeof mapOperations> = {
  handlers: { getKindPrices, getStoreLevel, listNearbyStores },
};
