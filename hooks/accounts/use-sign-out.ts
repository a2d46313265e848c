import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useServices } from "@/services/services-context";

import { useEndSession } from "./use-end-session";
import { useUnsentSettingCount } from "./use-profile";
import { useUnsentEditCount } from "../lists/use-edit-status";
import { useUnregisterPushToken } from "../notifications/use-push-registration";
import { useReviewDraftCount } from "../receipts/use-review-draft";
import { useUnsentScanCount } from "../receipts/use-scan-queue";
import { useErrorToast } from "../ui/use-error-message";

/** `confirmSignOut` first tells the user what would be lost. */
export function useSignOut(): {
  confirmSignOut: () => Promise<void>;
  isSigningOut: boolean;
} {
  const { t } = useTranslation(["accounts", "common"]);
  const { requestConfirmation } = useServices();
  const lossCounts = {
    scans: useUnsentScanCount(),
    listEdits: useUnsentEditCount(),
    drafts: useReviewDraftCount(),
    settings: useUnsentSettingCount(),
  };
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
    const losses = (["scans", "listEdits", "drafts", "settings"] as const)
      .filter((name) => lossCounts[name] > 0)
      .map(
        (name) =>
          `• ${t(`signOut.losses.${name}`, { count: lossCounts[name] })}`,
      );
    return losses.length > 0
      ? [t("signOut.lossIntroduction"), ...losses].join("\n")
      : t("signOut.message");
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
