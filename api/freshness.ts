import {
  type CellRevision,
  cellRevisionSchema,
} from "@notinha/domain/prices/cell-revision";
import { type Receipt, receiptSchema } from "@notinha/domain/receipts/receipt";
import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  where,
} from "firebase/firestore";

import type { FirebaseClient } from "@/services/core/types";

import { createQuerySubscription, type Subscription } from "./subscriptions";

/** More than a user publishes while the first one is being indexed. */
const LATEST_RECEIPT_COUNT = 3;

export function createCellRevisionsSubscription(
  { firestore }: FirebaseClient,
  cellIds: string[],
): Subscription<CellRevision[]> {
  return createQuerySubscription(
    query(
      collection(firestore, "cellRevisions"),
      where(documentId(), "in", cellIds),
      limit(cellIds.length),
    ),
    cellRevisionSchema,
  );
}

export function createLatestPublicationsSubscription(
  { firestore }: FirebaseClient,
  userId: string,
): Subscription<Receipt[]> {
  return createQuerySubscription(
    query(
      collection(firestore, "receipts"),
      where("userId", "==", userId),
      where("status", "==", "published"),
      orderBy("publishedAt", "desc"),
      limit(LATEST_RECEIPT_COUNT),
    ),
    receiptSchema,
  );
}
