import { AppError } from "@notinha/domain/errors";
import type { BillingPlatform } from "@notinha/domain/premium/plans";
import {
  createSubscriptionEntitlement,
  mergeSubscriptionStates,
  type SubscriptionState,
} from "@notinha/domain/premium/subscription";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import { createHashId } from "../core/hash";
import { findUser } from "../core/users";
import type { FunctionServices } from "../core/services";
import {
  getBillingAccountCollection,
  getEntitlementCollection,
  getSubscriptionCollection,
} from "./collections";
import { prepareRefundRecord } from "./refunds";

function getSubscriptionId(
  platform: BillingPlatform,
  purchaseKey: string,
): string {
  return createHashId("subscription", platform, purchaseKey);
}

/** Returns null for a purchase that was made outside the app, or whose buyer deleted the account. */
async function findBuyerId(
  firestore: Firestore,
  transaction: Transaction,
  { accountToken }: SubscriptionState,
): Promise<string | null> {
  if (accountToken === null) return null;
  const account = await transaction.get(
    getBillingAccountCollection(firestore).doc(accountToken),
  );
  return account.data()?.userId ?? null;
}

/**
 * Records a verified report and rewrites the subscription's entitlement. The subscription belongs to its
 * buyer, else to its current holder, else to `callerId`, which is null for a report from the store itself.
 * Returns the resulting state, or null when no existing account owns the subscription.
 */
export function saveSubscription(
  { firestore }: FunctionServices,
  reported: SubscriptionState,
  callerId: string | null,
): Promise<SubscriptionState | null> {
  const subscriptions = getSubscriptionCollection(firestore);
  const entitlements = getEntitlementCollection(firestore);
  const { platform, purchaseKey, replacedPurchaseKey } = reported;
  const id = getSubscriptionId(platform, purchaseKey);

  return firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(subscriptions.doc(id))).data();
    const refund = await prepareRefundRecord(firestore, transaction, reported);
    const state = stored
      ? mergeSubscriptionStates(stored.state, refund.result)
      : refund.result;
    const userId =
      (await findBuyerId(firestore, transaction, state)) ??
      stored?.userId ??
      callerId;
    if (callerId !== null && userId !== callerId) {
      throw new AppError(
        "purchaseOfAnotherUser",
        "The purchase is bound to another account",
      );
    }
    const user = userId && (await findUser(firestore, userId, transaction));
    refund.write();
    if (!user) return null;

    transaction.set(subscriptions.doc(id), { userId: user.id, state });
    const entitlement = createSubscriptionEntitlement(id, user.id, state);
    if (entitlement) transaction.set(entitlements.doc(id), entitlement);
    else transaction.delete(entitlements.doc(id));
    if (entitlement && replacedPurchaseKey !== null) {
      const replacedId = getSubscriptionId(platform, replacedPurchaseKey);
      transaction.delete(entitlements.doc(replacedId));
    }
    return state;
  });
}
