import { z } from "zod";

import { areaSchema } from "../geography/area";
import { emptySchema, type OperationContracts } from "../operation";
import { areaPriceSchema } from "../prices/price";
import { idSchema } from "../primitives";
import { alertConditionSchema } from "./alert";

export const ALERT_ERROR_CODES = ["alertLimitReached"] as const;

export const alertOperations = {
  /** Creates the caller's alert for the product, or replaces its condition. A paused alert stays paused. */
  setProductAlert: {
    access: "premium",
    changes: ["alerts"],
    input: z.object({ productId: idSchema, condition: alertConditionSchema }),
    output: emptySchema,
  },
  /** Resuming needs Premium, and pausing does not. */
  setAlertActive: {
    access: "user",
    input: z.object({ alertId: idSchema, active: z.boolean() }),
    output: emptySchema,
  },
  deleteAlert: {
    access: "user",
    input: z.object({ alertId: idSchema }),
    output: emptySchema,
  },
  /** Returns the lowest current price for each of the caller's product alerts, by product id. */
  getAlertPrices: {
    access: "user",
    dependsOn: ["alerts", "prices"],
    input: z.object({ area: areaSchema }),
    output: z.object({
      prices: z.record(idSchema, areaPriceSchema.nullable()),
    }),
  },
} satisfies OperationContracts;
