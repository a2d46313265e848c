import { sortBy, sumBy, windowed } from "es-toolkit";

import type { LocalDate } from "../primitives";
import { interpretPhotos } from "./interpret-photos";
import { mergePhotoRows } from "./merge-photos";
import {
  areCompatible,
  concatenateSequences,
  type PhotoSequence,
} from "./photo-sequence";
import { type PhotoSummary, summarizePhoto } from "./photo-summary";

/** A sequence of overlapping photos, summarised as if it were one photo. */
type Part = PhotoSummary & { sequence: PhotoSequence };

/** Each costs one interpretation of the whole receipt. */
const MAX_CHECKED_ARRANGEMENT_COUNT = 4;
/** Misread amounts and rows that two photos share can raise the sum of the lines above the total. */
const MAX_SUM_RATIO = 1.05;

function summarizePart(sequence: PhotoSequence, today: LocalDate): Part {
  const rows = mergePhotoRows(sequence.map((photo) => photo.rows));
  const qrFields = sequence.find((photo) => photo.qrFields)?.qrFields ?? null;
  return { ...summarizePhoto({ rows, qrFields }, today), sequence };
}

function listSubsets(parts: Part[]): Part[][] {
  return parts.reduce<Part[][]>(
    (subsets, part) => subsets.flatMap((subset) => [subset, [...subset, part]]),
    [[]],
  );
}

/** Returns the sum of the lines as a share of the total, or 1 when no total is visible. */
function getSumRatio(parts: Part[]): number {
  const totalCents = parts.find(
    (part) => part.grossTotalCents,
  )?.grossTotalCents;
  return totalCents
    ? sumBy(parts, (part) => part.lineSumCents) / totalCents
    : 1;
}

function canFollow(upper: Part, lower: Part): boolean {
  const [upperNumber, lowerNumber] = [
    upper.medianItemNumber,
    lower.medianItemNumber,
  ];
  return (
    (!upper.hasFooter || lower.lineSumCents === 0) &&
    (upperNumber === null || lowerNumber === null || upperNumber < lowerNumber)
  );
}

function isPossible(parts: Part[]): boolean {
  return (
    getSumRatio(parts) <= MAX_SUM_RATIO &&
    windowed(parts, 2).every(
      ([upper, lower]) => upper && lower && canFollow(upper, lower),
    ) &&
    parts.every((part) =>
      parts.every(
        (other) =>
          part === other || areCompatible(part.sequence, other.sequence),
      ),
    )
  );
}

/** Lists the arrangements of `parts` that end in `bottom`, the one whose lines are closest to the total first. */
function listArrangements(parts: Part[], bottom: Part): Part[][] {
  const tops = parts.filter((part) => part.hasHeader).map((top) => [top]);
  const middles = parts.filter(
    (part) => !part.hasHeader && !part.hasFooter && part.lineSumCents > 0,
  );
  const middleSubsets = listSubsets(
    sortBy(middles, [(part) => part.medianItemNumber ?? 0]),
  );
  const arrangements = [...tops, []].flatMap((top) =>
    middleSubsets.map((subset) => [...top, ...subset, bottom]),
  );
  return sortBy(
    arrangements.filter(
      (arrangement) => arrangement.length > 1 && isPossible(arrangement),
    ),
    [(arrangement) => Math.abs(getSumRatio(arrangement) - 1)],
  );
}

function findArrangement(
  parts: Part[],
  bottom: Part,
  today: LocalDate,
): Part[] | undefined {
  const arrangements = listArrangements(parts, bottom);
  const isSumConfirmed = (arrangement: Part[]) =>
    interpretPhotos(
      arrangement.map(({ rows }) => rows),
      null,
      today,
    ).isSumConfirmed;
  // With a third part from the same store, the CNPJ does not say which two belong together.
  const [top, ...otherParts] = parts.filter(
    (part) =>
      part !== bottom &&
      part.taxId !== null &&
      part.taxId === bottom.taxId &&
      areCompatible(part.sequence, bottom.sequence),
  );
  // A bottom that has every item would confirm any arrangement.
  const checkedCount = isSumConfirmed([bottom])
    ? 0
    : MAX_CHECKED_ARRANGEMENT_COUNT;
  return (
    arrangements.slice(0, checkedCount).find(isSumConfirmed) ??
    arrangements.find(([first]) => first === top && otherParts.length === 0)
  );
}

/**
 * Joins sequences that do not overlap, when their lines add up to the total or when the header's
 * CNPJ is the one in the footer's access key.
 */
export function joinParts(
  sequences: PhotoSequence[],
  today: LocalDate,
): PhotoSequence[] {
  if (sequences.length === 1) return sequences;
  const parts = sequences.map((sequence) => summarizePart(sequence, today));
  const bottoms = parts.filter((part) => part.hasFooter && !part.hasHeader);
  return bottoms.reduce((joined, bottom) => {
    const freeParts = parts.filter((part) => joined.includes(part.sequence));
    const arrangement = findArrangement(freeParts, bottom, today);
    return arrangement
      ? concatenateSequences(
          joined,
          arrangement.map((part) => part.sequence),
        )
      : joined;
  }, sequences);
}
