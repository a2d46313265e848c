import { alertSchema } from "@notinha/domain/alerts/alert";
import { idSchema, timestampSchema } from "@notinha/domain/primitives";
import { z } from "zod";

import { defineCollection } from "../core/collection";

export const getAlertCollection = defineCollection("alerts", alertSchema);

/** One document per user and product, so that the 24 h limit spans a user's alerts and outlives them. */
export const getAlertCooldownCollection = defineCollection(
  "alertCooldowns",
  z.object({ userId: idSchema, expiresAt: timestampSchema }),
);
