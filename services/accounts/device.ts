import type { CoreServices } from "../core/types";
import type { AccountServices } from "./types";

export function createAccountServices(_core: CoreServices): AccountServices {
  return {};
}
