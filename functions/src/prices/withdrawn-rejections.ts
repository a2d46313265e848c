import {
  isRejected,
  type Observation,
  rejectionSchema,
  restoreRejection,
} from "@notinha/domain/prices/observation";
import { timestampSchema } from "@notinha/domain/primitives";
import { milliseconds } from "date-fns";
import { isEqual, omit } from "es-toolkit";
import type { Transaction } from "firebase-admin/firestore";
import { z } from "zod";

import {
  defineCollection,
  findData,
  type PreparedWrite,
} from "../core/collection";
import { createHashId } from "../core/hash";
import type { FunctionServices } from "../core/services";

/** Longer than a price is current, and within the 30 days in which a deleted account's data must go. */
const RETENTION_MS = milliseconds({ days: 28 });

/** For one account, the hidden prices that it withdrew. Ids and keys are hashes, so it names no user, product or amount. */
export const getWithdrawnRejectionCollection = defineCollection(
  "withdrawnRejections",
  z.object({
    rejections: z.record(z.string(), rejectionSchema),
    expiresAt: timestampSchema,
  }),
);

function getPriceKey({
  userId,
  productId,
  unitPriceCents,
  observedAt,
}: Observation): string {
  return createHashId(userId, productId, unitPriceCents, observedAt);
}

/**
 * Keeps a price that reports or a moderator hid from returning when its owner withdraws it and shares it again.
 * Remembers the rejected ones among `withdrawn`, and returns `observations` with those remembered hidden again.
 */
export async function prepareWithdrawnRejections(
  { firestore, clock }: FunctionServices,
  transaction: Transaction,
  observations: Observation[],
  withdrawn: Observation[],
): Promise<PreparedWrite<Observation[]>> {
  const userId = [...observations, ...withdrawn][0]?.userId;
  if (!userId) return { result: observations, write() {} };
  const reference = getWithdrawnRejectionCollection(firestore).doc(
    createHashId("withdrawnRejections", userId),
  );
  const stored = findData(await transaction.get(reference))?.rejections ?? {};
  const rejections: typeof stored = omit(stored, observations.map(getPriceKey));
  for (const observation of withdrawn.filter(isRejected))
    rejections[getPriceKey(observation)] = rejectionSchema.parse(observation);

  return {
    result: observations.map((observation) => {
      const rejection = stored[getPriceKey(observation)];
      return rejection ? restoreRejection(observation, rejection) : observation;
    }),
    write() {
      if (!isEqual(rejections, stored))
        transaction.set(reference, {
          rejections,
          expiresAt: clock.getTime() + RETENTION_MS,
        });
    },
  };
}
