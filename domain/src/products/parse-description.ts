import { findKind, type KindMatch, omitBrandEndings } from "./find-kind";
import { type PrintedSize, splitPrintedSize } from "./printed-size";
import type { ProductCategory } from "./product";
import { readWords, type Word } from "./read-words";
import { TYPICAL_VARIANTS } from "./vocabulary/kinds";
import {
  getPhraseKey,
  getTerms,
  type Kind,
  PHRASES_BY_SPELLING,
} from "./vocabulary/lexicon";

const MIN_TYPICAL_VARIANT_LENGTH = 3;
const COLORED_CATEGORIES: ProductCategory[] = [
  "produce",
  "sweets",
  "alcohol",
  "condiments",
];
const UNFLAVORED_CATEGORIES: ProductCategory[] = [
  "produce",
  "eggs",
  "household",
];

/** A receipt line or a product's name, read with the vocabulary. The words that name the kind are merged into one. */
export type Description = {
  words: Word[];
  kind: Kind | null;
  /** False when another noun leaves the kind in doubt, as in "Leite de Búfala" and "Medalhão Gorgonzola". */
  isKindCertain: boolean;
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

/** "CAR" could be anything, but after "FEIJAO" it is "Carioca". */
function completeTypicalVariant(word: Word, kind: Kind): Word {
  if (
    word.role === "brand" ||
    word.role === "kind" ||
    word.text.length < MIN_TYPICAL_VARIANT_LENGTH
  )
    return word;
  const spelling = TYPICAL_VARIANTS.get(kind.label)
    ?.map(getPhraseKey)
    .find((key) => key.startsWith(word.text));
  const phrase = PHRASES_BY_SPELLING.get(spelling ?? "");
  return phrase && word.role !== "variant"
    ? { ...word, ...phrase, isAbbreviated: true }
    : word;
}

function toUnknownWord({ printed, text }: Word, label: string): Word {
  return {
    label,
    meaning: label,
    role: "unknown",
    printed,
    text,
    isAbbreviated: false,
  };
}

/** In "Arroz Serra Azul" the colour ends a brand. In "Feijão Serra Preto" and "Uva Serra Verde" it is the variety. */
function demoteBrandColor(
  word: Word,
  previousWord: Word | undefined,
  kind: Kind,
): Word {
  if (
    word.group !== "color" ||
    word.isAbbreviated ||
    previousWord?.role !== "unknown"
  )
    return word;
  const isVariety =
    COLORED_CATEGORIES.includes(kind.category) ||
    TYPICAL_VARIANTS.get(kind.label)?.includes(word.meaning);
  return isVariety ? word : toUnknownWord(word, word.label);
}

/** "MANT" is no flavour in "OVOS MANT", and "COMP" is no tablet in "OLEO COMP". */
function revertImplausibleExpansion(word: Word, { category }: Kind): Word {
  const isImplausible =
    (word.group === "flavor" && UNFLAVORED_CATEGORIES.includes(category)) ||
    (word.meaning === "Comprimidos" && category !== "pharmacy");
  return word.isAbbreviated && isImplausible
    ? toUnknownWord(word, word.printed)
    : word;
}

function followsUnknownWord(
  words: Word[],
  { words: [head] }: KindMatch,
): boolean {
  const index = words.findIndex((word) =>
    head ? word === head : word.impliedKind,
  );
  return words
    .slice(0, index)
    .some(({ role, text }) => role === "unknown" && text.length > 2);
}

function hasOtherNoun(words: Word[], kind: Kind): boolean {
  const kindIndex = words.findIndex(({ meaning }) => meaning === kind.label);
  const hasUnknownComplement =
    words[kindIndex + 1]?.text === "de" &&
    words[kindIndex + 2]?.role === "unknown";
  const kindTerms = getTerms(kind.label);
  // A noun before an unknown word most often begins a brand, as in "Doce Brisa".
  const isOtherNoun = (
    { role, meaning }: Word,
    index: number,
    allWords: Word[],
  ) =>
    role === "kind" &&
    allWords[index + 1]?.role !== "unknown" &&
    getTerms(meaning).some((term) => !kindTerms.includes(term));
  return hasUnknownComplement || omitBrandEndings(words).some(isOtherNoun);
}

export function parseDescription(text: string): Description {
  const { size, remainder } = splitPrintedSize(text);
  // Beside a size, LT is a can, unless it leads and is "leite". Without a size it may be a litre.
  const printedWords = readWords(
    size ? remainder.replace(/(?<=\p{L}.*)\blt\b/giu, "lata") : remainder,
  );
  const match = findKind(printedWords);
  if (!match)
    return { words: printedWords, kind: null, isKindCertain: false, size };
  const { kind } = match;
  const isLeading = !followsUnknownWord(printedWords, match);
  const words = (isLeading ? mergeKindWords(printedWords, match) : printedWords)
    .map((word) => revertImplausibleExpansion(word, kind))
    .map((word, index, allWords) =>
      demoteBrandColor(word, allWords[index - 1], kind),
    )
    .map((word) => completeTypicalVariant(word, kind));
  return {
    words,
    kind,
    isKindCertain: isLeading && !hasOtherNoun(words, kind),
    size,
  };
}
