import { sumBy } from "es-toolkit";

import type { AlignedTerm } from "./align-terms";
import {
  type Comparison,
  hasConflict,
  hasSharedName,
  isMinorTerm,
  isName,
} from "./compare-profiles";
import type { Evidence } from "./evidence-weights";
import type { Term, TermRole } from "./match-profile";
import { measureSizes } from "./size-evidence";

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

/** Grows logarithmically, because each further missing term is weaker evidence. */
function countMissing(terms: AlignedTerm[]): number {
  return Math.log2(1 + sumBy(terms, ({ similarity }) => 1 - similarity));
}

/** Detects similarity that term alignment misses, such as words run together. */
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
    lineFullyMatched: Number(line.missingTerms.every(isMinorTerm)),
    lineOnlyRarestTerm: Math.max(0, ...catalogWords.map(getMissingRarity)),
    productOnlyBrand: countMissing(product.terms.filter(hasRole("brand"))),
    productOnlyDiet: Number(
      product.missingTerms.some(({ group }) => group === "diet"),
    ),
    productWithoutKind: Number(product.kind === null),
    productOnlyDetails: sumBy(
      product.missingTerms.filter(isMinorTerm),
      ({ rarity }) => rarity,
    ),
    productOnlyWords: sumBy(
      product.terms.filter(hasRole("unknown", "variant")),
      getMissingRarity,
    ),
  };
}

/** "Tradicional" and "Original" name the product that has no special flavour. */
function isTraditional(terms: Term[]): boolean {
  return terms.some(({ text }) => text === "tradicional");
}

function measureConflicts(comparison: Comparison) {
  const { line, product } = comparison;
  const hasVariantConflict = line.missingTerms.some(
    ({ group }) =>
      group && hasConflict(comparison, (term) => term.group === group),
  );
  return {
    nameConflict: Number(
      !hasSharedName(comparison) && hasConflict(comparison, isName),
    ),
    variantConflict: Number(hasVariantConflict),
    traditionalConflict: Number(
      (isTraditional(line.terms) &&
        product.missingTerms.some(hasRole("variant"))) ||
        (isTraditional(product.terms) &&
          line.missingTerms.some(hasRole("variant"))),
    ),
    numberConflict: Number(hasConflict(comparison, hasRole("number"))),
    containerConflict: Number(hasConflict(comparison, hasRole("container"))),
  };
}

/** The barcode decides where the catalogue knows the brand's manufacturer, and otherwise the two names do. */
function hasBrandConflict(comparison: Comparison): boolean {
  const { product, companyUsages } = comparison;
  const brandUsages = companyUsages.filter(
    ({ term, maxShare }) => term.role === "brand" && maxShare > 0,
  );
  if (brandUsages.length > 0)
    return brandUsages.some(({ ownShare }) => ownShare === 0);
  const hasSharedBrand = product.terms.some(
    (term) => term.role === "brand" && !product.missingTerms.includes(term),
  );
  return !hasSharedBrand && hasConflict(comparison, hasRole("brand"));
}

function measureBrands(comparison: Comparison) {
  const { companyUsages, sizeRelation } = comparison;
  const ownShare = Math.max(0, ...companyUsages.map((usage) => usage.ownShare));
  const otherShares = companyUsages
    .filter((usage) => usage.ownShare === 0)
    .map(({ maxShare }) => maxShare);
  const isNameShared = hasSharedName(comparison);
  return {
    sharedName: Number(isNameShared),
    sharedNameAndSize: Number(
      sizeRelation === "equal" && (isNameShared || ownShare > 0),
    ),
    nameOfSameCompany: ownShare,
    nameOfOtherCompany: Math.max(0, ...otherShares),
    brandConflict: Number(hasBrandConflict(comparison)),
  };
}

/** Measures the evidence for and against the line naming the product. */
export function measureEvidence(comparison: Comparison): Evidence {
  return {
    baseline: 1,
    ...measureSharedTerms(comparison),
    ...measureMissingTerms(comparison),
    ...measureConflicts(comparison),
    ...measureBrands(comparison),
    ...measureSizes(comparison),
  };
}
