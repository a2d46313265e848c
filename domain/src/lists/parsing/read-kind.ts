import { dropRightWhile, dropWhile, range } from "es-toolkit";

import { describeProduct } from "../../products/describe-product";
import { parseDescription } from "../../products/parse-description";
import type { PackSize, ProductCategory } from "../../products/product";
import type { Word } from "../../products/read-words";
import { FLAVORS_BY_BRAND } from "../../products/vocabulary/brands";
import {
  getPhraseKey,
  getTerms,
  type Kind,
  KIND_NAMES,
  PHRASES_BY_SPELLING,
} from "../../products/vocabulary/lexicon";
import { normalizeText } from "../../text";
import { COLLOQUIAL_NAMES } from "../vocabulary/colloquial-names";
import {
  KINDS_WITH_ANY_COMPLEMENT,
  AMBIGUOUS_KINDS,
} from "../vocabulary/complements";
import { correctSpelling, isBrandText, isNameWord } from "./correct-spelling";

/** `kind` is `baseKind` with the variants that were written. `details` are the other words, such as a brand. */
export type WrittenKind = {
  baseKind: string;
  kind: string;
  category: ProductCategory;
  details: string;
  /** A number in the name whose unit the kind implies: "café 500", "coca 600". */
  impliedSize: PackSize | null;
  /** True when the last word is a flavour, which "e" may continue: "pizza de presunto e queijo". */
  endsWithFlavor: boolean;
};

const MAX_NAME_WORD_COUNT = 6;
const PREPOSITION_SPELLINGS: Record<string, string> = {
  pra: "para",
  pro: "para",
  "p/": "para",
  p: "para",
  "c/": "com",
  c: "com",
  "s/": "sem",
  d: "de",
  di: "de",
};

/** By their terms without spaces, so that "sobre-coxa" and "couveflor" are found. */
const LABELS_BY_NAME = new Map([
  ...KIND_NAMES.map(({ kind, terms }) => [terms.join(""), kind.label] as const),
  ...COLLOQUIAL_NAMES.map(
    ({ label, terms }) => [terms.join(""), label] as const,
  ),
]);

/** "Bife de alcatra" is alcatra, cut into steaks. */
const CUT_PATTERN =
  /^(bifes?|iscas?|tiras?|cubos?|medalh(?:ão|ões|ao|oes)) de (.+)/i;

/** "Sem sementes" and "para o bolo" describe something else. */
const MODIFIER_PATTERN = /^(?:sem|com|para|pr[ao]) /i;

/** Of nappies, gloves and batteries. */
const SIZE_CODE_PATTERN = /^(?:rn|p|m|x*g{1,2}|a{2,3})$/i;

