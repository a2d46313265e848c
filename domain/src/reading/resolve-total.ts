import { compact, minBy } from "es-toolkit";

import { getAmountCost } from "./misreading-cost";
import { type NumberToken, parseCents } from "./number-tokens";
import type { ParsedItem } from "./parse-items";
import {
  type ItemReconciliation,
  sumDiscounts,
  sumLineTotals,
} from "./reconcile-items";
import { getMeanConfidence } from "./text-row";
import { listAdjustments, type Totals } from "./totals";

type ResolvedTotal = {
  totalCents: number | null;
  adjustmentCents: number;
  /** The lines, discounts and surcharges lead exactly to `totalCents`. */
  isConfirmed: boolean;
  /** `totalCents` exceeds the lines by more than a misreading explains. */
  exceedsLineSum: boolean;
};

/** Cash and split payments differ from the amount payable, so a payment is weak evidence. */
const PAYMENT_WEIGHT = 0.4;
/** The cost of an amount payable that the lines do not lead to, by whether they add up to another printed amount. */
const DISAGREEMENT_COSTS = { reconciled: 6, unreconciled: 3 };
const MAX_CORRECTION_COST = 2;
const MIN_LEGIBLE_CONFIDENCE = 0.75;
const MAX_MISREAD_SHARE = 0.15;

function getTokenCost(token: NumberToken | null, cents: number): number {
  return token ? getAmountCost(token, cents) : 0;
}

/** Chooses the amount payable among its readings and `expectedCents`, the values that the lines lead to. An illegible total is null. */
function choosePayableCents(
  totals: Totals,
  expectedCents: number[],
  disagreementCost: number,
): number | null {
  const { payableToken, paymentToken, impliedPayableCents, qrTotalCents } =
    totals;
  if (qrTotalCents !== null) return qrTotalCents;
  if (impliedPayableCents !== null) return impliedPayableCents;
  const tokens = compact([payableToken, paymentToken]);
  // A total whose label is illegible is confirmed by the lines, or by an equal payment.
  if (!payableToken)
    return (
      [...tokens.map(parseCents), ...totals.printedCents].find((cents) =>
        expectedCents.includes(cents),
      ) ??
      tokens
        .map(parseCents)
        .find((cents) => totals.printedCents.includes(cents)) ??
      null
    );
  const getCost = (cents: number) =>
    getTokenCost(payableToken, cents) +
    PAYMENT_WEIGHT * getTokenCost(paymentToken, cents) +
    (expectedCents.includes(cents) ? 0 : disagreementCost);
  const legibleCents = tokens
    .filter((token) => getMeanConfidence(token) >= MIN_LEGIBLE_CONFIDENCE)
    .map(parseCents);
  const similarCents = expectedCents.filter(
    (cents) =>
      cents >= 0 && getCost(cents) <= disagreementCost + MAX_CORRECTION_COST,
  );
  return minBy([...legibleCents, ...similarCents], getCost) ?? null;
}

/** Decides the amount payable, and compares it with the lines. */
export function resolveTotal(
  totals: Totals,
  items: ParsedItem[],
  { choices, isReconciled }: ItemReconciliation,
): ResolvedTotal {
  const grossCents = sumLineTotals(choices);
  const discountCents = sumDiscounts(items, choices);
  const expectedCents = listAdjustments(totals, discountCents).map(
    (adjustment) => grossCents + adjustment,
  );
  const totalCents = choosePayableCents(
    totals,
    expectedCents,
    DISAGREEMENT_COSTS[isReconciled ? "reconciled" : "unreconciled"],
  );
  const isConfirmed = totalCents !== null && expectedCents.includes(totalCents);
  const toleratedCents = choices.every((choice) => choice?.isVerified)
    ? 0
    : MAX_MISREAD_SHARE * grossCents;
  const explainedCents =
    isReconciled && totalCents !== null
      ? totalCents
      : Math.max(...expectedCents);
  return {
    totalCents,
    adjustmentCents: explainedCents - (grossCents - discountCents),
    isConfirmed,
    exceedsLineSum:
      totalCents !== null && totalCents - explainedCents > toleratedCents,
  };
}
