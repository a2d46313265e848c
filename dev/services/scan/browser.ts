import type { CoreServices } from "@/services/core/types";
import type { ScanServices } from "@/services/scan/types";

export function createBrowserScanServices(_core: CoreServices): ScanServices {
  return {};
}
