import { range } from "es-toolkit";

import { STOP_WORDS } from "../search/filter-by-query";
import { singularizeWord } from "../search/word-similarity";
import { normalizeText } from "../text";
import { isOneEditFrom } from "./misreading-cost";
import { KNOWN_WORDS, repairMisreading } from "./repair-misreading";
import { PHRASE_EXPANSIONS } from "./vocabulary/abbreviations";
import { OMITTED_WORDS } from "./vocabulary/descriptors";
import {
  KIND_NOUNS,
  KIND_WORD_READINGS,
  KIND_WORD_SPELLINGS,
  WORD_SPELLINGS,
} from "./vocabulary/lexicon";

/** `text` is the normalised form of `printed`. */
export type Token = { printed: string; text: string };

/** Dimensions, a decimal number with its suffix, or a word with a percent sign or the slash of "C/", "S/" and "P/". */
const TOKEN_PATTERN =
  /(?:\d[\d.,]*(?:[cm]?m)?x)+\d+(?:[.,]\d+)?\p{L}*|\d+[.,]\d+\p{L}*%?|[\p{L}\d]+(?:%|(?<=\b[csp])\/)?/giu;

/** The position before the number in "TRADICIONAL200". */
const ATTACHED_NUMBER_PATTERN = /(?<=\p{L}{3})(?<!\d.*)(?=\d{2}|\d$)/u;

/** "Leve 4, pague 3", "leve mais, pague menos" and "20% grátis". */
const PROMOTION_PATTERN =
  /\bl(?:v|eve)? ?(?:\d+|\+) ?p(?:g|ague)? ?(?:\d+|-|\b)|\b(?:lv|pg)\d+\b|\d+% ?(?:gts|gr[aá]tis|desc)\b/gi;

/** A maker's reference, which ends a description: "REF: H-1480". */
const REFERENCE_PATTERN = /(?<=\p{L}.*)\bref[.:-] ?\S*\d.*/iu;

/** A narrow letter that was read as a sign: "BISCOI!O". */
const MISREAD_STROKE_PATTERN = /[!|](?=\p{L})/gu;

const MIN_PART_LENGTH = 3;
const MIN_REJOINED_LENGTH = 5;

function repairWord(printed: string): string {
  const text = normalizeText(printed);
  const repairedText = repairMisreading(text);
  return repairedText === text ? printed : repairedText;
}

function resemblesOneWord(text: string): boolean {
  return (
    [...WORD_SPELLINGS.keys()].some((word) => word.startsWith(text)) ||
    [...KIND_NOUNS].some((noun) => isOneEditFrom(text, noun))
  );
}

/** An abbreviation before a noun is most often the start of one word: "DESLORATADINA", "BATAVINHO". */
function areJoinedWords(first: string, second: string): boolean {
  return (
    KNOWN_WORDS.has(second) &&
    (KIND_NOUNS.has(first) ||
      (KIND_WORD_READINGS.has(first) &&
        !KIND_NOUNS.has(singularizeWord(second))))
  );
}

/** Splits a noun from the known word that a lost space joined to it: "PAOFRANCES". */
function splitJoinedWords(printed: string): string[] {
  const text = normalizeText(printed);
  if (KNOWN_WORDS.has(text) || text.length !== printed.length) return [printed];
  const index = range(
    text.length - MIN_PART_LENGTH,
    MIN_PART_LENGTH - 1,
    -1,
  ).find((length) => areJoinedWords(text.slice(0, length), text.slice(length)));
  return index && !resemblesOneWord(text)
    ? [printed.slice(0, index), printed.slice(index)]
    : [printed];
}

/** Splits a digit from the known word after it: "4QUEIJOS". Before other letters, it may be a misread one. */
function splitLeadingDigit(printed: string): string[] {
  const [, digit, word = ""] = /^(\d)(\p{L}{3,})$/u.exec(printed) ?? [];
  return digit && KNOWN_WORDS.has(normalizeText(word))
    ? [digit, word]
    : [printed];
}

/** True when two printed words are one word of a kind, which a stray space or a wrapped row divided: "QUEI JO". */
function isDividedWord(first: string, second: string): boolean {
  const [firstText, secondText] = [normalizeText(first), normalizeText(second)];
  const text = firstText + secondText;
  return (
    text.length >= MIN_REJOINED_LENGTH &&
    KIND_WORD_SPELLINGS.has(text) &&
    !KIND_WORD_SPELLINGS.has(firstText) &&
    !(
      KNOWN_WORDS.has(firstText) &&
      (KNOWN_WORDS.has(secondText) || STOP_WORDS.has(secondText))
    )
  );
}

function joinDividedWords(printedWords: string[]): string[] {
  const words: string[] = [];
  for (const word of printedWords) {
    const previousWord = words.at(-1);
    if (previousWord && isDividedWord(previousWord, word))
      words[words.length - 1] = previousWord + word;
    else words.push(word);
  }
  return words;
}

/** Splits a description into words and numbers, repairs OCR errors and drops sale units. */
export function splitTokens(description: string): Token[] {
  const expandedText = PHRASE_EXPANSIONS.reduce(
    (text, [pattern, words]) => text.replace(pattern, words),
    description.replace(REFERENCE_PATTERN, "").replace(PROMOTION_PATTERN, " "),
  );
  const printedWords =
    expandedText
      .replace(/['’`´]/g, "")
      .replace(MISREAD_STROKE_PATTERN, "I")
      .match(TOKEN_PATTERN) ?? [];
  return joinDividedWords(printedWords)
    .map(repairWord)
    .flatMap((printed, index) =>
      index === 0 ? splitJoinedWords(printed) : printed,
    )
    .flatMap(splitLeadingDigit)
    .flatMap((printed) => printed.split(ATTACHED_NUMBER_PATTERN))
    .map((printed) => ({
      printed,
      text: normalizeText(printed) || printed.toLowerCase(),
    }))
    .filter(({ text }) => !OMITTED_WORDS.has(text));
}
