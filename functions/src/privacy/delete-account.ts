import type { privacyOperations } from "@notinha/domain/privacy/operations";
import { milliseconds } from "date-fns";

import { getUserCollection } from "../accounts/collections";
import { deleteCredentials } from "../accounts/delete-credentials";
import {
  getAlertCollection,
  getAlertCooldownCollection,
} from "../alerts/collections";
import { deleteMatchingDocuments } from "../core/delete-documents";
import type { OperationHandler } from "../core/feature";
import type { FunctionServices } from "../core/services";
import { deleteUserLists } from "../lists/delete-user-lists";
import { getNotificationCollection } from "../notifications/collections";
import {
  getBillingAccountCollection,
  getEntitlementCollection,
  getRewardProgressCollection,
  getSubscriptionCollection,
} from "../premium/collections";
import { anonymizeUserObservations } from "../prices/update-observations";
import { anonymizeUserProducts } from "../products/learned-matches";
import {
  getReadingJobCollection,
  getReceiptCollection,
  getReceiptDetailCollection,
  getUploadCollection,
} from "../receipts/collections";
import { getMonthlySpendingCollection } from "../spending/collections";
import { anonymizeUserStores } from "../stores/anonymize-user-stores";
import { getAccountDeletionCollection } from "./collections";

/** Longer than any function's timeout, so the final pass follows every request that was already running. */
const FINAL_PASS_DELAY_MS = milliseconds({ minutes: 10 });
const MAINTENANCE_PAGE_SIZE = 20;

/** The collections whose documents belong to the user in their `userId`. */
const OWNED_COLLECTIONS = [
  getReadingJobCollection,
  getUploadCollection,
  getReceiptCollection,
  getReceiptDetailCollection,
  getMonthlySpendingCollection,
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

/** Ends access before it returns. The record that it creates triggers `eraseUserData`. */
export async function startAccountDeletion(
  services: FunctionServices,
  userId: string,
): Promise<void> {
  const finalPassAt = services.clock.getTime() + FINAL_PASS_DELAY_MS;
  await getAccountDeletionCollection(services.firestore)
    .doc(userId)
    .set({ finalPassAt });
  await revokeAccess(services, userId);
}

export const deleteAccount: OperationHandler<
  typeof privacyOperations.deleteAccount
> = async (services, identity) => {
  await startAccountDeletion(services, identity.id);
  return {};
};

export async function finishAccountDeletions(
  services: FunctionServices,
): Promise<void> {
  const due = await getAccountDeletionCollection(services.firestore)
    .where("finalPassAt", "<=", services.clock.getTime())
    .limit(MAINTENANCE_PAGE_SIZE)
    .get();
  for (const { id, ref } of due.docs) {
    // Postponed first, so that a deletion that keeps failing does not block the others.
    await ref.update({
      finalPassAt: services.clock.getTime() + FINAL_PASS_DELAY_MS,
    });
    await eraseUserData(services, id);
    await ref.delete();
  }
}
