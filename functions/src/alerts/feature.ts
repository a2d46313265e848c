import type { alertOperations } from "@notinha/domain/alerts/operations";

import type { Feature } from "../core/feature";

export const alertFeature: Feature<typeof alertOperations> = { handlers: {} };
