import type { listOperations } from "@notinha/domain/lists/operations";

import type { Feature } from "../core/feature";

export const listFeature: Feature<typeof listOperations> = { handlers: {} };
