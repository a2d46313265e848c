import { timestampSchema } from "@notinha/domain/primitives";
import { z } from "zod";

import { defineCollection } from "../core/collection";

/** One document per deletion in progress, with the user's id as its own. */
export const getAccountDeletionCollection = defineCollection(
  "accountDeletions",
  z.object({ finalPassAt: timestampSchema }),
);
