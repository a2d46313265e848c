import type { notificationOperations } from "@notinha/domain/notifications/operations";

import { updateDocument } from "../core/collection";
import type { OperationHandler } from "../core/feature";
import { findUser, getUserCollection } from "../core/users";
import type { FunctionServices } from "../core/services";

export const NO_PUSH_TOKEN = { pushToken: null, pushPlatform: null };

/** Takes the token from the account that last used the device, so that a token has one holder. */
export const registerPushToken: OperationHandler<
  typeof notificationOperations.registerPushToken
> = async ({ firestore }, user, { platform, token }) => {
  const users = getUserCollection(firestore);
  await firestore.runTransaction(async (transaction) => {
    const holders = await transaction.get(
      users.where("pushToken", "==", token).limit(1),
    );
    const [holder] = holders.docs;
    if (holder?.id === user.id) return;
    const profile = await transaction.get(users.doc(user.id));
    if (holder) updateDocument(transaction, holder, NO_PUSH_TOKEN);
    updateDocument(transaction, profile, {
      pushToken: token,
      pushPlatform: platform,
    });
  });
  return {};
};

/** Keeps a different token, which another device registered in the meantime. */
export async function removePushToken(
  { firestore }: FunctionServices,
  userId: string,
  token: string,
): Promise<void> {
  const reference = getUserCollection(firestore).doc(userId);
  await firestore.runTransaction(async (transaction) => {
    const user = await findUser(firestore, userId, transaction);
    if (user?.pushToken === token)
      transaction.set(reference, { ...user, ...NO_PUSH_TOKEN });
  });
}

export const unregisterPushToken: OperationHandler<
  typeof notificationOperations.unregisterPushToken
> = async (services, user, { token }) => {
  await removePushToken(services, user.id, token);
  return {};
};
