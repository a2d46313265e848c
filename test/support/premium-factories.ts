import type { Entitlement } from "@notinha/domain/premium/entitlement";
import { getBrasiliaMonth } from "@notinha/domain/calendar";
import type { FunctionServices } from "@notinha/functions/core/services";
import {
  getEntitlementCollection,
  getRewardProgressCollection,
} from "@notinha/functions/premium/collections";
import { milliseconds } from "date-fns";

type StorageServices = Pick<FunctionServices, "firestore" | "clock">;

/** Makes the user Premium, by default with a monthly subscription that began yesterday. */
export async function grantPremium(
  { firestore, clock }: StorageServices,
  userId: string,
  overrides: Partial<Entitlement> = {},
): Promise<Entitlement> {
  const activeFrom = clock.getTime() - milliseconds({ days: 1 });
  const entitlement: Entitlement = {
    id: `granted_${userId}`,
    userId,
    source: "subscription",
    activeFrom,
    activeUntil: activeFrom + milliseconds({ days: 30 }),
    period: getBrasiliaMonth(activeFrom),
    subscription: { platform: "appStore", planId: "monthly", willRenew: true },
    ...overrides,
  };
  await getEntitlementCollection(firestore)
    .doc(entitlement.id)
    .set(entitlement);
  return entitlement;
}

/** Sets the number of receipts that the user has published this month. */
export async function setRewardProgress(
  { firestore, clock }: StorageServices,
  userId: string,
  receiptCount: number,
): Promise<void> {
  const period = getBrasiliaMonth(clock.getTime());
  await getRewardProgressCollection(firestore)
    .doc(`${period}_${userId}`)
    .set({ userId, period, receiptCount });
}

export async function listEntitlements(
  { firestore }: StorageServices,
  userId: string,
): Promise<Entitlement[]> {
  const { docs } = await getEntitlementCollection(firestore)
    .where("userId", "==", userId)
    .get();
  return docs.map((snapshot) => snapshot.data());
}
