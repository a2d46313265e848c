import { includesKind, listBrandKinds } from "./brand-clues";
import { omitBrandEndings } from "./find-kind";
import { isEllipticalName, type KindMatch } from "./match-kind";
import type { PrintedSize } from "./printed-size";
import type { ProductCategory } from "./product";
import type { Word } from "./read-words";
import { FOOD_KINDS } from "./vocabulary/food-kinds";
import {
  FLAVORED_CATEGORIES,
  GENERIC_KINDS,
  KINDS_NEEDING_VARIANT,
  VAGUE_KINDS,
} from "./vocabulary/kinds";
import {
  getKindByLabel,
  getPhraseKey,
  getTerms,
  type Kind,
  PHRASES_BY_SPELLING,
} from "./vocabulary/lexicon";

const PETS = ["Cães", "Gatos"];
const PRESERVE_WORDS = ["Calda", "Chips", "Conserva", "Lata", "Sachê", "Vidro"];
/** The categories whose nouns are more often a flavour than the goods, beside a brand of something else. */
const FLAVOR_NOUN_CATEGORIES: ProductCategory[] = ["bakery", "deli", "produce"];
const MAX_CODE_LENGTH = 2;
const MAX_BRAND_WORD_COUNT = 3;
const COMPLEMENT_PREPOSITIONS = ["de", "a", "ao"];

/** Several words count only before a noun in full: "Canto de Minas Iogurte", but not "Bule Térmico Esmalt". */
function isUnknownBrand(words: Word[], head: Word | undefined): boolean {
  const maxWordCount = head?.role === "kind" ? MAX_BRAND_WORD_COUNT : 1;
  return (
    words.length <= maxWordCount &&
    words.at(-1)?.role === "unknown" &&
    words.every(({ role }) => role === "unknown" || role === "connector")
  );
}

/** A product line may stand between a brand and a noun that it makes: "Seara Gourmet Linguiça". */
function isBrandLine(words: Word[], kind: Kind): boolean {
  return (
    words[0]?.role === "brand" &&
    words.every(({ role }) => role !== "kind") &&
    includesKind(listBrandKinds(words), kind)
  );
}

/**
 * True when no unknown noun precedes the kind, as one does in "Medalhão Gorgonzola" and "Porta Sabonete". Unknown
 * words are taken for a brand when a packaged kind that is no flavour follows them, with a weight or volume.
 */
export function isLeadingNoun(
  words: Word[],
  { kind, words: [head, ...modifiers] }: KindMatch,
  size: PrintedSize | null,
): boolean {
  const headIndex = words.findIndex((word) =>
    head ? word === head : word.impliedKind,
  );
  const earlierWords = words.slice(0, Math.max(headIndex, 0));
  const followsUnknownWord = earlierWords.some(
    ({ role, text }) =>
      (role === "unknown" || role === "kind") && text.length > MAX_CODE_LENGTH,
  );
  if (!followsUnknownWord) return true;
  const isNoun =
    modifiers.length > 0 ||
    (head?.role !== "variant" && !GENERIC_KINDS.has(kind.label));
  if (!isNoun) return false;
  if (head && isBrandLine(earlierWords, kind)) return true;
  return (
    isUnknownBrand(earlierWords, head) &&
    size !== null &&
    size.item.unit !== "un" &&
    !kind.isLoose
  );
}

export function isVagueKind(words: Word[], { label }: Kind): boolean {
  return (
    VAGUE_KINDS.has(label) ||
    (KINDS_NEEDING_VARIANT.has(label) &&
      !words.some(({ role }) => role === "variant"))
  );
}

/** "Leite de Búfala" is not milk as a shopper means it, and "Frango à Parmegiana" is a dish. */
function hasUnknownComplement(words: Word[], kind: Kind): boolean {
  const kindIndex = words.findIndex(({ meaning }) => meaning === kind.label);
  const [preposition, complement] = words.slice(kindIndex + 1);
  return (
    COMPLEMENT_PREPOSITIONS.includes(preposition?.text ?? "") &&
    complement?.role === "unknown" &&
    complement.text.length > MAX_CODE_LENGTH
  );
}

/** True when another complement takes the place of the label's: "Coxa de Peru" is no "Coxa de Frango". */
function replacesComplement(words: Word[], kind: Kind): boolean {
  const nounIndex = words.findIndex(isEllipticalName);
  if (nounIndex < 0 || !kind.label.includes(" de ")) return false;
  const [preposition, complement] = words.slice(nounIndex + 1);
  return (
    /^d[aeo]$/.test(preposition?.text ?? "") &&
    (complement?.role === "kind" || complement?.group === "flavor")
  );
}

function listBrandCategories(words: Word[]): ProductCategory[] {
  return listBrandKinds(words.filter(({ role }) => role === "brand")).map(
    ({ category }) => category,
  );
}

/** True when a brand of other, flavoured goods shows that the noun is their flavour: "Uva Royal", "Bacon Torcida". */
export function namesFlavor(words: Word[], { label, category }: Kind): boolean {
  const isFlavor =
    FLAVOR_NOUN_CATEGORIES.includes(category) &&
    PHRASES_BY_SPELLING.get(getPhraseKey(label))?.group === "flavor";
  if (!isFlavor) return false;
  const brandCategories = listBrandCategories(words);
  return (
    !brandCategories.includes(category) &&
    brandCategories.some((other) => FLAVORED_CATEGORIES.includes(other))
  );
}

/** Preserves do not replace fresh produce: "Beterraba em Conserva", "Aspargo La Violetera", "Mandioca Chips". */
function isPreserved(words: Word[], { category }: Kind): boolean {
  return (
    category === "produce" &&
    (words.some(({ meaning }) => PRESERVE_WORDS.includes(meaning)) ||
      listBrandCategories(words).includes("pantry"))
  );
}

/** True when the words after the kind suggest that it only begins the name of something else. */
export function hasOtherNoun(words: Word[], kind: Kind): boolean {
  // "Biscoito Dog Chow" is pet food, and "Leite Aptamil" is infant formula.
  const brandCategory = words.find(({ impliedKind }) => impliedKind)
    ?.impliedKind?.category;
  const isForPets = words.some(({ meaning }) => PETS.includes(meaning));
  if (isForPets && kind.category in FOOD_KINDS) return true;
  const isSpecialFood =
    brandCategory === "pet" ||
    (brandCategory === "baby" && GENERIC_KINDS.has(kind.label));
  if (isSpecialFood && kind.category !== brandCategory) return true;
  if (!kind.isLoose && !GENERIC_KINDS.has(kind.label)) return false;
  const kindTerms = getTerms(kind.label);
  // A noun before an unknown word most often begins a brand, as in "Doce Brisa". A cut may name another, as in
  // "Bife de Alcatra".
  const isOtherNoun = ({ role, meaning }: Word, index: number, all: Word[]) =>
    role === "kind" &&
    (getKindByLabel(meaning)?.category ?? "pharmacy") !== "pharmacy" &&
    all[index + 1]?.role !== "unknown" &&
    getTerms(meaning).some((term) => !kindTerms.includes(term)) &&
    !(kind.isLoose && getKindByLabel(meaning)?.category === kind.category);
  return (
    isPreserved(words, kind) ||
    hasUnknownComplement(words, kind) ||
    replacesComplement(words, kind) ||
    omitBrandEndings(words).some(isOtherNoun)
  );
}
