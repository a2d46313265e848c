import { sortBy, uniq } from "es-toolkit";

import { includesKind } from "./brand-clues";
import type { PackSize } from "./product";
import { type HeadReadings, isModifier, KIND_NAMES_BY_HEAD } from "./read-noun";
import type { Word } from "./read-words";
import { findTypicalVariant } from "./typical-variant";
import { getTerms, type Kind, type KindName } from "./vocabulary/lexicon";
import { isUsualSize, isPlausibleSize } from "./vocabulary/size-ranges";

/** `words` are the description's words that name the kind; there are none when a brand implies it. */
export type KindMatch = { kind: Kind; words: Word[] };

/** `impliedKind` is the kind that a brand or a variant stands for, and `brandKinds` are all that the brand makes. */
export type KindClues = {
  impliedKind?: Kind;
  brandKinds: Kind[];
  size?: PackSize;
};

function listNames({ terms }: HeadReadings): KindName[] {
  return terms.flatMap((term) => KIND_NAMES_BY_HEAD.get(term) ?? []);
}

function findNextWord(words: Word[]): Word | undefined {
  return words.find(({ role }) => role !== "connector");
}

function matchKindName(
  { kind, terms }: KindName,
  head: Word,
  laterWords: Word[],
): KindMatch | null {
  if (head.text.includes(" ")) {
    const headTerms = getTerms(head.text);
    if (headTerms.length > 1)
      return headTerms.join() === terms.join() ? { kind, words: [head] } : null;
  }
  const words = [head];
  for (const term of terms.slice(1)) {
    const unusedWords = laterWords.filter((word) => !words.includes(word));
    const nextWord = findNextWord(unusedWords);
    const word = unusedWords.find((unusedWord) =>
      isModifier(unusedWord, term, unusedWord === nextWord),
    );
    if (!word) return null;
    words.push(word);
  }
  return { kind, words };
}

/** True when the kind's label has more words than the description names it with: "Extrato" for "Extrato de Tomate". */
export function isEllipticalName({ isKindName, text, label }: Word): boolean {
  return isKindName === true && getTerms(text).length < getTerms(label).length;
}

export function fitsSize(kind: Kind, size: PackSize | undefined): boolean {
  return !size || (isPlausibleSize(kind, size) && isUsualSize(kind, size));
}

/** True when the next word continues the kind's name or is one of its typical variants, or a brand makes the kind that it names. */
function isSupported(
  { kind, words }: KindMatch,
  laterWords: Word[],
  { brandKinds }: KindClues,
): boolean {
  const nextWord = findNextWord(laterWords);
  if (!nextWord) return false;
  return words.length > 1
    ? words[1] === nextWord || includesKind(brandKinds, kind)
    : findTypicalVariant(nextWord, kind) !== undefined;
}

/**
 * Prefers the kind that uses most words, then the nearest words, then one of the brand, then one that has the size and
 * a typical variant, then the likeliest reading.
 */
function selectBestMatch(
  matches: KindMatch[],
  laterWords: Word[],
  { impliedKind, brandKinds, size }: KindClues,
): KindMatch | undefined {
  return sortBy(matches, [
    ({ words }) => -words.length,
    ({ words }) => Math.max(...words.map((word) => laterWords.indexOf(word))),
    ({ kind }) => Number(kind !== impliedKind),
    ({ kind }) => Number(!includesKind(brandKinds, kind)),
    ({ kind }) => Number(kind.category !== impliedKind?.category),
    ({ kind }) => Number(!fitsSize(kind, size)),
    ({ kind }) =>
      Number(!laterWords.some((word) => findTypicalVariant(word, kind))),
  ])[0];
}

/** Returns the one kind of the brand that a noun begins: "ESCOVA ORAL B" is a toothbrush, and "LEITE NINHO 750G" a powder. */
function findBrandKind(
  readings: HeadReadings,
  { impliedKind, brandKinds, size }: KindClues,
): Kind | undefined {
  const kinds = uniq(listNames(readings).map(({ kind }) => kind)).filter(
    (kind) =>
      (kind === impliedKind || brandKinds.includes(kind)) &&
      fitsSize(kind, size),
  );
  if (impliedKind && kinds.includes(impliedKind)) return impliedKind;
  return kinds.length === 1 ? kinds[0] : undefined;
}

/** Returns the kind whose name begins at `head`, when that is read as one of `readings`. */
export function matchKind(
  head: Word,
  readings: HeadReadings,
  laterWords: Word[],
  clues: KindClues,
): KindMatch | null {
  const matches = listNames(readings)
    .flatMap((name) => matchKindName(name, head, laterWords) ?? [])
    .filter(
      (match) => readings.isSure || isSupported(match, laterWords, clues),
    );
  const match = selectBestMatch(matches, laterWords, clues) ?? null;
  // Produce has no such brand, so in "BATATA RUFFLES CEBOLA E SALSA" the later words are flavours.
  const isBrandedProduce =
    clues.impliedKind && match?.kind.category === "produce";
  if (
    match &&
    !isBrandedProduce &&
    (match.words.length > 1 || head.text.includes(" "))
  )
    return match;
  // In "MIST PUDIM ROYAL" and "DOCE PACOCA", the next noun says more than the brand.
  const brandKind = findBrandKind(
    readings,
    laterWords[0]?.role === "kind" ? { ...clues, brandKinds: [] } : clues,
  );
  return brandKind ? { kind: brandKind, words: [head] } : match;
}
