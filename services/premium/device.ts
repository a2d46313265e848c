import { requireNativeModule } from "expo";

import type { StoreBilling } from "@/modules/store-billing/store-billing";

import { createBilling } from "./billing";
import type { PremiumServices } from "./types";
import type { CoreServices } from "../core/types";

export function createPremiumServices({
  firebase,
}: CoreServices): PremiumServices {
  const store = requireNativeModule<StoreBilling>("StoreBilling");
  return { billing: createBilling(firebase, store) };
}
