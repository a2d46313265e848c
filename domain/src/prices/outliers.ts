import { countDaysBetween } from "../calendar";
import type { Observation } from "./observation";

export const OUTLIER_WINDOW_DAY_COUNT = 30;
export const MAX_MEDIAN_SAMPLE_COUNT = 101;
const OUTLIER_FACTOR = 3;
const CONFIRMATION_TOLERANCE_PERCENT = 10;

export function isOutlier(
  unitPriceCents: number,
  medianCents: number | null,
): boolean {
  if (medianCents === null) return false;
  return (
    unitPriceCents > medianCents * OUTLIER_FACTOR ||
    unitPriceCents * OUTLIER_FACTOR < medianCents
  );
}

/**
 * True when two observations of one product at one store confirm each other. Both must be as printed,
 * and from different accounts, so that nobody can make an invented price visible alone.
 */
export function isConfirmingPair(
  first: Observation,
  second: Observation,
): boolean {
  const differenceCents = Math.abs(
    first.unitPriceCents - second.unitPriceCents,
  );
  const higherPriceCents = Math.max(
    first.unitPriceCents,
    second.unitPriceCents,
  );
  const dayCount = Math.abs(
    countDaysBetween(first.observedAt, second.observedAt),
  );
  return (
    !first.edited &&
    !second.edited &&
    first.userId !== second.userId &&
    dayCount <= OUTLIER_WINDOW_DAY_COUNT &&
    differenceCents * 100 <= higherPriceCents * CONFIRMATION_TOLERANCE_PERCENT
  );
}
