import type { purchaseOperations } from "@notinha/domain/purchases/operations";

import type { Feature } from "../core/feature";
import { getReceiptSavings } from "./get-receipt-savings";
import { syncPurchases } from "./sync-purchases";

export const purchaseFeature: Feature<typeof purchaseOperations> = {
  handlers: {
    getReceiptSavings,
    syncPurchases,
  },
};
