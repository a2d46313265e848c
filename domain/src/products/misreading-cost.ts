import { sum } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import { foldConfusions } from "../reading/confusions";

export const LOOKALIKE_COST = 0.5;

/** The largest cost of a misreading by the word's length. More would make too many short real words into others. */
const MAX_COSTS_BY_LENGTH = [0, 0, 0, 0.5, 0.5, 1, 1];
const MAX_COST = 1.5;
const MIN_EDITED_LENGTH = 3;

/** Letters that faded print makes alike, besides the groups of `foldConfusions`. */
const LOOKALIKE_PAIRS = new Set(
  "a4 ad ag ah ar be bd ce cg cl co dp ef el fp g8 go gq hk hr ij jo kr kx mr nr ou pr s8 uj v8 vy xy z2"
    .split(" ")
    .flatMap(([first = "", second = ""]) => [first + second, second + first]),
);

function getSubstitutionCost(first: string, second: string): number {
  if (first === second) return 0;
  const isLookalike =
    LOOKALIKE_PAIRS.has(first + second) ||
    foldConfusions(first.toUpperCase()) ===
      foldConfusions(second.toUpperCase());
  return isLookalike ? LOOKALIKE_COST : 1;
}

/**
 * Returns the edit distance from `word` to `text`, in which a letter that looks alike counts half, or null when `text`
 * is too far from `word` to be a misreading of it. Both are normalised.
 */
export function getMisreadingCost(text: string, word: string): number | null {
  if (Math.abs(text.length - word.length) > 1) return null;
  const maxCost =
    MAX_COSTS_BY_LENGTH[Math.max(text.length, word.length)] ?? MAX_COST;
  const editCount = distance(text, word);
  if (editCount * LOOKALIKE_COST > maxCost) return null;
  const cost =
    text.length === word.length
      ? Math.min(
          editCount,
          sum(
            [...text].map((letter, index) =>
              getSubstitutionCost(letter, word.charAt(index)),
            ),
          ),
        )
      : editCount;
  return cost <= maxCost ? cost : null;
}

/** True when any one letter differs, which only another clue makes a likely misreading. */
export function isOneEditFrom(text: string, word: string): boolean {
  return (
    Math.min(text.length, word.length) >= MIN_EDITED_LENGTH &&
    Math.abs(text.length - word.length) <= 1 &&
    distance(text, word) === 1
  );
}
