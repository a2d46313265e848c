import { once, range, sum } from "es-toolkit";

/** Returns the probability that `character`, or `WORD_BOUNDARY`, follows the letters and digits `prefix` in a word. */
export type SpellingModel = (prefix: string, character: string) => number;

/** How often each character follows one context. */
type CharacterCounts = Map<string, number>;

export const WORD_BOUNDARY = " ";

const CONTEXT_LENGTH = 5;
/** The letters, zero, the other digits and the boundary. */
const SYMBOL_COUNT = 29;
const NONZERO_DIGIT_COUNT = 9;
/** Stores cut a word short at any letter. */
const TRUNCATION_PROBABILITY = 0.1;
/** Abbreviations and brands put any letter after any other. */
const UNSEEN_LETTER_PROBABILITY = 0.01;

/** All digits but zero are one symbol, so that the model never prefers one of them to another. */
function foldDigits(text: string): string {
  return text.replace(/[1-8]/g, "9");
}

/** Returns the contexts of the character after `prefix`, from the empty one to the longest. */
function listContexts(prefix: string): string[] {
  const context = (WORD_BOUNDARY + prefix).slice(-CONTEXT_LENGTH);
  return range(context.length + 1).map((length) =>
    context.slice(context.length - length),
  );
}

function countCharacters(texts: string[]): Map<string, CharacterCounts> {
  const countsByContext = new Map<string, CharacterCounts>();
  const words = foldDigits(texts.join(" ").toUpperCase()).match(/[A-Z\d]+/g);
  for (const word of words ?? [])
    for (const [index, character] of [...word, WORD_BOUNDARY].entries())
      for (const context of listContexts(word.slice(0, index))) {
        const counts = countsByContext.get(context) ?? new Map();
        counts.set(character, (counts.get(character) ?? 0) + 1);
        countsByContext.set(context, counts);
      }
  return countsByContext;
}

/** Interpolates the contexts of `symbol` by Witten-Bell smoothing. */
function estimateProbability(
  countsByContext: Map<string, CharacterCounts>,
  prefix: string,
  symbol: string,
): number {
  let probability = 1 / SYMBOL_COUNT;
  for (const context of listContexts(prefix)) {
    const counts = countsByContext.get(context);
    if (!counts) break;
    probability =
      ((counts.get(symbol) ?? 0) + counts.size * probability) /
      (sum([...counts.values()]) + counts.size);
  }
  return probability;
}

/** Returns a character n-gram model of the words in `listTexts()`, which are unaccented. It is trained at first use. */
export function createSpellingModel(listTexts: () => string[]): SpellingModel {
  const getCountsByContext = once(() => countCharacters(listTexts()));
  return (prefix, character) => {
    const probability = estimateProbability(
      getCountsByContext(),
      foldDigits(prefix),
      foldDigits(character),
    );
    if (character === WORD_BOUNDARY)
      return Math.max(probability, TRUNCATION_PROBABILITY);
    if (/[1-9]/.test(character)) return probability / NONZERO_DIGIT_COUNT;
    return /\d/.test(prefix + character)
      ? probability
      : probability + UNSEEN_LETTER_PROBABILITY;
  };
}
