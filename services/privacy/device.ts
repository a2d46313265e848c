import type { CoreServices } from "../core/types";
import type { PrivacyServices } from "./types";

export function createPrivacyServices(_core: CoreServices): PrivacyServices {
  return {};
}
