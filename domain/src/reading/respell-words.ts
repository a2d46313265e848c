import { maxBy, orderBy } from "es-toolkit";

import {
  KIND_NAMES,
  KIND_WORD_READINGS,
  PHRASES_BY_ABBREVIATION,
  WORD_SPELLINGS,
} from "../products/vocabulary/lexicon";
import {
  createSpellingModel,
  type SpellingModel,
  WORD_BOUNDARY,
} from "./spelling-model";
import type { CharacterProbabilities, RecognizedText } from "./text-row";

/** `likelihood` is the recogniser's probability of `text`, and `prior` the spelling model's. */
type Spelling = { text: string; likelihood: number; prior: number };

/** Each word from the first with two letters in a row. What precedes that, or has five digits, is a code. */
const WORD_PATTERN =
  /\b(?<=[A-Z]{2}.*|(?=\w*[A-Z]{2}))(?!(?:[A-Z]*\d){5})[A-Z\d]+\b/g;
/** On real photos, 0.45 corrects fewer words, and 1 begins to replace correct ones. */
const PRIOR_WEIGHT = 0.7;
const BEAM_WIDTH = 8;
const LETTER_AND_DIGIT_COUNT = 36;

/** Sizes, counts and units, each about as often as descriptions have it. 9 is any digit but zero. */
const SIZE_SHAPES = `
  900G 900G 990G 990G 990G 999G 90G 99G 9G 900GR 990GR 9KG 9KG 9KG 900ML 900ML 990ML 990ML 999ML 90ML 9L 9L 9LT
  9UN 99UN 90UN 90M 9X9 99X9 9X90G L9P9 L99P99 T9 N9 9 9 9 99 99 90 90 900 990 999 KG KG KG UN UN UND PCT CX LT C S P
`;
const SIZE_WEIGHT = 5;

const PRODUCT_SPELLING_MODEL = createSpellingModel(() => [
  ...WORD_SPELLINGS.keys(),
  ...KIND_NAMES.flatMap(({ terms }) => terms),
  ...KIND_WORD_READINGS.keys(),
  ...PHRASES_BY_ABBREVIATION.keys(),
  SIZE_SHAPES.repeat(SIZE_WEIGHT),
]);

function scoreSpelling({ likelihood, prior }: Spelling): number {
  return likelihood * prior ** PRIOR_WEIGHT;
}

/** A word can also be arbitrary characters, as initials and models are, so the prior says little about a short one. */
function completeSpelling(spelling: Spelling, model: SpellingModel): Spelling {
  const { text, prior } = spelling;
  const arbitraryPrior = LETTER_AND_DIGIT_COUNT ** -text.length;
  return {
    ...spelling,
    prior: prior * model(text, WORD_BOUNDARY) + arbitraryPrior,
  };
}

function findLikeliestSpelling(
  probabilities: CharacterProbabilities[],
  model: SpellingModel,
): string | undefined {
  let spellings: Spelling[] = [{ text: "", likelihood: 1, prior: 1 }];
  for (const alternatives of probabilities) {
    const extendedSpellings = Object.entries(alternatives)
      .filter(([character]) => /[A-Z\d]/.test(character))
      .flatMap(([character, probability]) =>
        spellings.map(({ text, likelihood, prior }) => ({
          text: text + character,
          likelihood: likelihood * probability,
          prior: prior * model(text, character),
        })),
      );
    spellings = orderBy(extendedSpellings, [scoreSpelling], ["desc"]).slice(
      0,
      BEAM_WIDTH,
    );
  }
  return maxBy(
    spellings.map((spelling) => completeSpelling(spelling, model)),
    scoreSpelling,
  )?.text;
}

/** Chooses among the recogniser's alternatives for each character, by how `model` expects words to be spelled. */
export function respellWords(
  { text, probabilities }: RecognizedText,
  model = PRODUCT_SPELLING_MODEL,
): RecognizedText {
  return {
    text: text.replace(
      WORD_PATTERN,
      (word, index: number) =>
        findLikeliestSpelling(
          probabilities.slice(index, index + word.length),
          model,
        ) ?? word,
    ),
    probabilities,
  };
}
