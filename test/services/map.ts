import type { CoreServices } from "@/services/core/types";
import type { MapServices } from "@/services/map/types";

export function createTestMapServices(_core: CoreServices): MapServices {
  return {};
}
