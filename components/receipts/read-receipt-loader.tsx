import { idSchema } from "@notinha/domain/primitives";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { type ReadReceipt, useReceipt } from "@/hooks/receipts/use-receipt";

import { ReceiptFallback } from "./receipt-fallback";
import { NotFoundScreen } from "../shell/not-found-screen";

type LoaderProps = {
  variant?: "compact" | "sheet";
  children: (content: ReadReceipt) => ReactNode;
};

function LoadedReceipt({
  receiptId,
  variant = "sheet",
  children,
}: LoaderProps & { receiptId: string }): ReactNode {
  const remote = useReceipt(receiptId);
  return remote.data?.detail ? (
    children(remote.data)
  ) : (
    <ReceiptFallback remote={remote} variant={variant} />
  );
}

/** Supplies the ready or published receipt in the route's `receiptId` to a screen that edits it. */
export function ReadReceiptLoader(props: LoaderProps): ReactNode {
  const { data: receiptId } = idSchema.safeParse(
    useLocalSearchParams().receiptId,
  );
  return receiptId ? (
    <LoadedReceipt receiptId={receiptId} {...props} />
  ) : (
    <NotFoundScreen />
  );
}
