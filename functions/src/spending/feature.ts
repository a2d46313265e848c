import type { spendingOperations } from "@notinha/domain/spending/operations";

import type { Feature } from "../core/feature";
import { getSpending } from "./get-spending";

export const spendingFeature: Feature<typeof spendingOperations> = {
  handlers: { getSpending },
};
