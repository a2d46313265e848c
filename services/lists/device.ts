import type { CoreServices } from "../core/types";
import type { ListServices } from "./types";

export function createListServices(_core: CoreServices): ListServices {
  return {};
}