function splitWords(name: string): string[] {
  return (
    name
      .replace(/['’`´]/g, "")
      .match(/\b[cps]\/|[\p{L}\d]+(?:[.,]\d+)?%?/giu) ?? []
  );
}

function correctWord(word: string, index: number, words: string[]): string {
  const preposition =
    index < words.length - 1 && PREPOSITION_SPELLINGS[word.toLowerCase()];
  return preposition || (correctSpelling(normalizeText(word)) ?? word);
}

/** Writes the longest name that `words` begin with as the vocabulary does. */
function replaceLeadingName(words: string[]): string {
  for (const wordCount of range(
    Math.min(words.length, MAX_NAME_WORD_COUNT),
    0,
    -1,
  )) {
    const endsWithTerm = getTerms(words[wordCount - 1] ?? "").length > 0;
    const label = LABELS_BY_NAME.get(
      getTerms(words.slice(0, wordCount).join(" ")).join(""),
    );
    if (label && endsWithTerm)
      return [label, ...words.slice(wordCount)].join(" ");
  }
  return words.join(" ");
}

function isConnector({ role }: Word): boolean {
  return role === "connector";
}

/** An unknown word before the name is the real head, as in "Capa de Botijão". Only a brand may come first. */
function findHeadIndex(text: string, words: Word[], kind: Kind): number {
  const nameIndex = words.findIndex(({ isKindName }) => isKindName);
  const headIndex =
    nameIndex >= 0
      ? nameIndex
      : words.findIndex(({ impliedKind }) => impliedKind === kind);
  const isLeading = words
    .slice(0, headIndex)
    .every(
      ({ role }) =>
        role === "brand" || role === "container" || role === "optional",
    );
  const headText = words[headIndex]?.text ?? "";
  const [headWord = ""] = headText.split(" ");
  // The receipts' reader repairs misread letters, which a typed word has none of: "touro" is not "louro".
  const isWritten = normalizeText(text).split(" ").includes(headWord);
  const isSpelled =
    nameIndex < 0 ? isBrandText(headText) : isWritten && isNameWord(headWord);
  return isLeading && isSpelled ? headIndex : -1;
}

/** "Óleo de Motor" is not oil, and "Creme Facial" is not any cream. "Chá de Boldo" is still tea. */
function hasOtherMeaning(kind: Kind, [next, afterNext]: Word[]): boolean {
  if (!next || KINDS_WITH_ANY_COMPLEMENT.has(kind.label)) return false;
  const isNoun = (word?: Word): boolean =>
    word?.role === "unknown" || word?.role === "kind";
  const hasComplement =
    isConnector(next) && next.text === "de" && isNoun(afterNext);
  return (
    hasComplement ||
    (AMBIGUOUS_KINDS.has(kind.label) &&
      isNoun(isConnector(next) ? afterNext : next))
  );
}

/** Receipts seldom print how a thing is cut or prepared, so "presunto fatiado" is any ham, with a note. */
function isComparedVariant(
  { role, group, meaning }: Word,
  { category }: Kind,
): boolean {
  if (role !== "variant") return false;
  if (category === "produce") return group === "color" || group === "diet";
  return group !== "form" || category === "alcohol" || meaning === "Ralado";
}

function formatKind(kind: Kind, words: Word[]): string {
  const variants = words
    .filter((word) => isComparedVariant(word, kind))
    .map(({ meaning }) => meaning);
  const hasFlavor = words.some(({ group }) => group === "flavor");
  const brandFlavors = hasFlavor
    ? []
    : words.flatMap(({ meaning }) => FLAVORS_BY_BRAND.get(meaning) ?? []);
  const name = [kind.label, ...brandFlavors, ...variants].join(" ");
  return name === kind.label
    ? name
    : (describeProduct(name, "un").kind ?? kind.label);
}

/** Corrections serve only to find the kind, so a detail stays as typed: "serra" is not "cera", nor "da Lia" the brand Dália. */
function formatDetail(
  { role, label, printed, text }: Word,
  typedWords: string[],
): string {
  const typedWord = typedWords.find(
    (word) => correctSpelling(normalizeText(word)) === text,
  );
  if (typedWord) return typedWord;
  if (role === "brand") return printed.includes(" ") ? printed : label;
  return SIZE_CODE_PATTERN.test(printed)
    ? printed.toUpperCase()
    : printed.toLowerCase();
}

function formatDetails(
  kind: Kind,
  words: Word[],
  typedWords: string[],
): string {
  const details = words.filter(
    (word) => !word.isKindName && !isComparedVariant(word, kind),
  );
  const trimmedDetails = dropRightWhile(
    dropWhile(details, ({ text }) => /^(de|e|em)$/.test(text)),
    isConnector,
  );
  return trimmedDetails.map((word) => formatDetail(word, typedWords)).join(" ");
}

/** Returns whether all of `text` is one name, even if it begins like a quantity: "3 Corações", "Meio da Asa". */
export function isWholeName(text: string): boolean {
  const isBrand =
    PHRASES_BY_SPELLING.get(getPhraseKey(text))?.impliedKind !== undefined;
  return isBrand || LABELS_BY_NAME.has(getTerms(text).join(""));
}

/** Reads an item's name, without its quantity. Returns null unless the kind is clear: a wrong kind is worse than none. */
export function readKind(name: string): WrittenKind | null {
  if (MODIFIER_PATTERN.test(name)) return null;
  const typedWords = splitWords(name.replace(CUT_PATTERN, "$2 em $1"));
  const text = replaceLeadingName(typedWords.map(correctWord));
  const { words, kind, size } = parseDescription(text);
  if (!kind) return null;
  const headIndex = findHeadIndex(text, words, kind);
  if (headIndex < 0 || hasOtherMeaning(kind, words.slice(headIndex + 1)))
    return null;
  return {
    baseKind: kind.label,
    kind: formatKind(kind, words),
    category: kind.category,
    details: formatDetails(kind, words, typedWords),
    impliedSize: size?.item ?? null,
    endsWithFlavor: words.at(-1)?.group === "flavor" && words.length > 1,
  };
}
