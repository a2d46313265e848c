import type { LineCandidate } from "./line-candidates";
import type { LineReading } from "./receipt-reading";
import { listCharacterConfidences } from "./text-row";

/** `unknown` when the total or part of the items is in no photo. */
export type SumCheck = "agrees" | "disagrees" | "unknown";

/** How much costlier the next reading must be for the chosen one to be trusted. */
const MIN_COST_MARGIN = 2;
/** A costlier reading needed more than one digit changed. */
const MAX_TRUSTED_COST = 7;
/** The same for a line whose total the sum confirms. */
const MAX_CONFIRMED_COST = 9;
const MIN_CLEAR_CONFIDENCE = 0.9;
const CONFIRMED_CONFIDENCE = 0.99;

function getCostMargin(
  choice: LineCandidate,
  alternatives: LineCandidate[],
): number {
  const isDifferent = (alternative: LineCandidate) =>
    alternative.qty !== choice.qty ||
    alternative.unitPriceCents !== choice.unitPriceCents ||
    alternative.lineTotalCents !== choice.lineTotalCents;
  return Math.min(
    ...alternatives
      .filter(isDifferent)
      .map((alternative) => alternative.cost - choice.cost),
  );
}

/** True for a single unit printed with only its total, on the row of its description and read without doubt. */
function isClearSingleAmount({
  assignment: { price, total },
  qty,
}: LineCandidate): boolean {
  return (
    qty === 1 &&
    price === null &&
    total !== null &&
    total.rowIndex === 0 &&
    total.decimalCount >= 2 &&
    Math.min(
      ...listCharacterConfidences(total).slice(0, total.text.indexOf(",") + 3),
    ) >= MIN_CLEAR_CONFIDENCE
  );
}

/**
 * Some layouts print a single unit with only its total. Where another single unit has its quantity
 * and price, a line without either has lost them, and its total may be that of several units.
 */
function hasMissingFactors(
  { assignment }: LineCandidate,
  choices: (LineCandidate | null)[],
): boolean {
  return (
    assignment.quantity === null &&
    assignment.price === null &&
    choices.some((other) => other?.isVerified && other.qty === 1)
  );
}

/**
 * Rates a line by the independent checks that it passes: its own multiplication, and the sum of
 * the lines. With neither, it falls below the threshold at which the user is asked to check it,
 * unless nothing on the receipt could check it and it was read clearly.
 */
export function rateLine(
  choice: LineCandidate,
  candidates: LineCandidate[],
  sumCheck: SumCheck,
  allChoices: (LineCandidate | null)[],
): number {
  if (hasMissingFactors(choice, allChoices)) return 0.5;
  if (sumCheck === "agrees") {
    if (choice.isVerified) return CONFIRMED_CONFIDENCE;
    const sameTotalAlternatives = candidates.filter(
      (alternative) => alternative.lineTotalCents === choice.lineTotalCents,
    );
    return getCostMargin(choice, sameTotalAlternatives) >= MIN_COST_MARGIN &&
      choice.cost <= MAX_CONFIRMED_COST
      ? 0.9
      : 0.5;
  }
  const isUnambiguous =
    getCostMargin(choice, candidates) >= MIN_COST_MARGIN &&
    choice.cost <= MAX_TRUSTED_COST;
  if (choice.isVerified) return isUnambiguous ? 0.9 : 0.5;
  return sumCheck === "unknown" && isUnambiguous && isClearSingleAmount(choice)
    ? 0.7
    : 0.4;
}

/** A product usually has one price on a receipt, so a line with another needs both checks. */
export function markConflictingPrices(lines: LineReading[]): LineReading[] {
  const hasConflict = ({ barcode, unitPriceCents }: LineReading) =>
    barcode !== null &&
    lines.some(
      (other) =>
        other.barcode === barcode && other.unitPriceCents !== unitPriceCents,
    );
  return lines.map((line) =>
    line.confidence < CONFIRMED_CONFIDENCE && hasConflict(line)
      ? { ...line, confidence: Math.min(line.confidence, 0.5) }
      : line,
  );
}
