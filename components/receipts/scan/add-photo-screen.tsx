import type { Receipt } from "@notinha/domain/receipts/receipt";
import { useRouter } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useReceipt } from "@/hooks/receipts/use-receipt";
import { useScanSession } from "@/hooks/receipts/use-scan-session";

import { ReceiptCamera } from "./receipt-camera";
import { IconButton } from "../../ui/icon-button";
import { ReceiptFallback } from "../receipt-fallback";

function AddPhotoCamera({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation("common");
  const router = useRouter();
  const session = useScanSession(
    () => router.dismissTo("/receipts?tab=pending"),
    receipt,
  );
  return (
    <ReceiptCamera
      session={session}
      barContent={
        <IconButton icon="close" label={t("close")} onPress={router.back} />
      }
    />
  );
}

/** Photographs the part that a receipt lacks. The server then reads all of its photos again. */
export function AddPhotoScreen({
  receiptId,
}: {
  receiptId: string;
}): ReactNode {
  const content = useReceipt(receiptId);
  if (!content.data)
    return <ReceiptFallback remote={content} variant="compact" />;
  return <AddPhotoCamera receipt={content.data.receipt} />;
}
