import type { CoreServices } from "@/services/core/types";
import { createBilling } from "@/services/premium/billing";
import type { PremiumServices } from "@/services/premium/types";

import { createStoreBillingFake } from "./store-billing-fake";

export function createFakePremiumServices({
  firebase,
  clock,
}: CoreServices): PremiumServices {
  return { billing: createBilling(firebase, createStoreBillingFake(clock)) };
}
