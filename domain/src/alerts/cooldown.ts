import { milliseconds } from "date-fns";
import { z } from "zod";

import { addLocalDays, getBrasiliaDayStart } from "../calendar";
import { CURRENT_PRICE_DAY_COUNT, type DatedPrice } from "../prices/price";
import { idSchema, priceCentsSchema, timestampSchema } from "../primitives";
import type { AlertCondition } from "./alert";

const COOLDOWN_MS = milliseconds({ hours: 24 });

/** What a user was last told about a product. */
export const alertCooldownSchema = z.object({
  userId: idSchema,
  /** When 24 h have passed and the announced price is no longer current. */
  expiresAt: timestampSchema,
  /** Without it, no alert fires before `expiresAt`. */
  announcement: z
    .object({ unitPriceCents: priceCentsSchema, sentAt: timestampSchema })
    .nullable()
    .default(null),
});
type AlertCooldown = z.infer<typeof alertCooldownSchema>;

export function createCooldown(
  userId: string,
  { unitPriceCents, observedAt }: DatedPrice,
  now: number,
): AlertCooldown {
  const staleDate = addLocalDays(observedAt, CURRENT_PRICE_DAY_COUNT + 1);
  return {
    userId,
    expiresAt: Math.max(now + COOLDOWN_MS, getBrasiliaDayStart(staleDate)),
    announcement: { unitPriceCents, sentAt: now },
  };
}

/** After 24 h, a threshold alert still waits for a price below the announced one. A drop is always news. */
export function isCoolingDown(
  { expiresAt, announcement }: AlertCooldown,
  { mode }: AlertCondition,
  unitPriceCents: number,
  now: number,
): boolean {
  if (now >= expiresAt) return false;
  if (!announcement || now < announcement.sentAt + COOLDOWN_MS) return true;
  return (
    mode === "belowThreshold" && unitPriceCents >= announcement.unitPriceCents
  );
}
