import type { CoreServices } from "../core/types";
import type { MapServices } from "./types";

export function createMapServices(_core: CoreServices): MapServices {
  return {};
}
