import type { moderationOperations } from "@notinha/domain/moderation/operations";

import type { Feature } from "../core/feature";

export const moderationFeature: Feature<typeof moderationOperations> = {
  handlers: {},
};
