import type { receiptOperations } from "@notinha/domain/receipts/operations";

import type { Feature } from "../core/feature";

export const receiptFeature: Feature<typeof receiptOperations> = {
  handlers: {},
};
