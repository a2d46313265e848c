import { distance } from "fastest-levenshtein";

import { foldConfusions } from "./confusions";

const CHARACTERS_PER_ERROR = 7;

/** Drops spaces and punctuation, and folds confusable characters, so that `UALOR A PA6AR` equals `VALOR A PAGAR`. */
export function foldText(text: string): string {
  return foldConfusions(text.replace(/[^A-Z0-9$]/g, ""));
}

function matchesAt(
  foldedText: string,
  start: number,
  keyword: string,
): boolean {
  const maxErrorCount = Math.floor(keyword.length / CHARACTERS_PER_ERROR);
  if (maxErrorCount === 0) return foldedText.startsWith(keyword, start);
  // Comparing only where one of the first two characters agrees keeps long receipts fast.
  const prefix = foldedText.slice(start, start + 2);
  if (
    !prefix.includes(keyword.charAt(0)) &&
    !prefix.includes(keyword.charAt(1))
  )
    return false;
  return [-1, 0, 1].some(
    (slack) =>
      distance(
        foldedText.slice(start, start + keyword.length + slack),
        keyword,
      ) <= maxErrorCount,
  );
}

/** Each method takes the result of `foldText`, and tolerates one error in seven characters. */
type Keywords = {
  isPrefixOf: (foldedText: string) => boolean;
  isFoundIn: (foldedText: string) => boolean;
};

export function defineKeywords(...phrases: string[]): Keywords {
  const keywords = phrases.map(foldText);
  const hasMatchAt = (foldedText: string, start: number) =>
    keywords.some((keyword) => matchesAt(foldedText, start, keyword));
  return {
    isPrefixOf: (foldedText) => hasMatchAt(foldedText, 0),
    isFoundIn: (foldedText) =>
      [...foldedText].some((_, start) => hasMatchAt(foldedText, start)),
  };
}
