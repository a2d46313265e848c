import { groupBy, memoize, orderBy, uniqBy } from "es-toolkit";

import { addLocalDays } from "../calendar";
import type { LocalDate } from "../primitives";
import type { StoreSummary } from "../stores/store";
import { getMedianCents } from "./history";
import type { Observation } from "./observation";

const WINDOW_DAY_COUNT = 30;
const OUTLIER_FACTOR = 3;
const MIN_NATIONAL_SAMPLE_COUNT = 5;
/** Of the lower price, so that a price at the median never confirms an edited one that is too low. */
const CONFIRMATION_TOLERANCE_PERCENT = 25;
const MAX_EDITED_DISCOUNT_PERCENT = 20;
/** Two purchases of one account must not count as a confirmation. */
const MIN_COUNTED_PURCHASE_COUNT = 3;

/** What the outlier check knows about an observation that neither reports nor a moderator hid. */
export type PriceSample = Pick<
  Observation,
  | "id"
  | "storeId"
  | "observedAt"
  | "orderKey"
  | "unitPriceCents"
  | "edited"
  | "isApproved"
  | "hidden"
> & { regionId: string; accountId: string };

export type JudgedSample = PriceSample & Pick<Observation, "medianCents">;

/** A region is a state, whose code begins the IBGE code of each of its cities. */
export function getRegionId({ cityId }: Pick<StoreSummary, "cityId">): string {
  return cityId.slice(0, 2);
}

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

// Memoised because every sample is compared with every other one.
const getWindow = memoize((date: LocalDate) => ({
  firstDate: addLocalDays(date, -WINDOW_DAY_COUNT),
  lastDate: addLocalDays(date, WINDOW_DAY_COUNT),
}));

/** Returns the unedited `samples`, other than `sample`, within 30 days of it. */
function listPeers(sample: PriceSample, samples: PriceSample[]): PriceSample[] {
  const { firstDate, lastDate } = getWindow(sample.observedAt);
  return samples.filter(
    ({ id, edited, observedAt }) =>
      id !== sample.id &&
      !edited &&
      observedAt >= firstDate &&
      observedAt <= lastDate,
  );
}

function isConfirmed(sample: PriceSample, samples: PriceSample[]): boolean {
  return listPeers(sample, samples).some(
    ({ accountId, unitPriceCents }) =>
      accountId !== sample.accountId &&
      Math.abs(unitPriceCents - sample.unitPriceCents) * 100 <=
        Math.min(unitPriceCents, sample.unitPriceCents) *
          CONFIRMATION_TOLERANCE_PERCENT,
  );
}

/** The visible, unedited samples that medians are taken from. */
type Evidence = { regional: PriceSample[]; national: PriceSample[] };

function findMedianCents(
  sample: PriceSample,
  { regional, national }: Evidence,
): number | null {
  const regionalPeers = listPeers(sample, regional);
  if (regionalPeers.length > 0) return getMedianCents(regionalPeers);
  const nationalPeers = listPeers(sample, national);
  return nationalPeers.length >= MIN_NATIONAL_SAMPLE_COUNT
    ? getMedianCents(nationalPeers)
    : null;
}

/** Sorts a region's samples by the accounts that agree with each, then by the purchases that do, then oldest first. */
function sortBySupport(samples: PriceSample[]): PriceSample[] {
  const supports = samples.map((sample) => {
    const supporters = [sample, ...listPeers(sample, samples)].filter(
      ({ unitPriceCents }) => !isOutlier(unitPriceCents, sample.unitPriceCents),
    );
    const purchaseCount = uniqBy(
      supporters,
      ({ storeId, observedAt }) => storeId + observedAt,
    ).length;
    return {
      sample,
      accountCount: uniqBy(supporters, ({ accountId }) => accountId).length,
      purchaseCount:
        purchaseCount >= MIN_COUNTED_PURCHASE_COUNT ? purchaseCount : 0,
      orderKey: sample.orderKey,
    };
  });
  return orderBy(
    supports,
    ["accountCount", "purchaseCount", "orderKey"],
    ["desc", "desc", "asc"],
  ).map(({ sample }) => sample);
}

/** Accepts each unedited sample that is approved, confirmed, or no outlier among those accepted before it. */
function selectRegionalEvidence(
  sortedSamples: PriceSample[],
  national: PriceSample[],
): PriceSample[] {
  const regional: PriceSample[] = [];
  for (const sample of sortedSamples.filter(({ edited }) => !edited)) {
    if (
      sample.isApproved ||
      isConfirmed(sample, sortedSamples) ||
      !isOutlier(
        sample.unitPriceCents,
        findMedianCents(sample, { regional, national }),
      )
    )
      regional.push(sample);
  }
  return regional;
}

function isSuspect(
  { unitPriceCents, edited }: PriceSample,
  medianCents: number | null,
): boolean {
  if (medianCents === null) return false;
  const isFarBelow =
    unitPriceCents * 100 < medianCents * (100 - MAX_EDITED_DISCOUNT_PERCENT);
  return isOutlier(unitPriceCents, medianCents) || (edited && isFarBelow);
}

function judgeSample(sample: PriceSample, evidence: Evidence): JudgedSample {
  const medianCents = findMedianCents(sample, evidence);
  const isVisible =
    sample.isApproved ||
    evidence.regional.includes(sample) ||
    !isSuspect(sample, medianCents) ||
    isConfirmed(sample, evidence.regional);
  return { ...sample, hidden: !isVisible, medianCents };
}

/**
 * Decides which of one product's samples are hidden. It ignores their order and their earlier
 * verdicts, so the result does not depend on the order of publication.
 */
export function judgeSamples(samples: PriceSample[]): JudgedSample[] {
  const regions = Object.values(
    groupBy(samples, ({ regionId }) => regionId),
  ).map(sortBySupport);
  const evidenceByRegion = regions.map((regionSamples) =>
    selectRegionalEvidence(regionSamples, []),
  );
  return regions.flatMap((regionSamples, regionIndex) => {
    const national = evidenceByRegion
      .filter((_, index) => index !== regionIndex)
      .flat();
    const regional = selectRegionalEvidence(regionSamples, national);
    return regionSamples.map((sample) =>
      judgeSample(sample, { regional, national }),
    );
  });
}
