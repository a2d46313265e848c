import type { accountOperations } from "@notinha/domain/accounts/operations";
import { createUser } from "@notinha/domain/accounts/user";
import { AppError } from "@notinha/domain/errors";

import type { OperationHandler } from "../core/feature";
import { getUserCollection } from "./collections";

export const createProfile: OperationHandler<
  typeof accountOperations.createProfile
> = async ({ auth, firestore, clock }, identity, { language }) => {
  const reference = getUserCollection(firestore).doc(identity.id);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const [account] = (await auth.getUsers([{ uid: identity.id }])).users;
    if (!account || account.disabled)
      throw new AppError(
        "unauthenticated",
        "The ID token's account was deleted",
      );
    transaction.create(
      reference,
      createUser(
        account.uid,
        account.displayName ?? "",
        language,
        clock.getTime(),
      ),
    );
  });
  return {};
};
