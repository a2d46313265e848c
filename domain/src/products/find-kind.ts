import { groupBy, sortBy } from "es-toolkit";
import { distance } from "fastest-levenshtein";

import { singularizeWord } from "../search/word-similarity";
import type { PackSize } from "./product";
import type { Word } from "./read-words";
import { AMBIGUOUS_ABBREVIATION_PATTERN } from "./vocabulary/abbreviations";
import { FOOD_KINDS } from "./vocabulary/food-kinds";
import { KINDS_BY_SIZE_UNIT, TYPICAL_VARIANTS } from "./vocabulary/kinds";
import {
  getKindByLabel,
  getPhraseKey,
  getTerms,
  type Kind,
  KIND_WORD_READINGS,
  type KindName,
  KIND_NAMES,
  WORD_SPELLINGS,
} from "./vocabulary/lexicon";
import { isPlausibleSize } from "./vocabulary/size-ranges";

const MIN_TRUNCATED_HEAD_LENGTH = 5;
const MIN_TRUNCATED_MODIFIER_LENGTH = 3;
const MIN_DISTANT_MODIFIER_LENGTH = 4;
const MIN_MISREAD_LENGTH = 6;

/** `words` are the description's words that name the kind; there are none when a brand implies it. */
export type KindMatch = { kind: Kind; words: Word[] };

type KindClues = { impliedKind?: Kind; size?: PackSize };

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

/** Another first or last letter makes another word, as in "rolinho", "bolinho" and "bolinha". */
function isMisreading(text: string, term: string): boolean {
  return (
    text.length >= MIN_MISREAD_LENGTH &&
    text[0] === term[0] &&
    text.at(-1) === term.at(-1) &&
    !WORD_SPELLINGS.has(text) &&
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

/** The shortest truncations begin too many brands to count anywhere but beside the kind's previous word. */
function isModifier(
  { text, role }: Word,
  term: string,
  isAdjacent: boolean,
): boolean {
  if (singularizeWord(text) === term) return role !== "brand" || isAdjacent;
  if (role === "brand" || text.length === 1) return false;
  if (KIND_WORD_READINGS.get(text)?.includes(term)) return true;
  const minLength = isAdjacent
    ? MIN_TRUNCATED_MODIFIER_LENGTH
    : MIN_DISTANT_MODIFIER_LENGTH;
  return (
    role === "unknown" &&
    text.length >= minLength &&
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
    const unusedWords = laterWords.filter((word) => !words.includes(word));
    const adjacentIndex = unusedWords.findIndex(
      ({ role }) => role !== "connector",
    );
    const word = unusedWords.find((unusedWord, index) =>
      isModifier(unusedWord, term, index === adjacentIndex),
    );
    if (!word) return null;
    words.push(word);
  }
  return { kind, words };
}

/** Returns the kind's typical variant that `word` names or begins: "CAR" could be anything, but after "FEIJAO" it is "Carioca". */
export function findTypicalVariant(
  { text, role, meaning }: Word,
  kind: Kind,
): string | undefined {
  if (role === "brand" || text.length < MIN_TRUNCATED_MODIFIER_LENGTH)
    return undefined;
  return TYPICAL_VARIANTS.get(kind.label)?.find((variant) =>
    role === "variant"
      ? variant === meaning
      : role !== "kind" && getPhraseKey(variant).startsWith(text),
  );
}

/** True when the next word continues the kind's name or is one of its typical variants. */
function isSupportedByNextWord(
  { kind, words }: KindMatch,
  [nextWord]: Word[],
): boolean {
  if (!nextWord) return false;
  return words.length > 1
    ? words[1] === nextWord
    : findTypicalVariant(nextWord, kind) !== undefined;
}

/**
 * Prefers the kind that uses most words, then the nearest words, then one that a brand implies, then one that
 * has the size and a typical variant, then the likeliest reading.
 */
function findKindAt(
  head: Word,
  laterWords: Word[],
  { impliedKind, size }: KindClues,
): KindMatch | null {
  const matches = listHeadTerms(head)
    .flatMap((term) => KIND_NAMES_BY_HEAD.get(term) ?? [])
    .flatMap((name) => matchKindName(name, head, laterWords) ?? [])
    .filter(
      (match) =>
        !AMBIGUOUS_ABBREVIATION_PATTERN.test(head.text) ||
        isSupportedByNextWord(match, laterWords),
    );
  const [best] = sortBy(matches, [
    ({ words }) => -words.length,
    ({ words }) => Math.max(...words.map((word) => laterWords.indexOf(word))),
    ({ kind }) => Number(kind !== impliedKind),
    ({ kind }) => Number(kind.category !== impliedKind?.category),
    ({ kind }) => Number(size !== undefined && !isPlausibleSize(kind, size)),
    ({ kind }) =>
      Number(!laterWords.some((word) => findTypicalVariant(word, kind))),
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
  const isNoun = head?.role === "kind" || head?.role === "unknown";
  const followsBrand = earlierWords.at(-1)?.role === "brand";
  const isFood = kind.category in FOOD_KINDS;
  if (modifiers.length > 0 || (isNoun && (followsBrand || !isFood)))
    return false;
  return earlierWords.some(
    ({ role, impliedKind }) =>
      (impliedKind !== undefined && impliedKind !== kind) ||
      (role === "brand" && kind.category === "produce"),
  );
}

/** In "Carne Bovina Acém" and "Peixe Tilápia", a later noun names the narrower kind. */
function narrowKind(match: KindMatch, laterWords: Word[]): KindMatch {
  const narrowerMatch = laterWords
    .map((word, index) =>
      word.role === "brand"
        ? null
        : findKindAt(word, laterWords.slice(index + 1), {}),
    )
    .find((laterMatch) => laterMatch?.kind.broaderKind === match.kind);
  return narrowerMatch
    ? { ...narrowerMatch, words: [...match.words, ...narrowerMatch.words] }
    : match;
}

/** Portuguese puts the head noun first, so the earliest noun decides: "Chocolate ao Leite" is chocolate. */
function findLeadingKind(words: Word[], size?: PackSize): KindMatch | null {
  const impliedKind = words.find((word) => word.impliedKind)?.impliedKind;
  for (const [index, word] of words.entries()) {
    const isLaterLetter = index > 0 && word.text.length === 1;
    const isConnector = word.role === "connector" && word.text.length > 1;
    if (word.role === "brand" || isConnector || isLaterLetter) continue;
    const laterWords = omitBrandEndings(words.slice(index + 1));
    const match = findKindAt(word, laterWords, { impliedKind, size });
    if (match && !isFlavorOfBrand(match, words.slice(0, index)))
      return narrowKind(match, laterWords);
  }
  return impliedKind ? { kind: impliedKind, words: [] } : null;
}

export function findKind(words: Word[], size?: PackSize): KindMatch | null {
  const match = findLeadingKind(words, size);
  if (!match || !size) return match;
  const kind = getKindByLabel(
    KINDS_BY_SIZE_UNIT.get(match.kind.label)?.[size.unit] ?? "",
  );
  return kind && isPlausibleSize(kind, size) ? { ...match, kind } : match;
}
