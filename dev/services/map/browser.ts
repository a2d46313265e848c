import type { CoreServices } from "@/services/core/types";
import type { MapServices } from "@/services/map/types";

export function createBrowserMapServices(_core: CoreServices): MapServices {
  return {};
}
