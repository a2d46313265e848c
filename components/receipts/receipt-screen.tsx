import type { ReactNode } from "react";

import { useReceipt } from "@/hooks/receipts/use-receipt";
import { useReceiptActions } from "@/hooks/receipts/use-receipt-actions";

import { PublishedReceiptScreen } from "./published-receipt-screen";
import { ReceiptFallback } from "./receipt-fallback";
import { UnreadReceiptScreen } from "./unread-receipt-screen";
import { ReviewScreen } from "./review/review-screen";

/** Shows the screen for the receipt's current status, and follows it as it changes. */
export function ReceiptScreen({ receiptId }: { receiptId: string }): ReactNode {
  const remote = useReceipt(receiptId);
  const content = remote.data;
  const actions = useReceiptActions(receiptId, content?.receipt);

  if (!content) {
    // The user's own discard removes the receipt just before the screen closes, which is not "not found".
    const data = actions.hasStartedDiscarding ? undefined : content;
    return <ReceiptFallback variant="compact" remote={{ ...remote, data }} />;
  }
  if (!content.detail)
    return <UnreadReceiptScreen receipt={content.receipt} actions={actions} />;
  if (content.receipt.status === "ready")
    return <ReviewScreen content={content} actions={actions} />;
  return <PublishedReceiptScreen content={content} actions={actions} />;
}
