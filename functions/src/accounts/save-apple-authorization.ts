import type { accountOperations } from "@notinha/domain/accounts/operations";
import { AppError } from "@notinha/domain/errors";

import type { OperationHandler } from "../core/feature";
import { getAppleTokenCollection } from "./collections";
import { requireAccount } from "./require-account";

/** Apple's code lasts five minutes, so it is exchanged at sign-in for the token that deletion must revoke. */
export const saveAppleAuthorization: OperationHandler<
  typeof accountOperations.saveAppleAuthorization
> = async (
  { auth, firestore, appleTokenClient },
  { id: userId },
  { authorizationCode },
) => {
  if (!appleTokenClient) return {};
  const refreshToken = await appleTokenClient.exchangeCode(authorizationCode);
  const { providerData } = await requireAccount(auth, userId);
  if (!providerData.some(({ providerId }) => providerId === "apple.com"))
    throw new AppError("forbidden", "The account has no apple.com provider");
  await getAppleTokenCollection(firestore)
    .doc(userId)
    .set({ userId, refreshToken });
  return {};
};
