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
import { isSameDescription, isUnusualVariant } from "./product-identity";
import { measureSizes } from "./size-evidence";

function hasRole(...roles: TermRole[]): (term: Term) => boolean {
  return ({ role }) => roles.includes(role);
}

function getSharedRarity({ similarity, rarity }: AlignedTerm): number {
  return similarity * rarity;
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
  const lineWords = line.terms.filter(
    (term) => !isMinorTerm(term) && term.role !== "number",
  );
  return {
    productCoverage: getCoverage(
      product.terms.filter((term) => !isMinorTerm(term)),
    ),
    trigramCoverage: getTrigramCoverage(comparison),
    rarestSharedTerm: Math.max(
      0,
      ...product.terms.map((term) => term.similarity * getSharedRarity(term)),
    ),
    sharedRareTerms: sumBy(lineWords, (term) => getSharedRarity(term) ** 2),
    sharedUnknownWords: sumBy(
      product.terms.filter(hasRole("unknown")),
      (term) => term.rarity * getSharedRarity(term),
    ),
    sharedVariants: Math.log2(
      1 +
        sumBy(line.terms.filter(hasRole("variant")), (term) => term.similarity),
    ),
    sharedDetails: sumBy(
      line.terms.filter(hasRole("optional", "container", "number")),
      getSharedRarity,
    ),
  };
}

function measureMissingTerms({ line, product }: Comparison) {
  return {
    lineFullyMatched: Number(line.missingTerms.every(isMinorTerm)),
    productOnlyBrand: countMissing(product.terms.filter(hasRole("brand"))),
    lineOnlyVariant: Number(line.missingTerms.some(isUnusualVariant)),
    productOnlyVariant: Number(product.missingTerms.some(isUnusualVariant)),
    productOnlyDetails: sumBy(
      product.missingTerms.filter(isMinorTerm),
      ({ rarity }) => rarity,
    ),
  };
}

function measureConflicts(comparison: Comparison) {
  const { line, product } = comparison;
  const hasVariantConflict = line.missingTerms.some(
    ({ group }) =>
      group && hasConflict(comparison, (term) => term.group === group),
  );
  return {
    kindConflict: Number(
      line.isKindCertain && product.isKindCertain && line.kind !== product.kind,
    ),
    nameConflict: Number(
      !hasSharedName(comparison) && hasConflict(comparison, isName),
    ),
    variantConflict: Number(hasVariantConflict),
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
  const { companyUsages } = comparison;
  const ownShare = Math.max(0, ...companyUsages.map((usage) => usage.ownShare));
  const otherShares = companyUsages
    .filter((usage) => usage.ownShare === 0)
    .map(({ maxShare }) => maxShare);
  const isNameShared = hasSharedName(comparison);
  return {
    sharedName: Number(isNameShared),
    confirmedBrand: Number(isNameShared || ownShare > 0),
    nameOfSameCompany: ownShare,
    nameOfOtherCompany: Math.max(0, ...otherShares),
    brandConflict: Number(hasBrandConflict(comparison)),
  };
}

/** Measures the evidence for and against the line naming the product. */
export function measureEvidence(comparison: Comparison): Evidence {
  return {
    baseline: 1,
    sameDescription: Number(isSameDescription(comparison)),
    ...measureSharedTerms(comparison),
    ...measureMissingTerms(comparison),
    ...measureConflicts(comparison),
    ...measureBrands(comparison),
    ...measureSizes(comparison),
  };
}
