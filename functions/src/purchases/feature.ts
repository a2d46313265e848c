import type { purchaseOperations } from "@notinha/domain/purchases/operations";

import type { Feature } from "../core/feature";
import { syncPurchases } from "./sync-purchases";

export const purchaseFeature: Feature<typeof purchaseOperations> = {
  handlers: { syncPurchases },
};
