import { STOP_WORDS } from "../search/filter-by-query";
import { singularizeWord } from "../search/word-similarity";
import { formatTitleWord } from "../spelling";
import { normalizeText } from "../text";
import { OMITTED_WORDS } from "./vocabulary/descriptors";
import {
  KIND_WORD_READINGS,
  KIND_WORD_SPELLINGS,
  type Phrase,
  PHRASES_BY_ABBREVIATION,
  PHRASES_BY_SPELLING,
  toFeminine,
} from "./vocabulary/lexicon";

const MAX_PHRASE_WORD_COUNT = 3;
const MIN_COMPLETED_LENGTH = 4;

/** `text` is the phrase as printed, normalised. `isAbbreviated` means that `label` adds letters to it. */
export type Word = Phrase & { text: string; isAbbreviated: boolean };

type Token = { printed: string; text: string };

const PREPOSITIONS: Record<string, string> = { c: "com", s: "sem", p: "para" };
const LETTERS_BY_DIGIT: Record<string, string> = {
  0: "O",
  1: "I",
  5: "S",
  8: "B",
};

const COMPLETABLE_SPELLINGS = [...PHRASES_BY_SPELLING].filter(
  ([, { role, label }]) => role !== "brand" && !label.includes(" "),
);

function isKnownWord(text: string): boolean {
  return (
    PHRASES_BY_SPELLING.has(text) ||
    KIND_WORD_SPELLINGS.has(text) ||
    KIND_WORD_READINGS.has(text)
  );
}

/** OCR reads O as 0, I as 1, S as 5 and B as 8, and the same 1 for L. */
function repairDigits(printed: string): string {
  if (
    !/\d/.test(printed) ||
    printed.length < 3 ||
    isKnownWord(normalizeText(printed))
  )
    return printed;
  const repaired = printed.replace(
    /[0158]/g,
    (digit) => LETTERS_BY_DIGIT[digit] ?? digit,
  );
  const knownReading = [repaired, printed.replaceAll("1", "L")].find(
    (reading) => isKnownWord(normalizeText(reading)),
  );
  const hasInnerDigitsOnly =
    /^\p{L}+([0158]\p{L}+)+$/u.test(printed) && printed.length > 3;
  return knownReading ?? (hasInnerDigitsOnly ? repaired : printed);
}

function splitTokens(text: string): Token[] {
  const printedWords =
    text
      .replace(/['’`´]/g, "")
      .match(/\d+[.,]\d+\p{L}*%?|[\p{L}\d]+(?:%|(?<=\b[csp])\/)?/giu) ?? [];
  return printedWords
    .map(repairDigits)
    .flatMap((printed) => printed.split(/(?<=\p{L}{3})(?=\d{2})/u))
    .map((printed) => ({
      printed,
      text: normalizeText(printed) || printed.toLowerCase(),
    }));
}

function createWord(
  phrase: Phrase,
  text: string,
  isAbbreviated: boolean,
): Word {
  return { ...phrase, text, isAbbreviated };
}

/** Keeps the gender and number in which a word was printed. */
function inflectLabel(
  { label, hasFeminineForm }: Phrase,
  text: string,
): string {
  const genderedLabel =
    hasFeminineForm && /as?$/.test(text) ? toFeminine(label) : label;
  return `${normalizeText(genderedLabel)}s` === text
    ? `${genderedLabel}s`
    : genderedLabel;
}

function findPhrase(tokens: Token[]): Word | null {
  const text = tokens.map((token) => token.text).join(" ");
  const key = text.replaceAll(" ", "");
  const spelled =
    PHRASES_BY_SPELLING.get(key) ??
    PHRASES_BY_SPELLING.get(singularizeWord(key));
  const isSplitWord =
    tokens.length > 1 &&
    tokens.some((token) => token.text.length === 1) &&
    !/\W/.test(spelled?.label ?? "");
  if (spelled && !isSplitWord)
    return createWord(
      { ...spelled, label: inflectLabel(spelled, text) },
      text,
      false,
    );
  const abbreviated = PHRASES_BY_ABBREVIATION.get(text);
  return abbreviated ? createWord(abbreviated, text, true) : null;
}

/** Completes a truncated descriptor when only one begins that way. A brand is never completed. */
function completeWord(text: string): Word | null {
  if (text.length < MIN_COMPLETED_LENGTH || isKnownWord(text)) return null;
  const [first, ...others] = COMPLETABLE_SPELLINGS.filter(([spelling]) =>
    spelling.startsWith(text),
  ).map(([, phrase]) => phrase);
  return first && others.every((phrase) => phrase === first)
    ? createWord(first, text, true)
    : null;
}

function readSingleWord({ printed, text }: Token): Word {
  const preposition = printed.endsWith("/") ? PREPOSITIONS[text] : undefined;
  const label = preposition ?? formatTitleWord(printed, KIND_WORD_SPELLINGS);
  const create = (role: Phrase["role"]) =>
    createWord({ label, meaning: label, role }, text, false);
  if (preposition || STOP_WORDS.has(text) || text === "sem")
    return create("connector");
  if (/^\d/.test(text)) return create("number");
  if (KIND_WORD_SPELLINGS.has(singularizeWord(text))) return create("kind");
  return completeWord(text) ?? create("unknown");
}

/** Splits a description without its size into words, reading the longest known phrase at each position. */
export function readWords(text: string): Word[] {
  const words: Word[] = [];
  let tokens = splitTokens(text);
  while (tokens[0]) {
    let length = Math.min(MAX_PHRASE_WORD_COUNT, tokens.length);
    let phrase = findPhrase(tokens.slice(0, length));
    while (!phrase && length > 1)
      phrase = findPhrase(tokens.slice(0, --length));
    if (!OMITTED_WORDS.has(tokens[0].text))
      words.push(phrase ?? readSingleWord(tokens[0]));
    tokens = tokens.slice(length);
  }
  return words;
}
