import { uniq } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import { singularizeWord } from "../search/word-similarity";
import { isPronounceable } from "./legibility";
import {
  getMisreadingCost,
  isOneEditFrom,
  LOOKALIKE_COST,
} from "./misreading-cost";
import { HEAD_TERMS, type HeadReadings, isIncomplete } from "./read-noun";
import type { Word } from "./read-words";
import { AMBIGUOUS_ABBREVIATION_PATTERN } from "./vocabulary/abbreviations";
import { KIND_WORD_READINGS } from "./vocabulary/lexicon";

const MIN_SURE_MISREADING_LENGTH = 4;
const MIN_TWICE_MISREAD_LENGTH = 7;

/** Each spelling of a kind's first word, in full or abbreviated, with the words that it stands for. */
const HEAD_SPELLINGS = [
  ...HEAD_TERMS.map((term) => ({ spelling: term, terms: [term] })),
  ...[...KIND_WORD_READINGS]
    .filter(([spelling]) => !AMBIGUOUS_ABBREVIATION_PATTERN.test(spelling))
    .map(([spelling, terms]) => ({ spelling, terms })),
];

/** True when `text` is `term` without some letters, but with its first: "rqj" for "requeijao". */
function isContraction(text: string, term: string): boolean {
  if (text[0] !== term[0]) return false;
  let index = -1;
  return [...text].every((letter) => {
    index = term.indexOf(letter, index + 1);
    return index >= 0;
  });
}

/**
 * True when `word` may be a real word that the vocabulary lacks. Real words differ from a noun at either end, as
 * "tinta" and "cesta" do, or in the stem of a diminutive, as "pratinho" does. A misreading mostly breaks the spelling.
 */
function couldBeOtherWord(word: Word, spelling: string, cost: number): boolean {
  const { text } = word;
  if (text.length < MIN_SURE_MISREADING_LENGTH) return !/\d/.test(text);
  if (!isPronounceable(word))
    return (
      text.length < MIN_TWICE_MISREAD_LENGTH && distance(text, spelling) > 1
    );
  if (text.length === MIN_SURE_MISREADING_LENGTH || /inh[ao]s?$/.test(text))
    return true;
  const isInnerEdit =
    distance(text, spelling) === 1 &&
    text[0] === spelling[0] &&
    text.at(-1) === spelling.at(-1);
  return !(
    cost === LOOKALIKE_COST ||
    isInnerEdit ||
    text === spelling.slice(1)
  );
}

/** Returns the nouns that `word` is the likeliest misreading of. They are sure when they agree. */
export function readMisreadHead(word: Word): HeadReadings {
  const isUnknown =
    word.role === "unknown" && !word.isAbbreviated && isIncomplete(word);
  const singular = singularizeWord(word.text);
  const candidates = (isUnknown ? HEAD_SPELLINGS : []).flatMap(
    ({ spelling, terms }) => {
      const cost = getMisreadingCost(
        KIND_WORD_READINGS.has(spelling) ? word.text : singular,
        spelling,
      );
      return cost === null ? [] : [{ spelling, terms, cost }];
    },
  );
  const minCost = Math.min(...candidates.map(({ cost }) => cost));
  const nearest = candidates.filter(({ cost }) => cost === minCost);
  return {
    terms: uniq(nearest.flatMap(({ terms }) => terms)),
    isSure:
      uniq(nearest.map(({ terms }) => terms[0])).length === 1 &&
      nearest.some(
        ({ spelling }) => !couldBeOtherWord(word, spelling, minCost),
      ),
  };
}

/** Returns every noun of which `word` could be a contraction, or a reading with any one wrong letter. */
export function guessHead(word: Word): HeadReadings {
  const { text } = word;
  const terms =
    isIncomplete(word) || text.length === 1
      ? [
          ...HEAD_TERMS.filter((term) => isContraction(text, term)),
          ...HEAD_SPELLINGS.filter(({ spelling }) =>
            isOneEditFrom(text, spelling),
          ).flatMap(({ terms }) => terms),
        ]
      : [];
  return { terms: uniq(terms), isSure: false };
}
