import type { privacyOperations } from "@notinha/domain/privacy/operations";

import type { Feature } from "../core/feature";

export const privacyFeature: Feature<typeof privacyOperations> = {
  handlers: {},
};
