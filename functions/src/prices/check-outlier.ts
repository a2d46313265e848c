import { addLocalDays, getBrasiliaDate } from "@notinha/domain/calendar";
import { getMedianCents } from "@notinha/domain/prices/history";
import {
  type Observation,
  setHiddenReason,
} from "@notinha/domain/prices/observation";
import {
  isConfirmingPair,
  isOutlier,
  MAX_MEDIAN_SAMPLE_COUNT,
  OUTLIER_WINDOW_DAY_COUNT,
} from "@notinha/domain/prices/outliers";
import type { Query, Transaction } from "firebase-admin/firestore";

import { requireData } from "../core/collection";
import type { FunctionServices } from "../core/services";
import { getObservationCollection } from "./collections";
import { writeObservationJob } from "./job-writers";
import { queryPairObservations, queryVisibleObservations } from "./queries";

const MAX_CONFIRMATION_CANDIDATE_COUNT = 20;

/** Returns the median of the product's latest visible observations of the last 30 days, or null without any. */
export async function getProductMedianCents(
  { firestore, clock }: FunctionServices,
  productId: string,
): Promise<number | null> {
  const today = getBrasiliaDate(clock.getTime());
  const { docs } = await getObservationCollection(firestore)
    .where("productId", "==", productId)
    .where("hidden", "==", false)
    .where("orderKey", ">", addLocalDays(today, -OUTLIER_WINDOW_DAY_COUNT))
    .orderBy("orderKey", "desc")
    .limit(MAX_MEDIAN_SAMPLE_COUNT)
    .get();
  // With edited prices in the median, one account could make true prices outliers and its own outlier normal.
  const printedPrices = docs
    .map((doc) => doc.data())
    .filter(({ edited }) => !edited);
  return printedPrices.length > 0 ? getMedianCents(printedPrices) : null;
}

async function findConfirmingObservations(
  transaction: Transaction,
  query: Query<Observation>,
  observation: Observation,
): Promise<Observation[]> {
  const { docs } = await transaction.get(
    query.limit(MAX_CONFIRMATION_CANDIDATE_COUNT),
  );
  return docs
    .map((doc) => doc.data())
    .filter((candidate) => isConfirmingPair(candidate, observation));
}

/**
 * Shows an unchecked observation unless it is an unconfirmed outlier, and shows the earlier outliers
 * that it confirms. Returns those; their own job indexes them if the caller is interrupted.
 */
export async function checkOutlier(
  services: FunctionServices,
  { id, productId }: Observation,
): Promise<Observation[]> {
  const { firestore } = services;
  const collection = getObservationCollection(firestore);
  // Read outside the transaction, which would otherwise lock the product in every store.
  const medianCents = await getProductMedianCents(services, productId);

  return firestore.runTransaction(async (transaction) => {
    const observation = requireData(await transaction.get(collection.doc(id)));
    if (observation.hiddenReason !== "unchecked") return [];

    const confirmedOutliers = await findConfirmingObservations(
      transaction,
      queryPairObservations(firestore, observation)
        .where("hiddenReason", "==", "outlier")
        .orderBy("orderKey", "desc"),
      observation,
    );
    let isVisible =
      !isOutlier(observation.unitPriceCents, medianCents) ||
      confirmedOutliers.length > 0;
    if (!isVisible) {
      const confirmations = await findConfirmingObservations(
        transaction,
        queryVisibleObservations(firestore, observation),
        observation,
      );
      isVisible = confirmations.length > 0;
    }

    transaction.set(
      collection.doc(id),
      setHiddenReason(
        { ...observation, medianCents },
        isVisible ? null : "outlier",
      ),
    );
    for (const outlier of confirmedOutliers)
      transaction.set(
        collection.doc(outlier.id),
        setHiddenReason(outlier, null),
      );
    if (confirmedOutliers.length > 0)
      writeObservationJob(services, transaction, confirmedOutliers);
    return confirmedOutliers;
  });
}
