import { getIndexingJobCollection } from "@notinha/functions/index-queue/collections";
import { randomUUID } from "node:crypto";

import { addLocalDays, getBrasiliaDate } from "@notinha/domain/calendar";
import type { Area } from "@notinha/domain/geography/area";
import type { Observation } from "@notinha/domain/prices/observation";
import type { ProductSummary } from "@notinha/domain/products/product";
import type { StoreSummary } from "@notinha/domain/stores/store";
import { requireData } from "@notinha/functions/core/collection";
import type { FunctionServices } from "@notinha/functions/core/services";
import { getObservationCollection } from "@notinha/functions/prices/collections";
import { processIndexingJob } from "@notinha/functions/indexing/indexing-jobs";
import {
  prepareReceiptObservations,
  type Publication,
} from "@notinha/functions/prices/receipt-observations";
import { delay } from "es-toolkit";

import { TEST_CITY } from "./backend";

export const TEST_AREA: Area = {
  lat: TEST_CITY.lat,
  lng: TEST_CITY.lng,
  radiusKm: 5,
  cityId: TEST_CITY.id,
};

export type PriceOptions = {
  product: Pick<ProductSummary, "id">;
  store: StoreSummary;
  unitPriceCents: number;
  /** How many days before the clock's date the purchase was. */
  ageInDays?: number;
  observedTime?: string;
  discountCents?: number;
  edited?: boolean;
  userId?: string;
  receiptId?: string;
};

const POLL_INTERVAL_MS = 50;

let publicationCount = 0;

/** Makes a receipt's observations equal to `publication`, and leaves the indexing job pending. */
export function setReceiptObservations(
  services: FunctionServices,
  receiptId: string,
  publication: Publication | null,
): Promise<Observation[]> {
  // A test's clock does not advance, and publication time orders the prices of one day.
  const publishedAt = services.clock.getTime() + publicationCount++;
  return services.firestore.runTransaction(async (transaction) => {
    const observations = await prepareReceiptObservations(
      { ...services, clock: { getTime: () => publishedAt } },
      transaction,
      receiptId,
      publication,
    );
    observations.write();
    return observations.result;
  });
}

/**
 * Publishes a one-line receipt of a new user, and leaves its indexing job pending. Returns the observation's id.
 * Repeating a `receiptId` corrects that receipt.
 */
export async function publishPrice(
  services: FunctionServices,
  {
    product,
    store,
    unitPriceCents,
    ageInDays = 0,
    observedTime,
    discountCents = 0,
    edited = false,
    userId = randomUUID(),
    receiptId = randomUUID(),
  }: PriceOptions,
): Promise<string> {
  const today = getBrasiliaDate(services.clock.getTime());
  const [observation] = await setReceiptObservations(services, receiptId, {
    userId,
    storeId: store.id,
    observedAt: addLocalDays(today, -ageInDays),
    observedTime: observedTime ?? null,
    lines: [
      {
        lineId: `line-of-${receiptId}`,
        productId: product.id,
        unitPriceCents,
        discountCents,
        edited,
      },
    ],
  });
  if (!observation) throw new Error(`receiptId ${receiptId} has no price`);
  return observation.id;
}

/** Does the work of the `indexReceiptPrices` trigger, which does not fire in a test's project. */
export async function processPendingJobs(
  services: FunctionServices,
): Promise<void> {
  const query = getIndexingJobCollection(services.firestore)
    .orderBy("retryAt")
    .limit(1);
  while (true) {
    const [job] = (await query.get()).docs;
    if (!job) return;
    // In the dev stack, the trigger may already be running the job.
    if (job.data().status !== "ready") await delay(POLL_INTERVAL_MS);
    else await processIndexingJob(services, job.id);
  }
}

export async function getObservation(
  { firestore }: FunctionServices,
  id: string,
): Promise<Observation> {
  return requireData(await getObservationCollection(firestore).doc(id).get());
}

/** Gives a product a price at a store through publication, the outlier check, indexing and alerts. */
export async function addPrice(
  services: FunctionServices,
  options: PriceOptions,
): Promise<Observation> {
  const observationId = await publishPrice(services, options);
  await processPendingJobs(services);
  return getObservation(services, observationId);
}
