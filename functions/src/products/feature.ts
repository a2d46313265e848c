import type { productOperations } from "@notinha/domain/products/operations";

import type { Feature } from "../core/feature";

export const productFeature: Feature<typeof productOperations> = {
  handlers: {},
};
