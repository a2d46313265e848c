import type { spendingOperations } from "@notinha/domain/spending/operations";

import type { Feature } from "../core/feature";
import { getReceiptSavings } from "./get-receipt-savings";
import { getSpending } from "./get-spending";

export const spendingFeature: Feature<typeof spendingOperations> = {
  handlers: { getReceiptSavings, getSpending },
};
