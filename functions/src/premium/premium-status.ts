import { AppError } from "@notinha/domain/errors";
import { isPremium } from "@notinha/domain/premium/entitlement";

import { listData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getEntitlementCollection } from "./collections";

/** Two rewards and one subscription per app store can be unexpired at once. */
const MAX_UNEXPIRED_ENTITLEMENT_COUNT = 10;

export async function hasPremium(
  { firestore, clock }: FunctionServices,
  userId: string,
): Promise<boolean> {
  const now = clock.getTime();
  const unexpired = await getEntitlementCollection(firestore)
    .where("userId", "==", userId)
    .where("activeUntil", ">", now)
    .limit(MAX_UNEXPIRED_ENTITLEMENT_COUNT)
    .get();
  return isPremium(listData(unexpired.docs), now);
}

export async function requirePremium(
  services: FunctionServices,
  userId: string,
): Promise<void> {
  if (!(await hasPremium(services, userId))) {
    throw new AppError("premiumRequired", "The user has no active entitlement");
  }
}
