import {
  type Entitlement,
  findActiveEntitlement,
} from "@notinha/domain/premium/entitlement";
import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

import { createEntitlementsSubscription } from "@/api/premium";
import { useServices } from "@/services/services-context";

import { type RemoteData, useSubscription } from "../core/use-subscription";
import { useUser } from "../accounts/use-user";

type PremiumStatus = {
  /** False until `entitlements` has loaded. */
  isPremium: boolean;
  /** The active subscription, or else the active reward. */
  entitlement: Entitlement | null;
  entitlements: RemoteData<Entitlement[]>;
};

/** Decides only what the app shows: the server checks Premium itself. */
export function usePremium(): PremiumStatus {
  const { firebase, clock } = useServices();
  const { id: userId } = useUser();
  const entitlements = useSubscription(
    "entitlements",
    [userId],
    createEntitlementsSubscription(firebase, userId),
  );

  // An entitlement starts and ends without a write, so the time is read again in the foreground.
  const entitlement = useSyncExternalStore(focusManager.subscribe, () => {
    const all = entitlements.data ?? [];
    const subscriptions = all.filter(({ source }) => source === "subscription");
    const now = clock.getTime();
    return (
      findActiveEntitlement(subscriptions, now) ??
      findActiveEntitlement(all, now)
    );
  });
  return { isPremium: entitlement !== null, entitlement, entitlements };
}
