import { isTypoOf } from "../search/word-similarity";

export const MIN_MATCHED_SIMILARITY = 0.5;

const PREFIX_SIMILARITY = 0.9;
/** By the prefix's length. */
const SHORT_PREFIX_SIMILARITIES = [0, 0.3, 0.5, 0.75];
const LONG_WORD_TYPO_SIMILARITY = 0.85;
const MIN_LONG_WORD_LENGTH = 5;
const AMOUNT_WITHOUT_UNIT_SIMILARITY = 0.8;
const CONTRACTION_SIMILARITY = 0.6;

function isSubsequence(letters: string, word: string): boolean {
  let letterIndex = 0;
  for (const letter of word)
    if (letter === letters[letterIndex]) letterIndex += 1;
  return letterIndex === letters.length;
}

/** Scores, from 0 to 1, whether two terms are one word that a printer truncated or contracted, or that OCR misread. */
export function getPrintedTermSimilarity(
  first: string,
  second: string,
): number {
  if (first === second) return 1;
  const [shorter, longer] =
    first.length <= second.length ? [first, second] : [second, first];
  if (/\d/.test(shorter))
    return /^\d+$/.test(shorter) && longer.replace(/[a-z]+$/, "") === shorter
      ? AMOUNT_WITHOUT_UNIT_SIMILARITY
      : 0;
  if (longer.startsWith(shorter))
    return SHORT_PREFIX_SIMILARITIES[shorter.length] ?? PREFIX_SIMILARITY;
  if (shorter.length >= MIN_LONG_WORD_LENGTH && isTypoOf(longer, shorter))
    return LONG_WORD_TYPO_SIMILARITY;
  const isContraction =
    shorter.length > 2 &&
    !longer.includes(" ") &&
    shorter[0] === longer[0] &&
    isSubsequence(shorter, longer);
  if (isContraction) return CONTRACTION_SIMILARITY;
  return isTypoOf(shorter, longer) ? MIN_MATCHED_SIMILARITY : 0;
}
