import type { storeOperations } from "@notinha/domain/stores/operations";

import type { Feature } from "../core/feature";
import { geocodeStore, searchStores } from "./store-handlers";

export const storeFeature: Feature<typeof storeOperations> = {
  handlers: { geocodeStore, searchStores },
};
