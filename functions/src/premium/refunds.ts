import type { SubscriptionState } from "@notinha/domain/premium/subscription";
import type { Firestore, Transaction } from "firebase-admin/firestore";

import type { PreparedWrite } from "../core/collection";
import { createHashId } from "../core/hash";
import { getRefundCollection } from "./collections";

/**
 * A signed transaction stays valid after its refund, and deleting an account deletes its subscription, so
 * refunds have their own record. The result is `reported`, revoked if a refund was reported since.
 */
export async function prepareRefundRecord(
  firestore: Firestore,
  transaction: Transaction,
  reported: SubscriptionState,
): Promise<PreparedWrite<SubscriptionState>> {
  const { purchaseKey, purchasedAt, reportedAt, paidUntil, isRevoked } =
    reported;
  const reference = getRefundCollection(firestore).doc(
    createHashId("refund", purchaseKey, purchasedAt),
  );
  const refund = (await transaction.get(reference)).data();
  if (refund && refund.reportedAt >= reportedAt)
    return {
      result: { ...reported, isRevoked: true, reportedAt: refund.reportedAt },
      write() {},
    };

  return {
    result: reported,
    write() {
      if (isRevoked && paidUntil !== null)
        transaction.set(reference, { reportedAt, expiresAt: paidUntil });
      // A later report without a revocation means that Apple reversed the refund.
      else if (refund) transaction.delete(reference);
    },
  };
}
