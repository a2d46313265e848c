import type { Receipt } from "@notinha/domain/receipts/receipt";
import { useState } from "react";

import {
  createReceiptListSubscription,
  type ReceiptGroup,
} from "@/api/receipts";
import { useServices } from "@/services/services-context";

import { type UnsentScan, useUnsentScans } from "./use-scan-queue";
import { type RemoteData, useSubscription } from "../core/use-subscription";
import { useUser } from "../accounts/use-user";

const FIRST_PAGE_SIZE = 30;

export type ReceiptList = RemoteData<Receipt[]> & {
  hasNextPage: boolean;
  loadNextPage: () => void;
};

/** Subscribes to the newest receipts of `group`. Each further page raises the limit of the same query. */
export function useReceiptList(group: ReceiptGroup): ReceiptList {
  const { firebase } = useServices();
  const user = useUser();
  const [loadedReceipts, setLoadedReceipts] = useState<Receipt[]>();
  // A query with a higher limit reads its earlier documents again, so doubling keeps the total reads linear.
  const maxCount = loadedReceipts ? 2 * loadedReceipts.length : FIRST_PAGE_SIZE;
  const receipts = useSubscription(
    "receipts",
    [group, maxCount],
    createReceiptListSubscription(firebase, user.id, group, maxCount),
  );
  const isFull = receipts.data?.length === maxCount;

  return {
    ...receipts,
    data: receipts.data ?? loadedReceipts,
    hasNextPage: isFull || (!receipts.data && loadedReceipts !== undefined),
    loadNextPage() {
      if (isFull) setLoadedReceipts(receipts.data);
    },
  };
}

/** Adds the scans that are only on this phone, newest first. */
export function usePendingReceipts(): ReceiptList & { scans: UnsentScan[] } {
  const receipts = useReceiptList("pending");
  // After a lost response, the server lists a receipt that is still in the queue.
  const listedIds = new Set(receipts.data?.map(({ id }) => id));
  const scans = useUnsentScans()
    .filter(({ payload }) => !listedIds.has(payload.receiptId))
    .reverse();
  // An extended receipt is about to be replaced, so only its scan has a row.
  const extendedIds = new Set(
    scans
      .filter(({ status }) => status !== "rejected")
      .map(({ payload }) => payload.extendedReceiptId),
  );
  return {
    ...receipts,
    data: receipts.data?.filter(({ id }) => !extendedIds.has(id)),
    scans,
  };
}
