import type { accountOperations } from "@notinha/domain/accounts/operations";
import { createUser } from "@notinha/domain/accounts/user";

import type { OperationHandler } from "../core/feature";
import { getUserCollection } from "./collections";
import { requireAccount } from "./require-account";

export const createProfile: OperationHandler<
  typeof accountOperations.createProfile
> = async ({ auth, firestore, clock }, identity, { language }) => {
  const reference = getUserCollection(firestore).doc(identity.id);
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return;
    const account = await requireAccount(auth, identity.id);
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
