import { maxBy, range } from "es-toolkit";

import { WORD_SPELLINGS } from "../products/vocabulary/lexicon";
import type { CharacterProbabilities, RecognizedText } from "./text-row";

/** `likelihood` is relative to that of the characters as they were read. */
type Spelling = { text: string; likelihood: number };

const KNOWN_WORDS = new Set(
  [...WORD_SPELLINGS.keys()].map((word) => word.toUpperCase()),
);
const KNOWN_PREFIXES = new Set(
  [...KNOWN_WORDS].flatMap((word) =>
    range(word.length).map((index) => word.slice(0, index + 1)),
  ),
);
/** Four characters or more, of which at most one is a digit, so that no amount, size or code is respelled. */
const WORD_PATTERN = /\b(?=\w{4})[A-Z]*\d?[A-Z]*\b/g;
/** On real photos, 0.1 corrects fewer words, and 0.002 begins to replace correct ones. */
const MIN_LIKELIHOOD = 0.02;

function findKnownSpelling(
  probabilities: CharacterProbabilities[],
): string | undefined {
  let spellings: Spelling[] = [{ text: "", likelihood: 1 }];
  for (const alternatives of probabilities) {
    const maxProbability = Math.max(...Object.values(alternatives));
    spellings = spellings
      .flatMap(({ text, likelihood }) =>
        Object.entries(alternatives).map(([character, probability]) => ({
          text: text + character,
          likelihood: (likelihood * probability) / maxProbability,
        })),
      )
      .filter(
        ({ text, likelihood }) =>
          likelihood >= MIN_LIKELIHOOD && KNOWN_PREFIXES.has(text),
      );
  }
  return maxBy(
    spellings.filter(
      ({ text }) =>
        text.length === probabilities.length && KNOWN_WORDS.has(text),
    ),
    ({ likelihood }) => likelihood,
  )?.text;
}

/**
 * Replaces an unknown word of a description with one of the product vocabulary, when the recogniser found that one
 * nearly as likely. The beginning of a known word is an abbreviation, and stays.
 */
export function respellWords({
  text,
  probabilities,
}: RecognizedText): RecognizedText {
  return {
    text: text.replace(WORD_PATTERN, (word, index: number) =>
      KNOWN_PREFIXES.has(word)
        ? word
        : (findKnownSpelling(probabilities.slice(index, index + word.length)) ??
          word),
    ),
    probabilities,
  };
}
