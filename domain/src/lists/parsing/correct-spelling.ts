import { groupBy, uniq } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import {
  getPhraseKey,
  KIND_NAMES,
  KIND_WORD_READINGS,
  PHRASES_BY_ABBREVIATION,
  PHRASES_BY_SPELLING,
} from "../../products/vocabulary/lexicon";
import { STOP_WORDS } from "../../search/filter-by-query";
import { isTypoOf, singularizeWord } from "../../search/word-similarity";
import { COLLOQUIAL_NAMES } from "../vocabulary/colloquial-names";

const MIN_PHONETIC_LENGTH = 3;
/** Shorter words are too often other words: "cueca" is not "cuca". */
const MIN_TYPO_LENGTH = 6;
/** Below this, a wrong letter must be a neighbouring key: "cortina" is not "corvina". */
const MIN_SUBSTITUTION_LENGTH = 8;
const KEYBOARD_ROWS = "qwertyuiop asdfghjkl zxcvbnm";

/** Letters that sound alike in Brazilian Portuguese, in the order in which they are replaced. */
const SOUND_RULES: [RegExp, string][] = [
  [/[cs]h/g, "x"],
  [/(?<![ln])h/g, ""],
  [/s?c(?=[eiy])|z/g, "s"],
  [/qu(?=[eiy])|[cq]/g, "k"],
  [/g(?=[eiy])/g, "j"],
  [/ou/g, "o"],
  [/[eiy]+/g, "i"],
  [/l(?![aiouh])/g, "u"],
  [/o$/, "u"],
  [/m(?![aiou])/g, "n"],
  [/(.)\1+/g, "$1"],
];

/** Returns the same key for normalised words that are pronounced alike. */
function getPhoneticKey(word: string): string {
  return SOUND_RULES.reduce((key, rule) => key.replace(...rule), word);
}

const NAME_WORDS = uniq(
  [...KIND_NAMES, ...COLLOQUIAL_NAMES].flatMap(({ terms }) => terms),
);
const PHRASES = [...PHRASES_BY_SPELLING];
/** Brands are left out, because many are one letter from a common word: "secador" is not the soap Senador. */
const SLIP_WORDS = uniq([
  ...NAME_WORDS,
  ...PHRASES.filter(([, { role }]) => role === "variant").map(
    ([spelling]) => spelling,
  ),
]);
const WORDS = uniq([
  ...SLIP_WORDS,
  ...PHRASES.filter(([, { impliedKind }]) => impliedKind).map(
    ([spelling]) => spelling,
  ),
]);
/** Other things that people buy, which would pass for a misspelled grocery. */
const LOOKALIKE_WORDS = ["carrinho", "linha", "mouse", "tablet"];
const KNOWN_WORDS = new Set([
  ...WORDS,
  ...PHRASES_BY_SPELLING.keys(),
  ...LOOKALIKE_WORDS,
  ...STOP_WORDS,
  "sem",
]);
const WORDS_BY_SOUND = new Map(Object.entries(groupBy(WORDS, getPhoneticKey)));

/** A "c" may have lost its cedilla, so it also stands for the "s" that it sounds like: "assucar" is "açúcar". */
function findHomophone(word: string): string | undefined {
  return [
    word,
    word.replace(/ss?(?=[aou])(?<!^s)/, "c"),
    word.replace(/(?<=.)c(?=[aou])/, "ss"),
  ]
    .map((spelling) => WORDS_BY_SOUND.get(getPhoneticKey(spelling))?.[0])
    .find(Boolean);
}

/** "Suquinho" is "suco", and "pãozinho" is "pão". */
function findDiminutiveBase(word: string): string | undefined {
  const [, stem, gender] = /^(.{3,}?)z?inh([oa])$/.exec(word) ?? [];
  if (!stem) return undefined;
  const hardStem = stem.replace(/qu$/, "c").replace(/gu$/, "g");
  return [
    stem,
    `${hardStem}${gender}`,
    `${stem}e`,
    singularizeWord(`${stem}s`),
  ].find((base) => NAME_WORDS.includes(base));
}

function isSlip(word: string, candidate: string): boolean {
  if (word[0] !== candidate[0] || !isTypoOf(word, candidate)) return false;
  if (word.length !== candidate.length) return distance(word, candidate) === 1;
  const isTransposition =
    [...word].sort().join() === [...candidate].sort().join();
  if (isTransposition) return true;
  const index = [...word].findIndex(
    (letter, position) => letter !== candidate[position],
  );
  const keyDistance = Math.abs(
    KEYBOARD_ROWS.indexOf(word.charAt(index)) -
      KEYBOARD_ROWS.indexOf(candidate.charAt(index)),
  );
  return (
    distance(word, candidate) === 1 &&
    (word.length >= MIN_SUBSTITUTION_LENGTH || keyDistance === 1)
  );
}

function findSlip(word: string): string | undefined {
  if (word.length < MIN_TYPO_LENGTH) return undefined;
  const candidates = SLIP_WORDS.filter((candidate) => isSlip(word, candidate));
  return uniq(candidates.map(getPhoneticKey)).length === 1
    ? candidates[0]
    : undefined;
}

/** Returns the vocabulary's word for a normalised word that is misspelled, and null when it is known or has no clear match. */
export function correctSpelling(word: string): string | null {
  const singular = singularizeWord(word);
  if (
    word.length < MIN_PHONETIC_LENGTH ||
    KNOWN_WORDS.has(word) ||
    KNOWN_WORDS.has(singular)
  )
    return null;
  return (
    findHomophone(singular) ??
    findHomophone(word) ??
    findDiminutiveBase(singular) ??
    findSlip(singular) ??
    findSlip(word) ??
    null
  );
}

/** False for a word that only the receipts' reader takes for a name, as it takes "tomada" for a misread "pomada". */
export function isNameWord(word: string): boolean {
  const isAbbreviation =
    KIND_WORD_READINGS.has(word) || PHRASES_BY_ABBREVIATION.has(word);
  return isAbbreviation || NAME_WORDS.includes(singularizeWord(word));
}

/** False for a word that only the receipts' reader takes for a brand, as it takes "secador" for a misread "Senador". */
export function isBrandText(text: string): boolean {
  return [text, singularizeWord(text)].some(
    (spelling) =>
      PHRASES_BY_SPELLING.has(getPhraseKey(spelling)) ||
      PHRASES_BY_ABBREVIATION.has(spelling),
  );
}
