import type {
  OperationInput,
  OperationOutput,
} from "@notinha/domain/operations";
import type { Receipt } from "@notinha/domain/receipts/receipt";
import type { UseMutationResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { playSuccessHaptic } from "@/libs/haptics";
import { useServices } from "@/services/services-context";

import { useDeleteReviewDraft } from "./use-review-draft";
import { useStoreOutcomeToast } from "./use-store-outcome-toast";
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
  deleteReceipt: () => Promise<void>;
  /** Also true for a deletion. */
  hasStartedDiscarding: boolean;
  retryReceipt: () => void;
  isRetrying: boolean;
};

/** A pending receipt is discarded, and a published one is deleted. */
type Removal = "discard" | "delete";

export function useConfirmRemoval(): (removal: Removal) => Promise<boolean> {
  const { t } = useTranslation(["receipts", "common"]);
  const { requestConfirmation } = useServices();
  return (removal) =>
    requestConfirmation({
      title: t(`${removal}.title`),
      message: t(`${removal}.message`),
      confirmLabel: t(`${removal}.action`),
      cancelLabel: t("common:cancel"),
      isDestructive: true,
    });
}

export function useUpdateReceiptLine(): UseMutationResult<
  OperationOutput<"updateReceiptLine">,
  Error,
  OperationInput<"updateReceiptLine">
> {
  return useOperationMutation("updateReceiptLine");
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
  const confirmRemoval = useConfirmRemoval();
  const deleteDraft = useDeleteReviewDraft();
  const showStoreOutcomes = useStoreOutcomeToast();
  const publishMutation = useOperationMutation("publishReceipt");
  const removalMutations = {
    discard: useOperationMutation("discardReceipt"),
    delete: useOperationMutation("deleteReceipt"),
  };
  const retryMutation = useOperationMutation("retryReceipt");

  const isPublished = receipt?.status === "published";
  useEffect(() => {
    if (isPublished) deleteDraft(receiptId);
  }, [isPublished, deleteDraft, receiptId]);

  async function removeReceipt(removal: Removal): Promise<void> {
    if (!(await confirmRemoval(removal))) return;
    await removalMutations[removal]
      // Unlike the promise, this callback does not run once the user has left the screen.
      .mutateAsync({ receiptId }, { onSuccess: goBack })
      .then(() => {
        deleteDraft(receiptId);
        receipt?.imagePaths.forEach(mediaStore.deleteDownloads);
        toast(t(`${removal}.done`));
      })
      .catch(showError);
  }

  return {
    publishReceipt(input) {
      publishMutation.mutateAsync(input).then(({ storeOutcomes }) => {
        playSuccessHaptic();
        showStoreOutcomes(storeOutcomes);
      }, showError);
    },
    hasStartedPublishing:
      publishMutation.isPending || publishMutation.isSuccess,
    wasPublishRequested: !publishMutation.isIdle,
    isRewardEarned: publishMutation.data?.rewardEarned ?? false,
    discardReceipt: () => removeReceipt("discard"),
    deleteReceipt: () => removeReceipt("delete"),
    hasStartedDiscarding: Object.values(removalMutations).some(
      ({ isPending, isSuccess }) => isPending || isSuccess,
    ),
    retryReceipt: () =>
      retryMutation.mutate({ receiptId }, { onError: showError }),
    isRetrying: retryMutation.isPending,
  };
}
