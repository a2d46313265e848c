import { moderationActionSchema } from "@notinha/domain/moderation/action";

import { defineCollection } from "../core/collection";

export const getActionCollection = defineCollection(
  "moderationActions",
  moderationActionSchema,
);
