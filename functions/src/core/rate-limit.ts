import { AppError, type ErrorCode } from "@notinha/domain/errors";
import { timestampSchema } from "@notinha/domain/primitives";
import { z } from "zod";

import { defineCollection } from "./collection";
import { createHashId } from "./hash";
import type { FunctionServices } from "./services";

export const getRateLimitCollection = defineCollection(
  "rateLimits",
  z.object({ requestCount: z.int(), expiresAt: timestampSchema }),
);

export type RateLimit = {
  name: string;
  maxRequestCount: number;
  windowMs: number;
  errorCode?: ErrorCode;
};

/** Counts one request by `subject` (stored hashed), and throws when the window's limit is reached. */
export async function consumeRateLimit(
  { firestore, clock }: FunctionServices,
  { name, maxRequestCount, windowMs, errorCode = "rateLimited" }: RateLimit,
  subject: string,
): Promise<void> {
  const reference = getRateLimitCollection(firestore).doc(
    createHashId(name, subject),
  );
  const now = clock.getTime();
  await firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    const counter =
      stored && stored.expiresAt > now
        ? stored
        : { requestCount: 0, expiresAt: now + windowMs };
    if (counter.requestCount >= maxRequestCount) {
      throw new AppError(
        errorCode,
        `Limit ${name} allows ${maxRequestCount} requests in ${windowMs} ms`,
      );
    }
    transaction.set(reference, {
      ...counter,
      requestCount: counter.requestCount + 1,
    });
  });
}
