import { updateDocument } from "../core/collection";
import { drainQuery } from "../core/drain-query";
import type { FunctionServices } from "../core/services";
import { getFlagCollection, getObservationCollection } from "./collections";
import { prepareSampleAnonymization } from "./price-samples";

const ANONYMIZATION_PAGE_SIZE = 50;

/** Unlinks the user's observations and deletes the user's flags. Prices, verdicts and flag counts stay. */
export async function anonymizeUserObservations(
  { firestore }: FunctionServices,
  userId: string,
): Promise<void> {
  const pageQuery = getObservationCollection(firestore)
    .where("userId", "==", userId)
    .limit(ANONYMIZATION_PAGE_SIZE);
  let observationCount: number;
  do {
    observationCount = await firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(pageQuery);
      const samples = await prepareSampleAnonymization(
        firestore,
        transaction,
        userId,
        docs.map((doc) => doc.data().productId),
      );
      samples.write();
      for (const snapshot of docs)
        updateDocument(transaction, snapshot, {
          userId: null,
          receiptId: null,
          sourceLineId: null,
        });
      return docs.length;
    });
  } while (observationCount === ANONYMIZATION_PAGE_SIZE);
  await drainQuery(
    getFlagCollection(firestore).where("userId", "==", userId),
    (transaction, { ref }) => transaction.delete(ref),
  );
}
