import { moderationActionSchema } from "@notinha/domain/moderation/action";
import { nameReportSchema } from "@notinha/domain/moderation/names";

import { defineCollection } from "../core/collection";

export const getActionCollection = defineCollection(
  "moderationActions",
  moderationActionSchema,
);

export const getNameReportCollection = defineCollection(
  "nameReports",
  nameReportSchema,
);
