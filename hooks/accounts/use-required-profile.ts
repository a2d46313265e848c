import type { User } from "@notinha/domain/accounts/user";
import { getErrorCode } from "@notinha/domain/errors";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import type { RemoteData } from "../core/use-subscription";
import { useEndSession } from "./use-end-session";
import { useHasOpenSession } from "./use-open-session";
import { useProfile } from "./use-profile";
import { useLanguage } from "../ui/use-language";

/** Subscribes to the profile, and creates it for a new account. */
export function useRequiredProfile(userId: string): RemoteData<User> {
  const { firebase } = useServices();
  const language = useLanguage();
  const endSession = useEndSession();
  const [, setHasOpenSession] = useHasOpenSession();
  useEffect(() => setHasOpenSession(true), [setHasOpenSession]);
  const profile = useProfile(userId);
  const { mutate: createProfile, error } = useMutation({
    mutationFn: () => callOperation(firebase, "createProfile", { language }),
    onError(failure) {
      // A revoked session also hides the profile, but its files stay for the next sign-in.
      if (getErrorCode(failure) === "accountDeleted") void endSession();
    },
  });

  const isMissing = profile.data === null;
  useEffect(() => {
    if (isMissing) createProfile();
  }, [isMissing, createProfile]);

  return {
    data: profile.data ?? undefined,
    error: error ?? profile.error,
    refetch() {
      if (isMissing) createProfile();
      profile.refetch();
    },
  };
}
