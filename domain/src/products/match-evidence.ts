import { sum, sumBy } from "es-toolkit";

import type { AlignedTerm } from "./align-terms";
import {
  type Comparison,
  hasConflict,
  hasMissingTerm,
  hasSharedName,
  isMinorTerm,
  isName,
} from "./compare-profiles";
import type { Term, TermRole } from "./match-profile";

/** The log-odds that each measure adds, fitted by `bench/fit-matcher.ts`; docs/matching.md has the data and the scores. */
export const EVIDENCE_WEIGHTS = {
  baseline: -5.6,
  lineCoverage: 2,
  productCoverage: 1.3,
  trigramCoverage: 1.2,
  rarestSharedTerm: 1.9,
  sharedRareTerms: 0.6,
  sharedBrand: 0.8,
  sharedUnknownWords: 1.2,
  sharedVariants: 1.6,
  sharedDetails: 1.1,
  lineOnlyBrand: -0.7,
  lineOnlyRarestTerm: -1.1,
  productOnlyBrand: -0.5,
  productOnlyKind: -0.2,
  productOnlyWords: -0.3,
  brandConflict: -0.7,
  nameConflict: -0.7,
  variantConflict: -1.8,
  dietConflict: -0.9,
  numberConflict: -0.8,
  containerConflict: -1,
  equalSize: 1.1,
  differentSize: -0.9,
  differentVolume: -1.5,
  differentMeasure: -1,
  sizeGap: -2.2,
};

export type Evidence = Record<keyof typeof EVIDENCE_WEIGHTS, number>;

function hasRole(...roles: TermRole[]): (term: Term) => boolean {
  return ({ role }) => roles.includes(role);
}

function getSharedRarity({ similarity, rarity }: AlignedTerm): number {
  return similarity * rarity;
}

function getMissingRarity({ similarity, rarity }: AlignedTerm): number {
  return (1 - similarity) * rarity;
}

function getCoverage(terms: AlignedTerm[]): number {
  return (
    sumBy(terms, getSharedRarity) / (sumBy(terms, ({ rarity }) => rarity) || 1)
  );
}

/** Each further missing term says less than the one before it. */
function countMissing(terms: AlignedTerm[]): number {
  return Math.log2(1 + sumBy(terms, ({ similarity }) => 1 - similarity));
}

/** Credits likeness that whole terms miss, such as words run together. */
function getTrigramCoverage({ line, product }: Comparison): number {
  const productText = ` ${product.terms.map(({ text }) => text).join(" ")} `;
  const trigrams = line.terms.flatMap(({ text }) =>
    Array.from(text, (_, index) => ` ${text} `.slice(index, index + 3)),
  );
  return (
    trigrams.filter((trigram) => productText.includes(trigram)).length /
    (trigrams.length || 1)
  );
}

function measureSharedTerms(comparison: Comparison) {
  const { line, product } = comparison;
  const lineTerms = line.terms.filter((term) => !isMinorTerm(term));
  const lineWords = lineTerms.filter(({ role }) => role !== "number");
  return {
    lineCoverage: getCoverage(lineTerms),
    productCoverage: getCoverage(
      product.terms.filter((term) => !isMinorTerm(term)),
    ),
    trigramCoverage: getTrigramCoverage(comparison),
    rarestSharedTerm: Math.max(
      0,
      ...product.terms.map((term) => term.similarity * getSharedRarity(term)),
    ),
    sharedRareTerms: sumBy(lineWords, (term) => getSharedRarity(term) ** 2),
    sharedBrand: Math.max(
      0,
      ...product.terms
        .filter(hasRole("brand", "manufacturer"))
        .map(getSharedRarity),
    ),
    sharedUnknownWords: sumBy(
      product.terms.filter(hasRole("unknown")),
      (term) => term.rarity * getSharedRarity(term),
    ),
    sharedVariants: sumBy(
      line.terms.filter(hasRole("variant")),
      getSharedRarity,
    ),
    sharedDetails: sumBy(
      line.terms.filter(hasRole("optional", "container", "number")),
      getSharedRarity,
    ),
  };
}

function measureMissingTerms({ line, product }: Comparison) {
  // A term that at most one product has is more often noise than a name.
  const catalogWords = line.terms.filter(
    (term) =>
      !isMinorTerm(term) &&
      term.role !== "number" &&
      term.text.length > 3 &&
      term.rarity < 1,
  );
  return {
    lineOnlyBrand: countMissing(line.terms.filter(hasRole("brand"))),
    lineOnlyRarestTerm: Math.max(0, ...catalogWords.map(getMissingRarity)),
    productOnlyBrand: countMissing(product.terms.filter(hasRole("brand"))),
    productOnlyKind: countMissing(product.terms.filter(hasRole("kind"))),
    productOnlyWords: sumBy(
      product.terms.filter(hasRole("unknown", "variant")),
      getMissingRarity,
    ),
  };
}

function measureConflicts(comparison: Comparison) {
  const { line, product } = comparison;
  const hasSharedBrand = product.terms.some(
    (term) => term.role === "brand" && !product.missingTerms.includes(term),
  );
  const hasVariantConflict = line.missingTerms.some(
    ({ group }) =>
      group && hasConflict(comparison, (term) => term.group === group),
  );
  return {
    brandConflict: Number(
      !hasSharedBrand && hasConflict(comparison, hasRole("brand")),
    ),
    nameConflict: Number(
      !hasSharedName(comparison) && hasConflict(comparison, isName),
    ),
    variantConflict: Number(hasVariantConflict),
    dietConflict: Number(
      hasMissingTerm(comparison, ({ group }) => group === "diet"),
    ),
    numberConflict: Number(hasConflict(comparison, hasRole("number"))),
    containerConflict: Number(hasConflict(comparison, hasRole("container"))),
  };
}

/** Packs of solids shrink by a few grams over the years, so a small gap in weight says less than one in volume. */
function measureSizes({ line, product, sizeRelation }: Comparison) {
  const [lineItem, productItem] = [line.size?.item, product.size?.item];
  if (sizeRelation !== "different" || !lineItem || !productItem)
    return {
      equalSize: Number(sizeRelation === "equal"),
      differentSize: 0,
      differentVolume: 0,
      differentMeasure: 0,
      sizeGap: 0,
    };
  return {
    equalSize: 0,
    differentSize: 1,
    differentVolume: Number(
      lineItem.unit === "ml" && productItem.unit === "ml",
    ),
    differentMeasure: Number(lineItem.unit !== productItem.unit),
    sizeGap: Math.min(
      1,
      Math.abs(Math.log(lineItem.amount / productItem.amount)),
    ),
  };
}

/** Measures what speaks for and against a line naming a product. */
export function measureEvidence(comparison: Comparison): Evidence {
  return {
    baseline: 1,
    ...measureSharedTerms(comparison),
    ...measureMissingTerms(comparison),
    ...measureConflicts(comparison),
    ...measureSizes(comparison),
  };
}

/** Returns the odds of the product against a product that the catalogue does not have. */
export function getOdds(
  evidence: Evidence,
  weights: Evidence = EVIDENCE_WEIGHTS,
): number {
  const names = Object.keys(weights) as (keyof Evidence)[];
  return Math.exp(sum(names.map((name) => weights[name] * evidence[name])));
}
