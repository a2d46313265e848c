import type { ReactNode } from "react";

import { useOnPremiumStart } from "@/hooks/premium/use-on-premium-start";
import { usePremium } from "@/hooks/premium/use-premium";

import { PlanOffer } from "./plan-offer";
import { RemoteFallback } from "../ui/remote-content";
import { Screen } from "../ui/screen";

/** Shows the Paywall to a free user, and `children` in its place after a purchase. */
export function PremiumGate({ children }: { children: ReactNode }): ReactNode {
  const { isPremium, entitlements } = usePremium();
  useOnPremiumStart();
  if (entitlements.data === undefined) {
    return (
      <Screen variant="modal">
        <RemoteFallback remote={entitlements} />
      </Screen>
    );
  }
  return isPremium ? children : <PlanOffer />;
}
