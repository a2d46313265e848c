import type { Feature } from "../core/feature";
import { refreshCatalogSnapshot } from "./load-catalog";

export const productFeature: Omit<Feature<never>, "handlers"> = {
  maintenanceTasks: [refreshCatalogSnapshot],
};
