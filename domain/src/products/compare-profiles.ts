import { sumBy } from "es-toolkit";

import type { MatchProfile, Term } from "./match-profile";
import { getTotalSize, type PrintedSize } from "./printed-size";
import {
  getPrintedTermSimilarity,
  MIN_MATCHED_SIMILARITY,
} from "./printed-term-similarity";
import { areSizesEqual } from "./pack-size";

const NEAR_SIZE_RATIO = 0.8;

/** Returns how well a term tells products apart, from near 0 for a term in most names to 1. */
export type GetRarity = (term: string) => number;

type AlignedTerm = Term & { similarity: number; rarity: number };

export type Evidence = ReturnType<typeof compareProfiles>;

/** Two words that the vocabulary knows in full are the same or different, however alike their letters. */
function getTermSimilarity(first: Term, second: Term): number {
  if (first.text === second.text) return 1;
  const isSpelledOut = ({ role, text, printedText }: Term) =>
    role !== "unknown" &&
    role !== "number" &&
    role !== "manufacturer" &&
    printedText.length >= text.length;
  if (isSpelledOut(first) && isSpelledOut(second)) return 0;
  if (first.role === "variant" && second.role === "variant") return 0;
  return Math.max(
    getPrintedTermSimilarity(first.text, second.text),
    getPrintedTermSimilarity(first.printedText, second.printedText),
  );
}

function listJoinedPairs(terms: Term[]): string[] {
  return terms.map(
    (term, index) => term.printedText + (terms[index + 1]?.printedText ?? " "),
  );
}

/** Finds each term's counterpart. Spacing varies, so a term may also equal two neighbouring terms of the other side. */
function alignTerms(
  terms: Term[],
  otherTerms: Term[],
  getRarity: GetRarity,
): AlignedTerm[] {
  const [pairs, otherPairs] = [
    listJoinedPairs(terms),
    listJoinedPairs(otherTerms),
  ];
  return terms.map((term, index) => {
    const isRespaced =
      otherPairs.includes(term.printedText) ||
      otherTerms.some(
        ({ printedText }) =>
          printedText === pairs[index] || printedText === pairs[index - 1],
      );
    const similarity = isRespaced
      ? 1
      : Math.max(
          0,
          ...otherTerms.map((other) => getTermSimilarity(term, other)),
        );
    return { ...term, similarity, rarity: getRarity(term.text) };
  });
}

function isName({ role }: Term): boolean {
  return role === "brand" || role === "unknown" || role === "manufacturer";
}

function isMissing({ similarity }: AlignedTerm): boolean {
  return similarity < MIN_MATCHED_SIMILARITY;
}

function sumMatched(
  terms: AlignedTerm[],
  predicate: (term: Term) => boolean,
): number {
  return sumBy(
    terms.filter(predicate),
    ({ similarity, rarity }) => similarity * rarity,
  );
}

/** Each further missing term says less than the one before it. */
function sumMissing(
  terms: AlignedTerm[],
  predicate: (term: Term) => boolean,
): number {
  return Math.log2(
    1 +
      sumBy(
        terms.filter(predicate),
        ({ similarity, text }) =>
          (1 - similarity) * Math.min(1, text.length / 4),
      ),
  );
}

function getCoverage(terms: AlignedTerm[]): number {
  const significantTerms = terms.filter(
    ({ role }) =>
      role !== "optional" && role !== "container" && role !== "manufacturer",
  );
  return (
    sumMatched(significantTerms, () => true) /
    (sumBy(significantTerms, ({ rarity }) => rarity) || 1)
  );
}

