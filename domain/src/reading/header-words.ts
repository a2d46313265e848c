import { once } from "es-toolkit";

import { listIndexedCities } from "../cities/cities";
import { restoreLetters } from "./confusions";
import { COMMON_HEADER_WORDS, HEADER_WORDS } from "./header-vocabulary";
import { foldText } from "./keywords";
import { respellWords } from "./respell-words";
import { createSpellingModel } from "./spelling-model";
import type { RecognizedText } from "./text-row";

const WORDS_BY_FOLDED_TEXT = new Map(
  COMMON_HEADER_WORDS.trim()
    .split(/\s+/)
    .map((word) => [foldText(word), word]),
);
const MISREAD_LIMITED_COMPANY = /[ .]+(?:L[TI][DOU][AR]?|[|1IE]TDA|LTD[I4])\b/;
const MISREAD_CORPORATION = / [S58$][.,] ?[ANM41]\b\W*$/;

/** A word with fewer letters may be a number, a state or an initial, of which the spelling model knows nothing. */
const LONG_WORD = /\b(?=(?:\d*[A-Z]){3})[A-Z\d]{4,}\b/g;

const LISTED_WORDS = COMMON_HEADER_WORDS + HEADER_WORDS;
/** Headers have these words more often than any city's. */
const LISTED_WORD_WEIGHT = 2;

const getKnownWords = once(
  () =>
    new Set([
      ...LISTED_WORDS.trim().split(/\s+/),
      ...listIndexedCities().flatMap(({ normalizedName }) =>
        normalizedName.toUpperCase().split(" "),
      ),
    ]),
);
const SPELLING_MODEL = createSpellingModel(() => [
  ...getKnownWords(),
  LISTED_WORDS.repeat(LISTED_WORD_WEIGHT),
]);

/** Replaces a doubtful word with a known one among its alternatives. A surname that is spelled unusually stays as read. */
export function respellDoubtfulWords(row: RecognizedText): string {
  const { text } = respellWords(row, SPELLING_MODEL);
  return row.text.replace(LONG_WORD, (word, index: number) => {
    const spelling = text.slice(index, index + word.length);
    return getKnownWords().has(spelling) ? spelling : word;
  });
}

/** True when a printer broke the row inside a word: `PORTO ALEG` and `RE - RS`. */
export function isSplitWord(upperText: string, lowerText: string): boolean {
  const [start] = /[A-Z]+$/.exec(upperText) ?? [];
  const [end] = /^[A-Z]+/.exec(lowerText) ?? [];
  if (!start || !end) return false;
  const words = getKnownWords();
  return words.has(start + end) && !(words.has(start) && words.has(end));
}

/** Respells the common words of a header row, such as `SUPERNERCADOS`. */
export function respellHeaderWords(text: string): string {
  return restoreLetters(text)
    .replace(
      /\b\d?[A-Z][A-Z\d]+\b/g,
      (word) => WORDS_BY_FOLDED_TEXT.get(foldText(word)) ?? word,
    )
    .replace(MISREAD_LIMITED_COMPANY, " LTDA")
    .replace(MISREAD_CORPORATION, " S.A.");
}
