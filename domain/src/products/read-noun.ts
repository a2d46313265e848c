import { groupBy } from "es-toolkit";

import { singularizeWord } from "../search/word-similarity";
import { listBrands } from "./brand-clues";
import { getMisreadingCost, LOOKALIKE_COST } from "./misreading-cost";
import type { Word } from "./read-words";
import { AMBIGUOUS_ABBREVIATION_PATTERN } from "./vocabulary/abbreviations";
import {
  getTerms,
  KIND_NAMES,
  KIND_WORD_READINGS,
  WORD_SPELLINGS,
} from "./vocabulary/lexicon";

const MIN_TRUNCATED_HEAD_LENGTH = 5;
const MIN_GENDERED_LENGTH = 6;
const MIN_ADJACENT_MODIFIER_LENGTH = 3;
const MIN_DISTANT_MODIFIER_LENGTH = 4;
const MIN_DISTANT_MISREADING_LENGTH = 6;

/** The first words of kinds that a word can stand for, likeliest first. Unless `isSure`, they count only beside a clue. */
export type HeadReadings = { terms: string[]; isSure: boolean };

export const KIND_NAMES_BY_HEAD = new Map(
  Object.entries(groupBy(KIND_NAMES, ({ terms }) => terms[0] ?? "")),
);
export const HEAD_TERMS = [...KIND_NAMES_BY_HEAD.keys()];

/** True for a word that may stand for a longer or another one. */
export function isIncomplete({ role, text, isAbbreviated }: Word): boolean {
  return isAbbreviated || (role === "unknown" && !WORD_SPELLINGS.has(text));
}

/** Shorter words are too often another word or its abbreviation: "BOLA" is not "bolacha", nor "PERF" "perfume". */
function isTruncated(word: Word): boolean {
  const endsInConsonant =
    word.role === "unknown" &&
    !word.isAbbreviated &&
    /[^aeiou]$/.test(word.text);
  return (
    isIncomplete(word) &&
    word.text.length >= MIN_TRUNCATED_HEAD_LENGTH - Number(endsInConsonant)
  );
}

/** Reads `word` as a noun of the vocabulary: abbreviated, in full or truncated. */
export function readHead(word: Word): HeadReadings {
  const { text } = word;
  const readings = KIND_WORD_READINGS.get(text);
  if (readings)
    return {
      terms: readings,
      isSure: !AMBIGUOUS_ABBREVIATION_PATTERN.test(text),
    };
  const [term = text] = getTerms(text);
  if (KIND_NAMES_BY_HEAD.has(term)) return { terms: [term], isSure: true };
  const terms = isTruncated(word)
    ? HEAD_TERMS.filter((head) => head.startsWith(text))
    : [];
  return { terms, isSure: terms.length > 0 };
}

/** Returns every noun that `word` begins, whatever it means by itself. */
export function completeHead({ text }: Word): HeadReadings {
  return {
    terms: HEAD_TERMS.filter((head) => head.startsWith(text)),
    isSure: false,
  };
}

/** True for adjectives that differ only in gender, which descriptions often get wrong: "toalha umedecido". */
function isSameWord(text: string, term: string): boolean {
  return (
    text === term ||
    (text.length >= MIN_GENDERED_LENGTH &&
      text.replace(/[ao]$/, "") === term.replace(/[ao]$/, ""))
  );
}

/** Another first or last letter makes a brand, as "Horta" is beside "torta" and "Olivar" beside "oliva", unless it looks alike. */
function isMisreadModifier(text: string, term: string): boolean {
  const cost = getMisreadingCost(text, term);
  return (
    cost === LOOKALIKE_COST ||
    (cost !== null && text[0] === term[0] && text.at(-1) === term.at(-1))
  );
}

/** True when `word` can be a later `term` of a kind's name. The loosest readings count only beside the name's previous word. */
export function isModifier(
  word: Word,
  term: string,
  isAdjacent: boolean,
): boolean {
  const { text, role } = word;
  if (isSameWord(singularizeWord(text), term))
    return role !== "brand" || isAdjacent;
  if (role === "brand" || text.length === 1) return false;
  if (KIND_WORD_READINGS.get(text)?.includes(term))
    return isAdjacent || !AMBIGUOUS_ABBREVIATION_PATTERN.test(text);
  if (role !== "unknown") return false;
  const minLength = isAdjacent
    ? MIN_ADJACENT_MODIFIER_LENGTH
    : MIN_DISTANT_MODIFIER_LENGTH;
  if (text.length < minLength) return false;
  if (term.startsWith(text)) return true;
  const mayBeMisread =
    isIncomplete(word) &&
    (isAdjacent || text.length >= MIN_DISTANT_MISREADING_LENGTH);
  return (
    mayBeMisread &&
    isMisreadModifier(singularizeWord(text), term) &&
    listBrands(word).length === 0
  );
}
