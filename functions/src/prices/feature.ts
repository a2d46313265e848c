import type { priceOperations } from "@notinha/domain/prices/operations";

import type { Feature } from "../core/feature";

export const priceFeature: Feature<typeof priceOperations> = { handlers: {} };
