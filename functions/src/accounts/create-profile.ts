import type { accountOperations } from "@notinha/domain/accounts/operations";
import { createUser } from "@notinha/domain/accounts/user";
import { AppError } from "@notinha/domain/errors";
import type { UserRecord } from "firebase-admin/auth";

import type { OperationHandler } from "../core/feature";
import { getUserCollection } from "../core/users";
import { findAccount } from "./require-account";
import { getSessionsValidFrom } from "./revoke-sessions";

/** Firebase's own API creates such accounts without limit, and each would count as a user in reports and confirmations. */
function isUnverifiedPasswordAccount({
  email,
  emailVerified,
  providerData,
}: UserRecord): boolean {
  return (
    email !== undefined &&
    !emailVerified &&
    providerData.every(({ providerId }) => providerId === "password")
  );
}

export const createProfile: OperationHandler<
  typeof accountOperations.createProfile
> = async ({ auth, firestore, clock }, identity, { language }) => {
  const reference = getUserCollection(firestore).doc(identity.id);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const account = await findAccount(auth, { uid: identity.id });
    if (!account)
      throw new AppError(
        "accountDeleted",
        "The ID token's account was deleted",
      );
    if (account.disabled || isUnverifiedPasswordAccount(account))
      throw new AppError(
        "unauthenticated",
        "The account is disabled, or its email is not verified",
      );
    transaction.create(reference, {
      ...createUser(
        account.uid,
        account.displayName ?? "",
        language,
        clock.getTime(),
      ),
      sessionsValidFrom: getSessionsValidFrom(account),
    });
  });
  return {};
};
