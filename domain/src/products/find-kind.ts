import { groupBy, sortBy } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import { singularizeWord } from "../search/word-similarity";
import type { Word } from "./read-words";
import {
  getTerms,
  type Kind,
  KIND_WORD_READINGS,
  type KindName,
  KIND_NAMES,
} from "./vocabulary/lexicon";

const MIN_TRUNCATED_HEAD_LENGTH = 5;
const MIN_TRUNCATED_MODIFIER_LENGTH = 3;
const MIN_MISREAD_LENGTH = 6;

/** `words` are the description's words that name the kind; there are none when a brand implies it. */
export type KindMatch = { kind: Kind; words: Word[] };

const KIND_NAMES_BY_HEAD = new Map(
  Object.entries(groupBy(KIND_NAMES, ({ terms }) => terms[0] ?? "")),
);
const BRAND_ADJECTIVES = new Set([
  "bom",
  "boa",
  "belo",
  "bela",
  "dona",
  "tio",
  "tia",
  "santa",
  "sao",
  "rei",
]);
const HEAD_TERMS = [...KIND_NAMES_BY_HEAD.keys()];

/** Another last letter makes another word, as in "bolinha" and "bolinho". */
function isMisreading(text: string, term: string): boolean {
  return (
    text.length >= MIN_MISREAD_LENGTH &&
    text.at(-1) === term.at(-1) &&
    distance(text, term) === 1
  );
}

/** Returns the first words of kinds that `word` can stand for, likeliest first. */
function listHeadTerms({ text, role, isAbbreviated }: Word): string[] {
  const [term = ""] = getTerms(text);
  const readings = KIND_WORD_READINGS.get(text);
  if (readings) return readings;
  if (KIND_NAMES_BY_HEAD.has(term)) return [term];
  const isIncomplete = role === "unknown" || isAbbreviated;
  if (!isIncomplete || text.length < MIN_TRUNCATED_HEAD_LENGTH) return [];
  return HEAD_TERMS.filter(
    (head) => head.startsWith(text) || isMisreading(term, head),
  );
}

function isModifier({ text, role }: Word, term: string): boolean {
  if (role === "brand") return false;
  if (
    singularizeWord(text) === term ||
    KIND_WORD_READINGS.get(text)?.includes(term)
  )
    return true;
  return (
    role === "unknown" &&
    text.length >= MIN_TRUNCATED_MODIFIER_LENGTH &&
    (term.startsWith(text) || isMisreading(text, term))
  );
}

function matchKindName(
  { kind, terms }: KindName,
  head: Word,
  laterWords: Word[],
): KindMatch | null {
  const headTerms = getTerms(head.text);
  if (headTerms.length > 1)
    return headTerms.join() === terms.join() ? { kind, words: [head] } : null;
  const words = [head];
  for (const term of terms.slice(1)) {
    const word = laterWords.find(
      (laterWord) => !words.includes(laterWord) && isModifier(laterWord, term),
    );
    if (!word) return null;
    words.push(word);
  }
  return { kind, words };
}

/** Prefers the kind that uses most words, then the nearest words, then one that a brand implies, then the likeliest reading. */
function findKindAt(
  head: Word,
  laterWords: Word[],
  impliedKind: Kind | undefined,
): KindMatch | null {
  const matches = listHeadTerms(head)
    .flatMap((term) => KIND_NAMES_BY_HEAD.get(term) ?? [])
    .flatMap((name) => matchKindName(name, head, laterWords) ?? []);
  const [best] = sortBy(matches, [
    ({ words }) => -words.length,
    ({ words }) => Math.max(...words.map((word) => laterWords.indexOf(word))),
    ({ kind }) => Number(kind !== impliedKind),
  ]);
  if (!best) return null;
  const isNarrowedByBrand =
    best.words.length === 1 &&
    impliedKind &&
    listHeadTerms(head).includes(getTerms(impliedKind.label)[0] ?? "");
  return isNarrowedByBrand ? { ...best, kind: impliedKind } : best;
}

/** In "Café Vale do Sol" and "Café Bom Grão", the last noun ends a brand and says nothing of the kind. */
export function omitBrandEndings(words: Word[]): Word[] {
  return words.filter((_word, index) => {
    const [secondLast, last] = [words[index - 2], words[index - 1]];
    const followsPossessive =
      secondLast?.role === "unknown" && /^d[ao]s?$/.test(last?.text ?? "");
    return !followsPossessive && !BRAND_ADJECTIVES.has(last?.text ?? "");
  });
}

/** The noun after a brand is a flavour in "Fanta Laranja" and "Ypê Coco", but the kind in "Italac Leite". */
function isFlavorOfBrand(
  { kind, words: [head, ...modifiers] }: KindMatch,
  earlierWords: Word[],
): boolean {
  if (modifiers.length > 0 || head?.role === "kind" || head?.role === "unknown")
    return false;
  return earlierWords.some(
    ({ role, impliedKind }) =>
      (impliedKind !== undefined && impliedKind !== kind) ||
      (role === "brand" && kind.category === "produce"),
  );
}

/** Portuguese puts the head noun first, so the earliest noun decides: "Chocolate ao Leite" is chocolate. */
export function findKind(words: Word[]): KindMatch | null {
  const impliedKind = words.find((word) => word.impliedKind)?.impliedKind;
  for (const [index, word] of words.entries()) {
    if (word.role === "brand" || word.role === "connector") continue;
    const match = findKindAt(
      word,
      omitBrandEndings(words.slice(index + 1)),
      impliedKind,
    );
    if (match && !isFlavorOfBrand(match, words.slice(0, index))) return match;
  }
  return impliedKind ? { kind: impliedKind, words: [] } : null;
}