function compareSizes(line: MatchProfile, product: MatchProfile) {
  const hasBareAmount = (profile: MatchProfile, size: PrintedSize | null) =>
    !profile.size &&
    profile.terms.some(({ text }) => text === String(size?.item.amount));
  if (hasBareAmount(line, product.size) || hasBareAmount(product, line.size))
    return "equal";
  if (!line.size || !product.size) return "unknown";
  if (areSizesEqual(getTotalSize(line.size), getTotalSize(product.size)))
    return "equal";
  const [lineItem, productItem] = [line.size.item, product.size.item];
  if (lineItem.amount === productItem.amount)
    return line.size.packCount === product.size.packCount
      ? "equal"
      : "otherPack";
  if ((lineItem.unit === "un") !== (productItem.unit === "un"))
    return "unknown";
  const ratio =
    Math.min(lineItem.amount, productItem.amount) /
    Math.max(lineItem.amount, productItem.amount);
  return ratio >= NEAR_SIZE_RATIO ? "near" : "different";
}

/** Measures what speaks for and against a line naming a product. */
export function compareProfiles(
  line: MatchProfile,
  product: MatchProfile,
  getRarity: GetRarity,
) {
  const lineTerms = alignTerms(line.terms, product.terms, getRarity);
  const productTerms = alignTerms(product.terms, line.terms, getRarity);
  const [missingLineTerms, missingProductTerms] = [
    lineTerms.filter(isMissing),
    productTerms.filter(isMissing),
  ];
  const hasRole = (role: Term["role"]) => (term: Term) => term.role === role;
  const isMissingOnBothSides = (predicate: (term: Term) => boolean) =>
    missingLineTerms.some(predicate) && missingProductTerms.some(predicate);
  const hasSharedName = lineTerms.some(
    (term) => isName(term) && !isMissing(term) && term.text.length > 2,
  );
  const sizeRelation = compareSizes(line, product);
  return {
    lineCoverage: getCoverage(lineTerms),
    productCoverage: getCoverage(productTerms),
    matchedNames: Math.log2(1 + sumMatched(lineTerms, isName)),
    matchedVariants: sumMatched(lineTerms, hasRole("variant")),
    matchedKindWords: sumMatched(lineTerms, hasRole("kind")),
    matchedDetails: sumMatched(
      lineTerms,
      ({ role }) =>
        role === "optional" || role === "container" || role === "number",
    ),
    missingLineBrands: sumMissing(lineTerms, hasRole("brand")),
    missingLineWords: sumMissing(lineTerms, hasRole("unknown")),
    missingLineKindWords: sumMissing(lineTerms, hasRole("kind")),
    missingLineVariants: sumMissing(lineTerms, hasRole("variant")),
    missingProductBrands: sumMissing(productTerms, hasRole("brand")),
    missingProductWords: sumMissing(productTerms, hasRole("unknown")),
    missingProductKindWords: sumMissing(productTerms, hasRole("kind")),
    missingProductVariants: sumMissing(productTerms, hasRole("variant")),
    hasSharedName: Number(hasSharedName),
    hasBrandConflict: Number(!hasSharedName && isMissingOnBothSides(isName)),
    hasLineConflict: Number(
      isMissingOnBothSides(
        ({ role, text }) =>
          (role === "unknown" || role === "variant") && text.length > 2,
      ),
    ),
    hasVariantConflict: Number(
      missingLineTerms.some(
        ({ group }) =>
          group && missingProductTerms.some((term) => term.group === group),
      ),
    ),
    hasDietConflict: Number(
      [...missingLineTerms, ...missingProductTerms].some(
        ({ group }) => group === "diet",
      ),
    ),
    hasNumberConflict: Number(isMissingOnBothSides(hasRole("number"))),
    hasContainerConflict: Number(isMissingOnBothSides(hasRole("container"))),
    hasKindConflict: Number(
      line.kind !== null && product.kind !== null && line.kind !== product.kind,
    ),
    hasCategoryConflict: Number(
      line.kind !== null &&
        product.kind !== null &&
        line.kind.category !== product.kind.category,
    ),
    isSizeEqual: Number(sizeRelation === "equal"),
    isSizeNear: Number(sizeRelation === "near"),
    isSizeDifferent: Number(sizeRelation === "different"),
    isPackDifferent: Number(sizeRelation === "otherPack"),
  };
}
