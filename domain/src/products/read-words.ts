import { STOP_WORDS } from "../search/filter-by-query";
import { singularizeWord } from "../search/word-similarity";
import { formatTitleWord } from "../spelling";
import { normalizeText } from "../text";
import { splitTokens, type Token } from "./split-tokens";
import {
  KIND_NOUNS,
  KIND_WORD_READINGS,
  type Phrase,
  PHRASES_BY_ABBREVIATION,
  PHRASES_BY_SPELLING,
  toFeminine,
  WORD_SPELLINGS,
} from "./vocabulary/lexicon";

const MAX_PHRASE_WORD_COUNT = 4;
const MIN_COMPLETED_LENGTH = 5;
const MIN_REJOINED_LENGTH = 7;

/** `printed` is the phrase as printed, in title case, and `text` is that normalised. `isAbbreviated` means that `label` adds letters. */
export type Word = Phrase & {
  printed: string;
  text: string;
  isAbbreviated: boolean;
  /** Set on the word that replaces the printed words of the description's kind. */
  isKindName?: true;
};

/** A dose or dimensions: "500mg", "30m", "30cmx7,5m". */
const MEASURE_PATTERN =
  /^(?:[\d.,]+(?:[cm]?m)?x)*[\d.,]+(?:[km]?g|mcg|ml|[cm]?m)?$/i;

const PREPOSITIONS: Record<string, string> = { c: "com", s: "sem", p: "para" };

const COMPLETABLE_SPELLINGS = [...PHRASES_BY_SPELLING].filter(
  ([, { role, label }]) =>
    role !== "brand" &&
    label.length > MIN_COMPLETED_LENGTH + 1 &&
    !/[ -]/.test(label),
);

function isKnownWord(text: string): boolean {
  return (
    PHRASES_BY_SPELLING.has(text) ||
    WORD_SPELLINGS.has(text) ||
    KIND_WORD_READINGS.has(text)
  );
}

function formatToken({ printed }: Token): string {
  if (MEASURE_PATTERN.test(printed)) return printed.toLowerCase();
  return formatTitleWord(printed.replace("/", ""), WORD_SPELLINGS);
}

function joinTexts(tokens: Token[]): string {
  return tokens.map(({ text }) => text).join(" ");
}

function createWord(
  phrase: Phrase,
  tokens: Token[],
  isAbbreviated: boolean,
): Word {
  return {
    ...phrase,
    printed: tokens.map(formatToken).join(" "),
    text: joinTexts(tokens),
    isAbbreviated,
  };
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
  const text = joinTexts(tokens);

  const spelled =
    PHRASES_BY_SPELLING.get(text.replaceAll(" ", "")) ??
    PHRASES_BY_SPELLING.get(singularizeWord(text).replaceAll(" ", ""));
  // A stray letter can form a short word by accident: "C O CO" is not "Coco", but "M ORANGO" is "Morango".
  const isAccidental =
    tokens.length > 1 &&
    text.replaceAll(" ", "").length < MIN_REJOINED_LENGTH &&
    tokens.some((token) => token.text.length === 1) &&
    !/[ &'-]/.test(spelled?.label ?? "");
  if (spelled && !isAccidental)
    return createWord(
      { ...spelled, label: inflectLabel(spelled, text) },
      tokens,
      false,
    );
  const abbreviated = PHRASES_BY_ABBREVIATION.get(text);
  if (abbreviated) return createWord(abbreviated, tokens, true);
  // A whole word is no abbreviation's plural: "Goiás" is not "Goiaba".
  const isWhole = tokens.some(
    (token) => token.text.endsWith("s") && WORD_SPELLINGS.has(token.text),
  );
  const singular = PHRASES_BY_ABBREVIATION.get(singularizeWord(text));
  if (!singular || isWhole) return null;
  const label = singular.hasFeminineForm
    ? `${singular.label}s`
    : singular.label;
  return createWord({ ...singular, label }, tokens, true);
}

/** Completes a truncated descriptor when only one begins that way.  */
function completeWord(token: Token): Word | null {
  if (token.text.length < MIN_COMPLETED_LENGTH || isKnownWord(token.text))
    return null;
  const [first, ...others] = COMPLETABLE_SPELLINGS.filter(([spelling]) =>
    spelling.startsWith(token.text),
  ).map(([, phrase]) => phrase);
  return first && others.every(({ meaning }) => meaning === first.meaning)
    ? createWord(first, [token], true)
    : null;
}

function readSingleWord(token: Token, isLast: boolean): Word {
  const { printed, text } = token;
  const createPlainWord = (role: Phrase["role"], label = formatToken(token)) =>
    createWord({ label, meaning: label, role }, [token], false);
  // A last letter names a type, as in "Vitamina E".
  if (isLast && /^[a-z]$/i.test(printed))
    return createPlainWord("unknown", printed.toUpperCase());
  if (printed.endsWith("/"))
    return createPlainWord("connector", PREPOSITIONS[text]);
  if (STOP_WORDS.has(text) || text === "sem")
    return createPlainWord("connector", printed.toLowerCase());
  if (/^\d/.test(text)) return createPlainWord("number");
  if (KIND_NOUNS.has(singularizeWord(text))) return createPlainWord("kind");
  return completeWord(token) ?? createPlainWord("unknown");
}

function findLongestPhrase(
  tokens: Token[],
): { word: Word; tokenCount: number } | null {
  for (
    let tokenCount = Math.min(MAX_PHRASE_WORD_COUNT, tokens.length);
    tokenCount > 0;
    tokenCount -= 1
  ) {
    const word = findPhrase(tokens.slice(0, tokenCount));
    if (word) return { word, tokenCount };
  }
  return null;
}

function isNegation(word: Word | undefined): boolean {
  return word?.role === "connector" && word.label === "sem";
}

/** "Sem Pimenta" is a variant of its own, and the opposite of "Pimenta". */
function negateWord(word: Word): Word {
  return word.role === "variant"
    ? { ...word, meaning: `sem ${word.meaning}`, hasFeminineForm: false }
    : word;
}

/** Splits a description without its size into words, reading the longest known phrase at each position. */
export function readWords(text: string): Word[] {
  const words: Word[] = [];
  let tokens = splitTokens(text);
  while (tokens[0]) {
    const phrase = findLongestPhrase(tokens);
    words.push(phrase?.word ?? readSingleWord(tokens[0], tokens.length === 1));
    tokens = tokens.slice(phrase?.tokenCount ?? 1);
  }
  return words.map((word, index) =>
    isNegation(words[index - 1]) ? negateWord(word) : word,
  );
}
