import type {
  ReadReceipt,
  Receipt,
  ReceiptDetail,
} from "@notinha/domain/receipts/receipt";
import { useEffect, useEffectEvent } from "react";

import {
  createReceiptDetailSubscription,
  createReceiptSubscription,
} from "@/api/receipts";
import { useServices } from "@/services/services-context";

import { useReceiptList } from "./use-receipt-list";
import { type RemoteData, useSubscription } from "../core/use-subscription";

export type { ReadReceipt };

type ReceiptContent = ReadReceipt | { receipt: Receipt; detail: null };

function hasDetail({ status }: Receipt): boolean {
  return status === "ready" || status === "published";
}

export function useReceiptDetail(
  receiptId: string,
): RemoteData<ReceiptDetail | null> {
  const { firebase } = useServices();
  return useSubscription(
    "receiptDetail",
    [receiptId],
    createReceiptDetailSubscription(firebase, receiptId),
  );
}

/** Subscribes to a receipt and its lines. `data` is null for a receipt that was discarded or is not the user's. */
export function useReceipt(
  receiptId: string,
): RemoteData<ReceiptContent | null> {
  const { firebase } = useServices();
  // Firestore can register new listeners serially. The detail is first, because the pending list already has the receipt.
  const remoteDetail = useReceiptDetail(receiptId);
  const remoteReceipt = useSubscription(
    "receipt",
    [receiptId],
    createReceiptSubscription(firebase, receiptId),
  );
  const listedReceipt = useReceiptList("pending").data?.find(
    ({ id }) => id === receiptId,
  );
  const receipt =
    remoteReceipt.data === undefined ? listedReceipt : remoteReceipt.data;

  // The rules end a listener on a document that does not exist yet, so it restarts when reading ends.
  const needsRestart =
    Boolean(receipt && hasDetail(receipt)) && remoteDetail.data === null;
  const restartDetail = useEffectEvent(remoteDetail.refetch);
  useEffect(() => {
    if (needsRestart) restartDetail();
  }, [needsRestart]);

  function getContent(): ReceiptContent | null | undefined {
    if (!receipt) return receipt;
    if (receipt.status === "discarded") return null;
    if (!hasDetail(receipt)) return { receipt, detail: null };
    return remoteDetail.data
      ? { receipt, detail: remoteDetail.data }
      : undefined;
  }

  return {
    data: getContent(),
    error: remoteReceipt.error ?? remoteDetail.error,
    refetch() {
      remoteReceipt.refetch();
      remoteDetail.refetch();
    },
  };
}
