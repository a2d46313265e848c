import type { CoreServices } from "../core/types";
import type { ScanServices } from "./types";

export function createScanServices(_core: CoreServices): ScanServices {
  return {};
}
