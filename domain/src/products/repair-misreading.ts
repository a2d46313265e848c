import { groupBy } from "es-toolkit";

import { foldConfusions, isFrequentConfusion } from "../reading/confusions";
import { singularizeWord } from "../search/word-similarity";
import {
  KIND_NOUNS,
  KIND_WORD_READINGS,
  KIND_WORD_SPELLINGS,
  KIND_NAMES,
  PHRASES_BY_ABBREVIATION,
  PHRASES_BY_SPELLING,
  WORD_SPELLINGS,
} from "./vocabulary/lexicon";

/** With a less frequent confusion, a short word is too often a real one: "CAMA" and "CANA", "GRAMADO" and the brand "GRANADO". */
const MIN_LENGTH_PER_RARE_MISREADING = 5;
const MIN_BRAND_LENGTH_PER_RARE_MISREADING = 8;

const MIN_WORD_LENGTH = 3;

/** At least two letters, and no leading amount. */
const WORD_PATTERN = /^(?!\d\d).*[a-z].*[a-z]/;

/** Returns a key that is equal for words that differ only in confusable characters. */
function getConfusionKey(word: string): string {
  return foldConfusions(word.toUpperCase()).toLowerCase();
}

export const KNOWN_WORDS = new Set([
  ...PHRASES_BY_SPELLING.keys(),
  ...PHRASES_BY_ABBREVIATION.keys(),
  ...KIND_WORD_READINGS.keys(),
  ...WORD_SPELLINGS.keys(),
  ...KIND_NAMES.flatMap(({ terms }) => terms),
  ...[...KIND_WORD_SPELLINGS.keys()]
    .filter((word) => /[aeo]$/.test(word))
    .map((word) => `${word}s`),
]);

const KNOWN_WORDS_BY_CONFUSION_KEY = new Map(
  Object.entries(groupBy([...KNOWN_WORDS], getConfusionKey)),
);

function countRareMisreadings(word: string, knownWord: string): number {
  return [...word].filter(
    (character, index) =>
      character !== knownWord[index] &&
      !isFrequentConfusion(character, knownWord.charAt(index)),
  ).length;
}

function isLikelyMisreading(word: string, knownWord: string): boolean {
  const rareMisreadingCount = countRareMisreadings(word, knownWord);
  const isBrand = PHRASES_BY_SPELLING.get(knownWord)?.role === "brand";
  if (rareMisreadingCount === 0)
    return !isBrand || word.length > MIN_WORD_LENGTH;
  const isAbbreviation = !WORD_SPELLINGS.has(singularizeWord(knownWord));
  if (isAbbreviation) return false;
  const minLength = isBrand
    ? MIN_BRAND_LENGTH_PER_RARE_MISREADING
    : MIN_LENGTH_PER_RARE_MISREADING;
  return word.length >= rareMisreadingCount * minLength;
}

/** A digit between two letters is a misread letter even in an unknown word. */
function replaceInnerDigits(word: string): string {
  return word.length > MIN_WORD_LENGTH && /^[a-z]+([0158][a-z]+)+$/.test(word)
    ? word.replace(/\d/g, getConfusionKey)
    : word;
}

/** Returns the one known word that OCR may have misread as `word`, such as "cerv" for "ceru". `word` is normalised. */
export function repairMisreading(word: string): string {
  const isWord = word.length >= MIN_WORD_LENGTH && WORD_PATTERN.test(word);
  if (!isWord || KNOWN_WORDS.has(word) || KIND_NOUNS.has(singularizeWord(word)))
    return word;
  const [knownWord, ...otherKnownWords] = (
    KNOWN_WORDS_BY_CONFUSION_KEY.get(getConfusionKey(word)) ?? []
  ).filter((candidate) => isLikelyMisreading(word, candidate));
  return knownWord && otherKnownWords.length === 0
    ? knownWord
    : replaceInnerDigits(word);
}
