import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { callOperation } from "@/api/operations";
import { useServices } from "@/services/services-context";

import { useEndSession } from "../accounts/use-end-session";

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation("privacy");
  const { firebase } = useServices();
  const endSession = useEndSession();
  return useMutation({
    // All in one function, because the screen unmounts as soon as the profile is gone.
    async mutationFn() {
      await callOperation(firebase, "deleteAccount", {});
      await endSession();
      toast.success(t("deletion.done"));
    },
  });
}
