import type { productOperations } from "@notinha/domain/products/operations";

import type { Feature } from "../core/feature";
import { refreshCatalogSnapshot } from "./load-catalog";

export const productFeature: Feature<typeof productOperations> = {
  handlers: {},
  maintenanceTasks: [refreshCatalogSnapshot],
};
