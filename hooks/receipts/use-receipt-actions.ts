import type { OperationInput } from "@notinha/domain/operations";
import type { Receipt } from "@notinha/domain/receipts/receipt";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { playSuccessHaptic } from "@/libs/haptics";
import { useServices } from "@/services/services-context";

import { useDeleteReviewDraft } from "./use-review-draft";
import { useOperationMutation } from "../core/use-operation";
import { useErrorToast } from "../ui/use-error-message";
import { useGoBack } from "../ui/use-go-back";

export type ReceiptActions = {
  publishReceipt: (input: OperationInput<"publishReceipt">) => void;
  /** True from the tap on, unless the request fails. */
  hasStartedPublishing: boolean;
  /** Stays true after a timeout, because the server may still have published the receipt. */
  wasPublishRequested: boolean;
  isRewardEarned: boolean;
  discardReceipt: () => Promise<void>;
  hasStartedDiscarding: boolean;
  retryReceipt: () => void;
  isRetrying: boolean;
};

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation(["receipts", "common"]);
  const { requestConfirmation } = useServices();
  return () =>
    requestConfirmation({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.action"),
      cancelLabel: t("common:cancel"),
      isDestructive: true,
    });
}

/** Each action changes the receipt's status, so call this above the views that depend on the status. */
export function useReceiptActions(
  receiptId: string,
  receipt: Receipt | undefined,
): ReceiptActions {
  const { t } = useTranslation("receipts");
  const showError = useErrorToast();
  const goBack = useGoBack();
  const { mediaStore } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const deleteDraft = useDeleteReviewDraft();
  const publishMutation = useOperationMutation("publishReceipt");
  const discardMutation = useOperationMutation("discardReceipt");
  const retryMutation = useOperationMutation("retryReceipt");

  const isPublished = receipt?.status === "published";
  useEffect(() => {
    if (isPublished) deleteDraft(receiptId);
  }, [isPublished, deleteDraft, receiptId]);

  return {
    publishReceipt(input) {
      publishMutation.mutateAsync(input).then(playSuccessHaptic, showError);
    },
    hasStartedPublishing:
      publishMutation.isPending || publishMutation.isSuccess,
    wasPublishRequested: !publishMutation.isIdle,
    isRewardEarned: publishMutation.data?.rewardEarned ?? false,
    async discardReceipt() {
      if (!(await confirmDiscard())) return;
      await discardMutation
        // Unlike the promise, this callback does not run once the user has left the screen.
        .mutateAsync({ receiptId }, { onSuccess: goBack })
        .then(() => {
          deleteDraft(receiptId);
          receipt?.imagePaths.forEach(mediaStore.deleteDownloads);
          toast(t("discard.done"));
        })
        .catch(showError);
    },
    hasStartedDiscarding:
      discardMutation.isPending || discardMutation.isSuccess,
    retryReceipt: () =>
      retryMutation.mutate({ receiptId }, { onError: showError }),
    isRetrying: retryMutation.isPending,
  };
}
