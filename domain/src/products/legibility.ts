import { sumBy } from "es-toolkit";

import type { Description } from "./parse-description";
import type { Word } from "./read-words";
import { WORD_SPELLINGS } from "./vocabulary/lexicon";

/** Shorter words are codes and abbreviations, which say nothing by themselves. */
const MIN_WORD_LENGTH = 4;
const MIN_LEGIBLE_LETTER_SHARE = 0.6;

/** Beside a known kind, this many stray characters mean that other columns or noise ran into the description. */
const MIN_NOISE_LENGTH = 12;

/** An amount with a unit or a suffix. Any other word with a digit is a code or a misreading. */
const AMOUNT_PATTERN =
  /^[1-9]\d{0,3}( \d{1,2})?[a-z]{0,5}$|^\d+x\d+[a-z]{0,2}$/;

const ONSET =
  "(?:[bcdfgptv][lr]|[clnstpw]h|[qg]u|s[cklmnptw]r?|[b-df-gj-np-tv-z])";
const NUCLEUS = "(?:[aeiouy]|[aeiou]{2}|[aeo][wy]|[aeo]i[ao]|uai|ao|oe)";
const CODA = "(?:n[gs]|[nrl][dkt]|[nr]?[cs]h|ck|ff|ll|tt|ss|[bcdfgklmnprstxz])";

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

/** An abbreviation counts as the word that it stands for. */
function countLetters(words: Word[]): number {
  return sumBy(words, ({ label }) => label.replace(/\P{L}/gu, "").length);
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

function countCodeCharacters({ words }: Description): number {
  return sumBy(words, ({ role, text }) =>
    role === "number" && !AMOUNT_PATTERN.test(text) ? text.length : 0,
  );
}

/** True when a shopper could not tell from the description what was bought, or would take it for a fault. */
export function isIllegible(description: Description): boolean {
  const { knownCount, pronounceableCount, garbledCount } =
    countLettersByLegibility(description);
  const legibleCount = knownCount + pronounceableCount;
  // After a kind and a brand, unknown words are mostly contractions: "FRALDA PAMPERS CONFSEC PCTAO".
  const isIdentified =
    description.isKindCertain &&
    description.words.some(({ role }) => role === "brand");
  const noiseCount =
    countCodeCharacters(description) + (isIdentified ? 0 : garbledCount);
  const isMostlyNoise =
    legibleCount / (legibleCount + noiseCount) < MIN_LEGIBLE_LETTER_SHARE;
  return description.isKindCertain
    ? isMostlyNoise && noiseCount >= MIN_NOISE_LENGTH
    : isMostlyNoise || legibleCount < MIN_WORD_LENGTH;
}
