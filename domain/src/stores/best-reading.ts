import { maxBy, sumBy } from "es-toolkit";

import { getEditSimilarity } from "../search/word-similarity";
import { normalizeText } from "../text";

/** Letter sequences that Portuguese lacks and misreadings produce. A foreign name has them in every reading alike. */
const DEFECT_PATTERN = new RegExp(
  [
    /[a-z]\d|\d[a-z]{2}/,
    /ii|uu|aa|[^clnst\W]h|h[^aeiou]/,
    /m[^aeioubp\W]|n[bp]/,
    /[^aeiouy\W\d]{4}/,
    /\b[^aeiou\W\d][^aeiouhlr\W\d][a-z]{2}/,
    /[a-z]{3}[bcdfghjknpqtv]\b/,
  ]
    .map(({ source }) => source)
    .join("|"),
  "g",
);

/** One equal reading counts 1, so that repeated readings outweigh a defect, and a defect outweighs a few more letters. */
const DEFECT_COST = 0.3;
const LETTER_VALUE = 0.01;
/** A reading that differs in a few letters supports the others only a little, and an unrelated one not at all. */
const AGREEMENT_EXPONENT = 8;

export function countDefects(reading: string): number {
  return normalizeText(reading).match(DEFECT_PATTERN)?.length ?? 0;
}

/** Returns the text that the other readings support most, then the most legible and complete, then the first. */
export function selectBestReading(readings: string[]): string | null {
  return (
    maxBy(readings, (reading) => {
      const text = normalizeText(reading);
      const support = sumBy(
        readings,
        (other) =>
          getEditSimilarity(text, normalizeText(other)) ** AGREEMENT_EXPONENT,
      );
      return (
        support -
        DEFECT_COST * countDefects(reading) +
        LETTER_VALUE * text.length
      );
    }) ?? null
  );
}
