import type { User } from "@notinha/domain/accounts/user";
import { getErrorCode } from "@notinha/domain/errors";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { callOperation } from "@/api/operations";
import { getUserDirectory } from "@/libs/storage/state-file";
import { useServices } from "@/services/services-context";

import type { RemoteData } from "../core/use-subscription";
import { useProfile } from "./use-profile";
import { useLanguage } from "../ui/use-language";

/** Subscribes to the profile, and creates it for a new account. */
export function useRequiredProfile(userId: string): RemoteData<User> {
  const { firebase, fileStorage } = useServices();
  const language = useLanguage();
  const profile = useProfile(userId);
  const { mutate: createProfile, error } = useMutation({
    mutationFn: () => callOperation(firebase, "createProfile", { language }),
    onError(failure) {
      // The account was deleted, perhaps from another phone.
      if (getErrorCode(failure) === "unauthenticated")
        fileStorage.delete(getUserDirectory(userId));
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
