import { differenceInMinutes, parseISO } from "date-fns";

import type { LocalDate } from "../primitives";

/** Long enough to pack, scan and open Review; short enough that few shoppers are home. */
const MAX_PURCHASE_AGE_MINUTES = 20;
/** A till's clock may run ahead of the phone's. */
const MAX_CLOCK_SKEW_MINUTES = 10;

/** True when the shopper may still be at the store. The printed time is read in the device's time zone. */
export function isPurchaseMinutesAgo(
  purchasedAt: LocalDate | null,
  purchaseTime: string | null,
  now: number,
): boolean {
  if (!purchasedAt || !purchaseTime) return false;
  const ageMinutes = differenceInMinutes(
    now,
    parseISO(`${purchasedAt}T${purchaseTime}`),
  );
  return (
    ageMinutes >= -MAX_CLOCK_SKEW_MINUTES &&
    ageMinutes <= MAX_PURCHASE_AGE_MINUTES
  );
}
