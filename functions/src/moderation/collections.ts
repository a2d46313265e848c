import { moderationActionSchema } from "@notinha/domain/moderation/action";
import { nameReportSchema } from "@notinha/domain/moderation/names";
import { idSchema } from "@notinha/domain/primitives";
import { z } from "zod";

import { defineCollection } from "../core/collection";
import { jobStateSchema } from "../core/jobs";

export const getActionCollection = defineCollection(
  "moderationActions",
  moderationActionSchema,
);

export const getNameReportCollection = defineCollection(
  "nameReports",
  nameReportSchema,
);

/** Completes a merge whose request was interrupted. */
export const getMergeJobCollection = defineCollection(
  "mergeJobs",
  jobStateSchema.extend({ task: z.object({ actionId: idSchema }) }),
);
