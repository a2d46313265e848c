import type { Receipt } from "@notinha/domain/receipts/receipt";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ButtonProps } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { useCreateListFromReceipt } from "@/hooks/lists/use-create-list-from-receipt";
import { useReceipt } from "@/hooks/receipts/use-receipt";
import { useReceiptList } from "@/hooks/receipts/use-receipt-list";
import { useErrorToast } from "@/hooks/ui/use-error-message";

function CreateListState({
  secondaryAction,
}: {
  secondaryAction?: ButtonProps;
}): ReactNode {
  const { t } = useTranslation("lists");
  const router = useRouter();
  return (
    <EmptyState
      illustration="list"
      title={t("overview.emptyTitle")}
      message={t("overview.emptyMessage")}
      action={{
        label: t("overview.create"),
        icon: "plus",
        onPress: () => router.push("/list-name"),
      }}
      secondaryAction={secondaryAction}
    />
  );
}

function CreateFromReceiptState({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation("lists");
  const createListFromReceipt = useCreateListFromReceipt();
  const showError = useErrorToast();
  const { data, error, refetch } = useReceipt(receipt.id);

  function startFromReceipt(): void {
    if (data?.detail) return createListFromReceipt(receipt, data.detail.lines);
    showError(error);
    refetch();
  }

  return (
    <CreateListState
      secondaryAction={{
        label: t("overview.startFromReceipt"),
        isLoading: data === undefined && !error,
        onPress: startFromReceipt,
      }}
    />
  );
}

export function FirstListState(): ReactNode {
  const lastReceipt = useReceiptList("published").data?.[0];
  return lastReceipt ? (
    <CreateFromReceiptState receipt={lastReceipt} />
  ) : (
    <CreateListState />
  );
}
