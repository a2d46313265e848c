import { memoize } from "es-toolkit";

import { addLocalDays } from "../calendar";
import type { IndexedPrice } from "../prices/price";
import type { LocalDate } from "../primitives";

const MAX_SAMPLE_AGE_DAY_COUNT = 60;

const getOldestSampleDate = memoize((today: LocalDate): LocalDate =>
  addLocalDays(today, -MAX_SAMPLE_AGE_DAY_COUNT),
);

/** Returns whether estimates and price levels may use the price. */
export function isPriceSample(
  { observedAt, isEdited }: Pick<IndexedPrice, "observedAt" | "isEdited">,
  today: LocalDate,
): boolean {
  return !isEdited && observedAt >= getOldestSampleDate(today);
}
