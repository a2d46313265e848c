import type { OperationInput } from "@notinha/domain/operations";
import type { Receipt } from "@notinha/domain/receipts/receipt";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { playSuccessHaptic } from "@/libs/haptics";
import { useServices } from "@/services/services-context";

import { useOperationMutation } from "../core/use-operation";
import { PRICE_OPERATION_NAMES } from "../prices/price-operations";
import { useRefreshAfterIndexing } from "../prices/use-refresh-after-indexing";
import { useErrorToast } from "../ui/use-error-message";
import { useGoBack } from "../ui/use-go-back";
import { useDeleteReviewDraft } from "./use-review-draft";

export type ReceiptActions = {
  publish: (input: OperationInput<"publishReceipt">) => void;
  /** True from the tap on, unless the request fails. */
  hasStartedPublishing: boolean;
  /** Stays true after a timeout, because the server may still have published the receipt. */
  wasPublishRequested: boolean;
  isRewardEarned: boolean;
  discard: () => Promise<void>;
  hasStartedDiscarding: boolean;
  retry: () => void;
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
  const refreshAfterIndexing = useRefreshAfterIndexing();
  const { mediaStore } = useServices();
  const confirmDiscard = useConfirmDiscard();
  const deleteDraft = useDeleteReviewDraft();
  const publication = useOperationMutation("publishReceipt", [
    ...PRICE_OPERATION_NAMES,
    "searchStores",
    "getSpending",
    "getReceiptSavings",
  ]);
  const discarding = useOperationMutation("discardReceipt");
  const retrying = useOperationMutation("retryReceipt");

  const isPublished = receipt?.status === "published";
  useEffect(() => {
    if (isPublished) deleteDraft(receiptId);
  }, [isPublished, deleteDraft, receiptId]);

  return {
    publish(input) {
      publication
        .mutateAsync(input)
        .then(playSuccessHaptic, showError)
        // Also after a timeout, because the server may have published the receipt.
        .finally(refreshAfterIndexing);
    },
    hasStartedPublishing: publication.isPending || publication.isSuccess,
    wasPublishRequested: !publication.isIdle,
    isRewardEarned: publication.data?.rewardEarned ?? false,
    async discard() {
      if (!(await confirmDiscard())) return;
      await discarding
        // Unlike the promise, this callback does not run once the user has left the screen.
        .mutateAsync({ receiptId }, { onSuccess: goBack })
        .then(() => {
          deleteDraft(receiptId);
          receipt?.imagePaths.forEach(mediaStore.deleteDownloads);
          toast(t("discard.done"));
        })
        .catch(showError);
    },
    hasStartedDiscarding: discarding.isPending || discarding.isSuccess,
    retry: () => retrying.mutate({ receiptId }, { onError: showError }),
    isRetrying: retrying.isPending,
  };
}
