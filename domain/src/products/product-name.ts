import {
  dropRightWhile,
  dropWhile,
  partition,
  uniqBy,
  upperFirst,
} from "es-toolkit";

import { singularizeWord } from "../search/word-similarity";
import { normalizeText } from "../text";
import { isEllipticalName } from "./match-kind";
import { parseDescription } from "./parse-description";
import { formatPrintedSize } from "./printed-size";
import { MAX_PRODUCT_NAME_LENGTH, type ProductCategory } from "./product";
import type { Word } from "./read-words";
import { ADJECTIVE_FLAVORS } from "./vocabulary/descriptors";
import { KINDS_NAMED_BY_FLAVOR } from "./vocabulary/kinds";
import { getTerms, inflectForKind, type Kind } from "./vocabulary/lexicon";

export const FALLBACK_NAME = "Produto";

const MAX_CUT_WORD_LENGTH = 2;
const CATEGORIES_WITH_LETTER_CODES: ProductCategory[] = [
  "baby",
  "eggs",
  "household",
  "pharmacy",
];

/** Outside groceries a single abbreviated word may mean anything, so it is expanded only beside a known kind. */
function expandWord(word: Word, kind: Kind | null): string {
  if (!word.isAbbreviated) return word.label;
  if (kind) return inflectForKind(word.label, word, kind);
  return word.text.includes(" ") ? word.label : word.printed;
}

function formatWord(word: Word, kind: Kind | null): string {
  return expandWord(word, kind).replace(/^(Com|Sem) /, (preposition) =>
    preposition.toLowerCase(),
  );
}

/** Descriptions often repeat a brand. A flavour may rightly come twice, as in "Chocolate com Gotas de Chocolate". */
function removeRepeatedWords(words: Word[]): Word[] {
  return uniqBy(words, (word) =>
    word.role === "brand" ? word.meaning : word,
  ).filter(
    (word, index, otherWords) =>
      word.role !== "variant" ||
      word.meaning !== otherWords[index - 1]?.meaning,
  );
}

/** True for what is left of a word that the kind's label already has, as the "D" of "CR D COLGATE". */
function repeatsKind({ role, text, isAbbreviated }: Word, kind: Kind): boolean {
  return (
    role === "unknown" &&
    !isAbbreviated &&
    getTerms(kind.label).some((term) => term.startsWith(text))
  );
}

/** True for the start of a last word that the printer cut. A letter may also be a size or a type: "Fralda G", "Tipo A". */
function isCutWord(
  word: Word,
  previousWord: Word | undefined,
  kind: Kind,
): boolean {
  return (
    word.role === "unknown" &&
    !word.isAbbreviated &&
    word.text.length <= MAX_CUT_WORD_LENGTH &&
    previousWord?.text !== "tipo" &&
    !CATEGORIES_WITH_LETTER_CODES.includes(kind.category)
  );
}

function removeFragments(words: Word[], kind: Kind, rawText: string): Word[] {
  const kindIndex = words.findIndex(({ isKindName }) => isKindName);
  return words.filter((word, index) => {
    const isInitial = word.text.length === 1;
    const isRepetition =
      repeatsKind(word, kind) && (!isInitial || index === kindIndex + 1);
    const endsLine =
      index === words.length - 1 &&
      normalizeText(rawText).endsWith(` ${word.text}`);
    return (
      !isRepetition && !(endsLine && isCutWord(word, words[index - 1], kind))
    );
  });
}

/** Puts the kind before its brand, and the container last, beside the size. */
function reorderWords(words: Word[], isKindCertain: boolean): Word[] {
  const [containers, otherWords] = partition(
    words,
    ({ role }, index) =>
      role === "container" &&
      index > 0 &&
      words[index - 1]?.role !== "connector" &&
      words[index + 1]?.role !== "connector",
  );
  const firstWord = otherWords.find(({ role }) => role !== "brand");
  const leadingWords =
    isKindCertain && firstWord?.isKindName ? [firstWord] : [];
  return [
    ...leadingWords,
    ...otherWords.filter((word) => !leadingWords.includes(word)),
    ...containers,
  ];
}

/** Descriptions omit the preposition of "Suco de Uva". */
function needsPreposition(word: Word, previousWord: Word | undefined): boolean {
  return (
    word.group === "flavor" &&
    !ADJECTIVE_FLAVORS.has(word.meaning) &&
    KINDS_NAMED_BY_FLAVOR.has(previousWord?.label ?? "")
  );
}

/** True for a whole noun that the kind's label would give another meaning: "Extrato de Própolis", "Polpa de Caju". */
function keepsPrintedNoun(
  word: Word,
  nextWord: Word | undefined,
  isKindCertain: boolean,
): boolean {
  return (
    isEllipticalName(word) &&
    getTerms(word.label)[0] === singularizeWord(word.text) &&
    (!isKindCertain || (nextWord?.text === "de" && word.label.includes(" de ")))
  );
}

/** Writes a printed description as a shopper would. */
export function formatProductName(rawText: string): string {
  const {
    words: printedWords,
    kind,
    isKindCertain,
    size,
  } = parseDescription(rawText);
  const words = reorderWords(
    dropRightWhile(
      // A leading number is a code that the reader left in the description.
      dropWhile(
        removeRepeatedWords(
          kind && isKindCertain
            ? removeFragments(printedWords, kind, rawText)
            : printedWords,
        ),
        ({ role }) => role === "number" && kind !== null,
      ),
      ({ role }) => role === "connector",
    ),
    isKindCertain,
  );
  const labels = words.map((word, index) => {
    if (keepsPrintedNoun(word, words[index + 1], isKindCertain))
      return word.printed;
    const label = formatWord(word, kind);
    return needsPreposition(word, words[index - 1]) ? `de ${label}` : label;
  });
  const name = upperFirst(labels.join(" ")) || FALLBACK_NAME;
  const sizeText = size ? ` ${formatPrintedSize(size)}` : "";
  return (
    name.slice(0, MAX_PRODUCT_NAME_LENGTH - sizeText.length).trim() + sizeText
  );
}
