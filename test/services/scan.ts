import type { CoreServices } from "@/services/core/types";
import type { ScanServices } from "@/services/scan/types";

export function createTestScanServices(_core: CoreServices): ScanServices {
  return {};
}
