import type { spendingOperations } from "@notinha/domain/spending/operations";

import type { Feature } from "../core/feature";

export const spendingFeature: Feature<typeof spendingOperations> = {
  handlers: {},
};
