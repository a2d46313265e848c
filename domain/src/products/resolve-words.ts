import { includesKind, listBrands } from "./brand-clues";
import type { ProductCategory } from "./product";
import type { Word } from "./read-words";
import { findTypicalVariant } from "./typical-variant";
import { findCategorySpelling } from "./vocabulary/category-abbreviations";
import { TYPICAL_VARIANTS, UNFLAVORED_KINDS } from "./vocabulary/kinds";
import {
  getPhraseKey,
  type Kind,
  KIND_WORD_SPELLINGS,
  KINDS_BY_BRAND,
  PHRASES_BY_SPELLING,
} from "./vocabulary/lexicon";

const COLORED_CATEGORIES: ProductCategory[] = [
  "produce",
  "sweets",
  "alcohol",
  "condiments",
];

const MAX_LETTER_COUNT_AFTER_VOWEL = 3;

const OTHER_SPELLINGS = [
  ...KIND_WORD_SPELLINGS.keys(),
  ...[...PHRASES_BY_SPELLING]
    .filter(([, { role }]) => role !== "brand")
    .map(([spelling]) => spelling),
];

function completeTypicalVariant(word: Word, kind: Kind): Word {
  const phrase = PHRASES_BY_SPELLING.get(
    getPhraseKey(findTypicalVariant(word, kind) ?? ""),
  );
  return phrase && word.role !== "variant"
    ? { ...word, ...phrase, isAbbreviated: true }
    : word;
}

/** "SEM" is cut from "Semidesnatado" where nothing, a number or a brand follows it. */
function isPreposition({ role }: Word, nextWord: Word | undefined): boolean {
  return (
    role === "connector" &&
    nextWord !== undefined &&
    nextWord.role !== "number" &&
    nextWord.role !== "brand"
  );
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

function expandForCategory(word: Word, { category }: Kind): Word {
  const spelling = findCategorySpelling(word.text, category);
  if (!spelling || word.isKindName) return word;
  return {
    ...toUnknownWord({ ...word, printed: spelling }),
    ...PHRASES_BY_SPELLING.get(getPhraseKey(spelling)),
    printed: word.printed,
    isAbbreviated: getPhraseKey(spelling) !== word.text,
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

/** "FRUT" begins "Frutap", but also "fruta". A word that ends in a vowel, far from the brand's end, may be whole. */
function couldBeOtherWord({ text }: Word, brand: string): boolean {
  const isWhole =
    /[aeiou]$/.test(text) &&
    getPhraseKey(brand).length - text.length > MAX_LETTER_COUNT_AFTER_VOWEL;
  return (
    isWhole || OTHER_SPELLINGS.some((spelling) => spelling.startsWith(text))
  );
}

/** Completes a truncated or misread brand when only one that makes the kind fits. */
function completeBrand(word: Word, kind: Kind): Word {
  const [brand = "", ...otherBrands] = listBrands(word).filter((label) =>
    KINDS_BY_BRAND.get(label)?.some(
      (other) => includesKind([kind], other) || includesKind([other], kind),
    ),
  );
  const phrase = PHRASES_BY_SPELLING.get(getPhraseKey(brand));
  return phrase && otherBrands.length === 0 && !couldBeOtherWord(word, brand)
    ? { ...word, ...phrase, isAbbreviated: true }
    : word;
}

/** Reads again, now that the kind is known, the words whose meaning depends on it. */
export function resolveWords(words: Word[], kind: Kind): Word[] {
  const hasBrand = words.some(({ role }) => role === "brand");
  return words
    .map((word, index) =>
      isBrandPart(word, words[index - 1], kind) ? toUnknownWord(word) : word,
    )
    .map((word, index) =>
      isPreposition(word, words[index + 1])
        ? word
        : completeTypicalVariant(word, kind),
    )
    .map((word) => expandForCategory(word, kind))
    .map((word) => (hasBrand ? word : completeBrand(word, kind)));
}
