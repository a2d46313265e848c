import { sumBy } from "es-toolkit";

import type { Description } from "./parse-description";
import type { Word } from "./read-words";
import { WORD_SPELLINGS } from "./vocabulary/lexicon";

/** Shorter words are codes and abbreviations, which say nothing by themselves. */
const MIN_WORD_LENGTH = 4;
const MIN_LEGIBLE_LETTER_SHARE = 0.6;

const ONSET =
  "(?:[bcdfgptv][lr]|[clnstpw]h|[qg]u|s[cklmnpt]r?|[b-df-gj-np-tv-z])";
const NUCLEUS = "(?:[aeiouy]|[aeiou]{2}|[aeo]i[ao]|uai|ao|oe)";
const CODA = "(?:ns|[nrl][dkt]|ck|ff|ll|tt|ss|sh|[bcdfgklmnprstxz])";

/** Syllables of Portuguese and of its usual loanwords. An h begins a word or follows a consonant. */
const PRONOUNCEABLE_PATTERN = new RegExp(
  `^(?:h|${ONSET})?${NUCLEUS}(?:${CODA}?${ONSET}${NUCLEUS})*${CODA}?s?$`,
);

function isKnownWord({ role, text }: Word): boolean {
  return role !== "unknown" || WORD_SPELLINGS.has(text);
}

export function isPronounceable({ text }: Word): boolean {
  return text.length >= MIN_WORD_LENGTH && PRONOUNCEABLE_PATTERN.test(text);
}

function countLetters(words: Word[]): number {
  return sumBy(words, ({ text }) => text.replace(/[^a-z]/g, "").length);
}

/** Splits the letters of a description by whether their word is in the vocabulary, could be a word, or is neither. */
export function countLettersByLegibility({ words }: Description): {
  knownCount: number;
  pronounceableCount: number;
  garbledCount: number;
} {
  const unknownWords = words.filter((word) => !isKnownWord(word));
  const pronounceableCount = countLetters(unknownWords.filter(isPronounceable));
  return {
    knownCount: countLetters(words.filter(isKnownWord)),
    pronounceableCount,
    garbledCount: countLetters(unknownWords) - pronounceableCount,
  };
}

/** True when a shopper could not tell from the description what was bought. */
export function isIllegible(description: Description): boolean {
  if (description.isKindCertain) return false;
  const { knownCount, pronounceableCount, garbledCount } =
    countLettersByLegibility(description);
  const legibleCount = knownCount + pronounceableCount;
  return (
    legibleCount < MIN_WORD_LENGTH ||
    legibleCount / (legibleCount + garbledCount) < MIN_LEGIBLE_LETTER_SHARE
  );
}
