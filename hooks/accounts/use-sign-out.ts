import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/services-context";

import { useEndSession } from "./use-end-session";
import { useIsOnline } from "../core/use-is-online";
import { useUnsentEditCount } from "../lists/use-edit-status";
import { useUnregisterPushToken } from "../notifications/use-push-registration";
import { useUnsentScanCount } from "../receipts/use-scan-queue";
import { useErrorToast } from "../ui/use-error-message";

/** `confirmSignOut` first tells the user what would be lost. */
export function useSignOut(): {
  confirmSignOut: () => Promise<void>;
  isSigningOut: boolean;
} {
  const { t } = useTranslation(["accounts", "common"]);
  const { requestConfirmation } = useServices();
  const unsentScanCount = useUnsentScanCount();
  const unsentEditCount = useUnsentEditCount();
  const isOnline = useIsOnline();
  const unregisterPushToken = useUnregisterPushToken();
  const endSession = useEndSession();

  const signOutMutation = useMutation({
    async mutationFn() {
      await unregisterPushToken();
      await endSession();
    },
    onError: useErrorToast(),
  });

  function getWarning(): string {
    if (unsentScanCount > 0)
      return t("signOut.unsentScans", { count: unsentScanCount });
    return t(
      isOnline && unsentEditCount === 0
        ? "signOut.message"
        : "signOut.unsentChanges",
    );
  }

  return {
    isSigningOut: signOutMutation.isPending,
    async confirmSignOut() {
      const isConfirmed = await requestConfirmation({
        title: t("signOut.title"),
        message: getWarning(),
        confirmLabel: t("signOut.action"),
        cancelLabel: t("common:cancel"),
        isDestructive: true,
      });
      if (isConfirmed) signOutMutation.mutate();
    },
  };
}
