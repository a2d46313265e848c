import { isTypoOf } from "../search/word-similarity";

export const MIN_MATCHED_SIMILARITY = 0.5;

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
      ? 0.8
      : 0;
  if (longer.startsWith(shorter))
    return [0, 0.3, 0.5, 0.75][shorter.length] ?? 0.9;
  if (shorter.length > 4 && isTypoOf(longer, shorter)) return 0.85;
  const isContraction =
    shorter.length > 2 &&
    shorter[0] === longer[0] &&
    isSubsequence(shorter, longer);
  if (isContraction) return 0.6;
  return isTypoOf(shorter, longer) ? 0.5 : 0;
}
