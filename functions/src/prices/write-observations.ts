import { createObservation } from "@notinha/domain/prices/observation";
import type { LocalDate } from "@notinha/domain/primitives";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { partition, uniqBy } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";
import { getObservationCollection } from "./collections";
import { writeObservationJob } from "./job-writers";

type SharedLine = {
  lineId: string;
  productId: string;
  unitPriceCents: number;
  discountCents: number;
  edited: boolean;
};

export type Publication = {
  receiptId: string;
  userId: string;
  store: StoreSummary;
  observedAt: LocalDate;
  observedTime: string | null;
  lines: SharedLine[];
};

export function getObservationId(receiptId: string, productId: string): string {
  return createHashId("observation", receiptId, productId);
}

/** Writes one observation for each product of the receipt, and the job that makes them visible. Reads nothing. */
export function writeReceiptObservations(
  services: FunctionServices,
  transaction: Transaction,
  { receiptId, userId, store, observedAt, observedTime, lines }: Publication,
): void {
  if (lines.length === 0) return;
  // Of a product's repeated lines, one that is as printed is the better evidence.
  const [editedLines, printedLines] = partition(lines, ({ edited }) => edited);
  const observations = uniqBy(
    [...printedLines, ...editedLines],
    ({ productId }) => productId,
  ).map((line) =>
    createObservation({
      id: getObservationId(receiptId, line.productId),
      productId: line.productId,
      storeId: store.id,
      unitPriceCents: line.unitPriceCents,
      discountCents: line.discountCents,
      observedAt,
      observedTime,
      publishedAt: services.clock.getTime(),
      userId,
      receiptId,
      sourceLineId: line.lineId,
      edited: line.edited,
    }),
  );
  const collection = getObservationCollection(services.firestore);
  for (const observation of observations)
    transaction.create(collection.doc(observation.id), observation);
  writeObservationJob(services, transaction, observations);
}
