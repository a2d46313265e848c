import { idSchema } from "@notinha/domain/primitives";
import { withMigrations } from "@notinha/domain/stored-format";
import { z } from "zod";

import { defineCollection } from "../core/collection";
import { jobStateSchema } from "../core/jobs";

export const getAccountDeletionCollection = defineCollection(
  "accountDeletions",
  withMigrations(
    jobStateSchema.extend({ task: z.object({ userId: idSchema }) }),
    [
      // Version 1 named the document after its user.
      ({ finalPassAt, documentId }) => ({
        task: { userId: documentId },
        status: "waiting",
        attemptCount: 0,
        retryAt: finalPassAt,
      }),
    ],
  ),
);
