import { formatPhoneNumber } from "@notinha/domain/accounts/sign-in-code";

import { useServices } from "@/services/services-context";

/** The e-mail address or phone number with which the user signs in. */
export function useAccountAddress(): string {
  const account = useServices().firebase.auth.currentUser;
  return account?.email ?? formatPhoneNumber(account?.phoneNumber ?? "");
}
