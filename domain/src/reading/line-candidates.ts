import { minBy, sortBy, uniqBy } from "es-toolkit";

import type { FieldAssignment } from "./assign-fields";
import {
  type Amounts,
  deriveAmounts,
  getRoundingCost,
  isWithinLimits,
} from "./line-amounts";
import { getAmountCost, getQuantityCost } from "./misreading-cost";
import { parseCents } from "./number-tokens";
import { isWeightUnit } from "./units";

/** What was read of an item's amounts: the assignments of its numbers, and its discount rows' sum. */
export type AmountEvidence = {
  assignments: FieldAssignment[];
  discountCents: number;
};

/** Amounts that multiply correctly, with the cost of the misreadings that they imply. */
export type LineCandidate = Amounts & {
  cost: number;
  /** The assignment that fits best. */
  assignment: FieldAssignment;
  /** A discount printed between the price and the total. */
  inlineDiscountCents: number;
  /** All three amounts were read as they are, so the multiplication confirms them. */
  isVerified: boolean;
};

const UNREAD_FACTOR_COST = 4;
const UNEXPECTED_FRACTION_COST = 2;
const NET_TOTAL_COST = 1;
const UNREAD_ASSIGNMENT: FieldAssignment = {
  quantity: null,
  price: null,
  middleAmount: null,
  total: null,
  cost: 5,
};

function listDiscounts(
  { middleAmount }: FieldAssignment,
  discountCents: number,
): number[] {
  return [
    ...new Set([0, discountCents, middleAmount ? parseCents(middleAmount) : 0]),
  ];
}

function fitAssignment(
  amounts: Amounts,
  assignment: FieldAssignment,
  evidence: AmountEvidence,
): LineCandidate {
  const { qty, unitPriceCents, lineTotalCents } = amounts;
  const { quantity, price, total } = assignment;
  const impliedFactorCost = qty === 1 ? 0 : UNREAD_FACTOR_COST;
  const quantityCost = quantity
    ? getQuantityCost(quantity, qty)
    : impliedFactorCost;
  // A price can have any number of decimals, even where it ends its row.
  const priceCost = price
    ? getAmountCost({ ...price, isRowEnd: false }, unitPriceCents)
    : impliedFactorCost;
  // Some systems print the total after the item's discount.
  const totalFits = listDiscounts(assignment, evidence.discountCents).map(
    (discountCents) => ({
      discountCents,
      cost:
        (total ? getAmountCost(total, lineTotalCents - discountCents) : 0) +
        (discountCents > 0 ? NET_TOTAL_COST : 0),
    }),
  );
  const totalFit = minBy(totalFits, ({ cost }) => cost) ?? {
    discountCents: 0,
    cost: 0,
  };
  const roundingCost = getRoundingCost(amounts, quantity?.decimalCount ?? 3);
  const isFractionUnexpected =
    !Number.isInteger(qty) &&
    quantityCost > 0 &&
    !isWeightUnit(quantity?.unit ?? null);
  return {
    ...amounts,
    cost:
      assignment.cost +
      quantityCost +
      priceCost +
      totalFit.cost +
      roundingCost +
      (isFractionUnexpected ? UNEXPECTED_FRACTION_COST : 0),
    assignment,
    inlineDiscountCents:
      totalFit.discountCents === evidence.discountCents
        ? 0
        : totalFit.discountCents,
    isVerified:
      price !== null &&
      total !== null &&
      roundingCost === 0 &&
      Math.max(priceCost, totalFit.cost) <= 1 &&
      (quantityCost <= 1 || qty === 1),
  };
}

function findBestFit(
  amounts: Amounts,
  evidence: AmountEvidence,
): LineCandidate | null {
  let bestFit: LineCandidate | null = null;
  for (const assignment of evidence.assignments) {
    const bestCost: number = bestFit?.cost ?? Infinity;
    // The assignments are sorted by cost, so no later one can fit better.
    if (assignment.cost >= bestCost) break;
    const fit = fitAssignment(amounts, assignment, evidence);
    if (fit.cost < bestCost) bestFit = fit;
  }
  return bestFit;
}

function rankAmounts(
  amountsList: Amounts[],
  evidence: AmountEvidence,
): LineCandidate[] {
  const plausibleAmounts = amountsList.filter(
    (amounts) =>
      isWithinLimits(amounts) && getRoundingCost(amounts, 2) < Infinity,
  );
  const distinctAmounts = uniqBy(
    plausibleAmounts,
    ({ qty, unitPriceCents, lineTotalCents }) =>
      `${qty} ${unitPriceCents} ${lineTotalCents}`,
  );
  return sortBy(
    distinctAmounts.flatMap((amounts) => findBestFit(amounts, evidence) ?? []),
    ["cost"],
  );
}

function listGrossTotals(
  assignment: FieldAssignment,
  discountCents: number,
): number[] {
  const { total } = assignment;
  return total
    ? listDiscounts(assignment, discountCents).map(
        (cents) => parseCents(total) + cents,
      )
    : [];
}

/** Lists the readings of an item's amounts, the most likely first. */
export function listLineCandidates(evidence: AmountEvidence): LineCandidate[] {
  const { assignments } = evidence;
  const rankFrom = (sources: FieldAssignment[]) =>
    rankAmounts(
      sources.flatMap((assignment) =>
        deriveAmounts(
          assignment,
          listGrossTotals(assignment, evidence.discountCents),
        ),
      ),
      evidence,
    );
  // Most items multiply as they were read, and need no search.
  const usualCandidates = rankFrom(assignments.slice(0, 1));
  const [best] = usualCandidates;
  const isVerifiedAsRead =
    best?.isVerified && best.assignment === assignments[0];
  return isVerifiedAsRead ? usualCandidates : rankFrom(assignments);
}

/** Returns the most likely reading of an item whose total is known from the rest of the receipt. */
export function findCandidateWithTotal(
  evidence: AmountEvidence,
  lineTotalCents: number,
): LineCandidate | null {
  const assignments =
    evidence.assignments.length > 0
      ? evidence.assignments
      : [UNREAD_ASSIGNMENT];
  const amountsList = assignments.flatMap((assignment) =>
    deriveAmounts(assignment, [lineTotalCents]),
  );
  return (
    rankAmounts(
      amountsList.filter(
        (amounts) => amounts.lineTotalCents === lineTotalCents,
      ),
      { ...evidence, assignments },
    )[0] ?? null
  );
}
