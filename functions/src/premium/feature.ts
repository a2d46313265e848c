import type { premiumOperations } from "@notinha/domain/premium/operations";

import type { Feature } from "../core/feature";

export const premiumFeature: Feature<typeof premiumOperations> = {
  handlers: {},
};
