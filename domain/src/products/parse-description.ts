import { findKind, findTypicalVariant, type KindMatch } from "./find-kind";
import { hasOtherNoun, isLeadingNoun } from "./kind-certainty";
import { type PrintedSize, splitPrintedSize } from "./printed-size";
import type { ProductCategory } from "./product";
import { readWords, type Word } from "./read-words";
import {
  TYPICAL_VARIANTS,
  UNFLAVORED_KINDS,
  VAGUE_KINDS,
} from "./vocabulary/kinds";
import {
  getPhraseKey,
  type Kind,
  PHRASES_BY_SPELLING,
} from "./vocabulary/lexicon";
import { isPlausibleSize } from "./vocabulary/size-ranges";

const COLORED_CATEGORIES: ProductCategory[] = [
  "produce",
  "sweets",
  "alcohol",
  "condiments",
];

/** A receipt line or a product's name, read with the vocabulary. The words that name the kind are merged into one. */
export type Description = {
  words: Word[];
  kind: Kind | null;
  /** False when another noun leaves the kind in doubt, as in "Leite de Búfala" and "Medalhão Gorgonzola". */
  isKindCertain: boolean;
  /** Null also when the printed size is absurd for the kind. */
  size: PrintedSize | null;
};

function createKindWord({ kind, words }: KindMatch): Word {
  const text = words.map((word) => word.text).join(" ");
  const isPlural =
    words[0]?.text === `${getPhraseKey(kind.label.split(" ")[0] ?? "")}s`;
  const label = isPlural ? kind.label.replace(/^\p{L}+/u, "$&s") : kind.label;
  const printed = words.map((word) => word.printed).join(" ");
  return {
    label,
    meaning: kind.label,
    role: "kind",
    text,
    printed,
    isAbbreviated: false,
    isKindName: true,
  };
}

/** Puts the kind's label in place of its words, of their repetitions and of the prepositions before them. */
function mergeKindWords(words: Word[], match: KindMatch): Word[] {
  const [head, ...modifiers] = match.words;
  if (!head) return words;
  const isMerged = (word: Word | undefined) =>
    word !== undefined &&
    word !== head &&
    (modifiers.includes(word) || word.label === match.kind.label);
  return words.flatMap((word, index) => {
    if (word === head) return [createKindWord(match)];
    return isMerged(word) ||
      (word.role === "connector" && isMerged(words[index + 1]))
      ? []
      : [word];
  });
}

function completeTypicalVariant(word: Word, kind: Kind): Word {
  const phrase = PHRASES_BY_SPELLING.get(
    getPhraseKey(findTypicalVariant(word, kind) ?? ""),
  );
  return phrase && word.role !== "variant"
    ? { ...word, ...phrase, isAbbreviated: true }
    : word;
}

function toUnknownWord({ printed, text }: Word): Word {
  return {
    label: printed,
    meaning: printed,
    role: "unknown",
    printed,
    text,
    isAbbreviated: false,
  };
}

/**
 * True for a word that spells like a variant which the kind does not come in, and so belongs to a brand: the colour of
 * "Arroz Serra Azul", or an abbreviation such as "MANT" on goods without flavours.
 */
function isBrandPart(
  { group, meaning, isAbbreviated }: Word,
  previousWord: Word | undefined,
  kind: Kind,
): boolean {
  if (TYPICAL_VARIANTS.get(kind.label)?.includes(meaning)) return false;
  if (isAbbreviated)
    return (
      group === "flavor" &&
      (kind.category === "produce" || UNFLAVORED_KINDS.has(kind.label))
    );
  return (
    group === "color" &&
    previousWord?.role === "unknown" &&
    !COLORED_CATEGORIES.includes(kind.category)
  );
}

export function parseDescription(text: string): Description {
  const { size, remainder } = splitPrintedSize(text);
  // Beside a size, LT is a can, unless it leads and is "leite". Without a size it may be a litre.
  const printedWords = readWords(
    size ? remainder.replace(/(?<=\p{L}.*)\blt\b/giu, "lata") : remainder,
  );
  const match = findKind(printedWords, size?.item);
  if (!match)
    return { words: printedWords, kind: null, isKindCertain: false, size };
  const { kind } = match;
  const isSizePlausible = !size || isPlausibleSize(kind, size.item);
  // Loose goods name the flavour of many other goods, so with such a size the noun is in doubt, and not the size.
  const isFlavor = kind.isLoose && !isSizePlausible;
  const isLeading = !isFlavor && isLeadingNoun(printedWords, match, size);
  const words = (isLeading ? mergeKindWords(printedWords, match) : printedWords)
    .map((word, index, allWords) =>
      isBrandPart(word, allWords[index - 1], kind) ? toUnknownWord(word) : word,
    )
    .map((word) => completeTypicalVariant(word, kind));
  return {
    words,
    kind: isFlavor ? null : kind,
    isKindCertain:
      isLeading && !VAGUE_KINDS.has(kind.label) && !hasOtherNoun(words, kind),
    size: isLeading && !isSizePlausible ? null : size,
  };
}
