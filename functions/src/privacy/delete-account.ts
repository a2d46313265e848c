import type { privacyOperations } from "@notinha/domain/privacy/operations";
import { milliseconds } from "date-fns";

import { deleteCredentials } from "../accounts/delete-credentials";
import {
  getAlertCollection,
  getAlertCooldownCollection,
} from "../alerts/collections";
import { deleteMatchingDocuments } from "../core/delete-documents";
import type { OperationHandler } from "../core/feature";
import { addJob, runJob } from "../core/jobs";
import { getUserCollection } from "../core/users";
import type { FunctionServices } from "../core/services";
import { deleteUserLists } from "../lists/delete-user-lists";
import { getNotificationCollection } from "../notifications/collections";
import {
  getBillingAccountCollection,
  getEntitlementCollection,
  getRewardProgressCollection,
  getSubscriptionCollection,
} from "../premium/collections";
import { anonymizeUserObservations } from "../prices/anonymize-observations";
import { anonymizeUserProducts } from "../products/learned-matches";
import {
  getReadingJobCollection,
  getReceiptCollection,
  getReceiptDetailCollection,
  getUploadCollection,
} from "../receipts/collections";
import {
  getMonthlySpendingCollection,
  getPurchaseMonthCollection,
} from "../spending/collections";
import { anonymizeUserStores } from "../stores/anonymize-user-stores";
import { getAccountDeletionCollection } from "./collections";

/** Longer than any function's timeout, so the final pass follows every request that was already running. */
const FINAL_PASS_DELAY_MS = milliseconds({ minutes: 10 });

/** The collections whose documents belong to the user in their `userId`. */
const OWNED_COLLECTIONS = [
  getUploadCollection,
  getReceiptCollection,
  getReceiptDetailCollection,
  getMonthlySpendingCollection,
  getPurchaseMonthCollection,
  getAlertCollection,
  getAlertCooldownCollection,
  getNotificationCollection,
  getBillingAccountCollection,
  getSubscriptionCollection,
  getEntitlementCollection,
  getRewardProgressCollection,
];

/** The Auth account is deleted before the profile, because `createProfile` would recreate the profile of a live account. */
async function revokeAccess(
  services: FunctionServices,
  userId: string,
): Promise<void> {
  // Unlike deleteUser, deleteUsers accepts an account that is already gone.
  const { errors } = await services.auth.deleteUsers([userId]);
  if (errors[0])
    throw new Error("The Auth account could not be deleted", {
      cause: errors[0].error,
    });
  await getUserCollection(services.firestore).doc(userId).delete();
}

/** Every step is idempotent, so a pass can start over after a crash. */
export async function eraseUserData(
  services: FunctionServices,
  userId: string,
): Promise<void> {
  await revokeAccess(services, userId);
  await deleteUserLists(services, userId);
  await deleteMatchingDocuments(
    getReadingJobCollection(services.firestore).where(
      "task.userId",
      "==",
      userId,
    ),
  );
  for (const getCollection of OWNED_COLLECTIONS) {
    await deleteMatchingDocuments(
      getCollection(services.firestore).where("userId", "==", userId),
    );
  }
  await services.mediaStorage.deleteDirectory(userId);
  await anonymizeUserObservations(services, userId);
  await anonymizeUserStores(services, userId);
  await anonymizeUserProducts(services, userId);
  // Last, because it throws while Apple cannot be reached.
  await deleteCredentials(services, userId);
}

/** Ends access before it returns. One job erases the data at once, and another makes the final pass. */
export async function startAccountDeletion(
  services: FunctionServices,
  userId: string,
): Promise<void> {
  await services.firestore.runTransaction(async (transaction) => {
    for (const delayMs of [0, FINAL_PASS_DELAY_MS])
      addJob(
        services,
        transaction,
        getAccountDeletionCollection,
        { userId },
        delayMs,
      );
  });
  await revokeAccess(services, userId);
}

export const deleteAccount: OperationHandler<
  typeof privacyOperations.deleteAccount
> = async (services, identity) => {
  await startAccountDeletion(services, identity.id);
  return {};
};

export function processDeletionJob(
  services: FunctionServices,
  jobId: string,
): Promise<void> {
  return runJob(services, getAccountDeletionCollection, jobId, ({ userId }) =>
    eraseUserData(services, userId),
  );
}
