import type { storeOperations } from "@notinha/domain/stores/operations";

import type { Feature } from "../core/feature";

export const storeFeature: Feature<typeof storeOperations> = { handlers: {} };
