import { idSchema, localDateSchema } from "@notinha/domain/primitives";
import { withMigrations } from "@notinha/domain/stored-format";
import { z } from "zod";

import { defineCollection } from "../core/collection";
import { jobStateSchema } from "../core/jobs";

const priceKeySchema = z.object({
  productId: idSchema,
  storeId: idSchema,
  observedAt: localDateSchema,
});

const indexingTaskSchema = z.discriminatedUnion("type", [
  z.object({
    type: z.literal("observations"),
    observationIds: z.array(idSchema),
    /** The receipt that is told when the job ends. */
    receiptId: idSchema.nullable().default(null),
    /** Where those observations were before a correction, a merge or their deletion. */
    previousKeys: z.array(priceKeySchema),
  }),
  z.object({ type: z.literal("storeMove"), storeId: idSchema }),
  z.object({
    type: z.literal("productMerge"),
    sourceProductId: idSchema,
    targetProductId: idSchema,
  }),
]);
export type IndexingTask = z.infer<typeof indexingTaskSchema>;
export type IndexingTaskOf<Type> = Extract<IndexingTask, { type: Type }>;

/** A job is written with the change that needs it, and deleted when the index is up to date. */
export const getIndexingJobCollection = defineCollection(
  "indexingJobs",
  withMigrations(jobStateSchema.extend({ task: indexingTaskSchema }), [
    ({ task, retryAt, retryCount }) => ({
      task,
      retryAt,
      status: "ready",
      attemptCount: retryCount,
    }),
  ]),
);
