import {
  correctObservation,
  createObservation,
  type Observation,
} from "@notinha/domain/prices/observation";
import type { LocalDate } from "@notinha/domain/primitives";
import { MAX_RECEIPT_LINE_COUNT } from "@notinha/domain/reading/receipt-reading";
import {
  differenceBy,
  differenceWith,
  isEqual,
  sortBy,
  uniqBy,
} from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";

import { listData, type PreparedWrite } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getObservationCollection } from "./collections";
import { writeObservationJob } from "../index-queue/job-writers";
import { prepareWithdrawnRejections } from "./withdrawn-rejections";

type SharedLine = {
  lineId: string;
  productId: string;
  unitPriceCents: number;
  discountCents: number;
  edited: boolean;
};

/** What one receipt shares. */
export type Publication = {
  userId: string;
  storeId: string;
  observedAt: LocalDate;
  observedTime: string | null;
  lines: SharedLine[];
};

/** Returns one observation for each product. A price that `storedObservations` already has keeps its reports and decisions. */
function buildObservations(
  { firestore, clock }: FunctionServices,
  receiptId: string,
  { lines, ...purchase }: Publication,
  storedObservations: Observation[],
): Observation[] {
  // Of a product's repeated lines, one that is as printed is the better evidence.
  const printedFirst = sortBy(lines, [({ edited }) => Number(edited)]);
  return uniqBy(printedFirst, ({ productId }) => productId).map(
    ({ lineId, ...line }) => {
      const fields = { ...purchase, ...line, receiptId, sourceLineId: lineId };
      const stored = storedObservations.find(
        ({ productId, unitPriceCents }) =>
          productId === line.productId &&
          unitPriceCents === line.unitPriceCents,
      );
      return stored
        ? correctObservation(stored, fields)
        : createObservation({
            ...fields,
            id: getObservationCollection(firestore).doc().id,
            publishedAt: clock.getTime(),
          });
    },
  );
}

/**
 * Makes the receipt's observations equal to `publication`, or removes them all when it is null, and writes
 * the job that updates the index. It serves publishing, correcting, unsharing and deleting.
 */
export async function prepareReceiptObservations(
  services: FunctionServices,
  transaction: Transaction,
  receiptId: string,
  publication: Publication | null,
): Promise<PreparedWrite<Observation[]>> {
  const collection = getObservationCollection(services.firestore);
  const { docs } = await transaction.get(
    collection
      .where("receiptId", "==", receiptId)
      .limit(MAX_RECEIPT_LINE_COUNT),
  );
  const stored = listData(docs);
  const built = publication
    ? buildObservations(services, receiptId, publication, stored)
    : [];
  const withdrawn = differenceBy(stored, built, ({ id }) => id);
  const rejections = await prepareWithdrawnRejections(
    services,
    transaction,
    built,
    withdrawn,
  );
  const observations = rejections.result;
  const changed = differenceWith(observations, stored, isEqual);
  const obsolete = differenceWith(stored, observations, isEqual);

  return {
    result: observations,
    write() {
      rejections.write();
      for (const { id } of withdrawn) transaction.delete(collection.doc(id));
      for (const observation of changed)
        transaction.set(collection.doc(observation.id), observation);
      if (changed.length > 0 || obsolete.length > 0)
        writeObservationJob(
          services,
          transaction,
          changed,
          obsolete,
          receiptId,
        );
    },
  };
}
