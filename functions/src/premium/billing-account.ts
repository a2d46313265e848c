import { randomUUID } from "node:crypto";

import type { premiumOperations } from "@notinha/domain/premium/operations";

import type { OperationHandler } from "../core/feature";
import { requireUser } from "../core/users";
import { getBillingAccountCollection } from "./collections";

export const getBillingAccountToken: OperationHandler<
  typeof premiumOperations.getBillingAccountToken
> = ({ firestore }, user) => {
  const accounts = getBillingAccountCollection(firestore);
  return firestore.runTransaction(async (transaction) => {
    await requireUser(firestore, user.id, transaction);
    const existing = await transaction.get(
      accounts.where("userId", "==", user.id).limit(1),
    );
    const accountToken = existing.docs[0]?.id ?? randomUUID();
    transaction.set(accounts.doc(accountToken), { userId: user.id });
    return { accountToken };
  });
};
