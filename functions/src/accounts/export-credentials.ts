import {
  type PasskeySummary,
  passkeySummarySchema,
} from "@notinha/domain/accounts/passkey";

import type { FunctionServices } from "../core/services";
import { queryUserPasskeys } from "./collections";

type ExportedCredentials = {
  email: string | null;
  phoneNumber: string | null;
  providers: string[];
  passkeys: PasskeySummary[];
};

/** Returns the user's sign-in methods, without any key or token. */
export async function exportCredentials(
  { auth, firestore }: FunctionServices,
  userId: string,
): Promise<ExportedCredentials> {
  const account = await auth.getUser(userId);
  const passkeys = await queryUserPasskeys(firestore, userId).get();
  return {
    email: account.email ?? null,
    phoneNumber: account.phoneNumber ?? null,
    providers: account.providerData.map(({ providerId }) => providerId),
    passkeys: passkeys.docs.map((document) =>
      passkeySummarySchema.parse(document.data()),
    ),
  };
}
