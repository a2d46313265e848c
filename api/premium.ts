import {
  type Entitlement,
  entitlementSchema,
} from "@notinha/domain/premium/entitlement";
import {
  type RewardProgress,
  rewardProgressSchema,
} from "@notinha/domain/premium/reward";
import { collection, limit, orderBy, query, where } from "firebase/firestore";

import type { FirebaseClient } from "@/services/core/types";

import { createQuerySubscription, type Subscription } from "./subscriptions";

const MAX_ENTITLEMENT_COUNT = 10;

/** The entitlements that end last, which include every active one. */
export function createEntitlementsSubscription(
  { firestore }: FirebaseClient,
  userId: string,
): Subscription<Entitlement[]> {
  return createQuerySubscription(
    query(
      collection(firestore, "entitlements"),
      where("userId", "==", userId),
      orderBy("activeUntil", "desc"),
      limit(MAX_ENTITLEMENT_COUNT),
    ),
    entitlementSchema,
  );
}

/** A query, because the rules refuse a listener on the document until the month's first receipt creates it. */
export function createRewardProgressSubscription(
  { firestore }: FirebaseClient,
  userId: string,
  period: string,
): Subscription<RewardProgress[]> {
  return createQuerySubscription(
    query(
      collection(firestore, "rewardProgress"),
      where("userId", "==", userId),
      where("period", "==", period),
      limit(1),
    ),
    rewardProgressSchema,
  );
}
