import {
  areKindsInterchangeable,
  type ComparedProfile,
  type Comparison,
  hasConflict,
  hasMissingTerm,
  hasSharedName,
  isMinorTerm,
  isName,
} from "./compare-profiles";
import type { Term } from "./match-profile";
import { USUAL_VARIANTS } from "./vocabulary/descriptors";
import { KINDS_SOLD_IN_PIECES } from "./vocabulary/kinds";
import { getTerms, type Kind } from "./vocabulary/lexicon";

/** How a line differs from a product in size, kind, variant or brand. */
export type Difference =
  "none" | "unconfirmedSize" | "omittedWord" | "contradiction";

const USUAL_VARIANT_TERMS = new Set(
  USUAL_VARIANTS.map((label) => getTerms(label).join(" ")),
);

export function isUnusualVariant({ role, text }: Term): boolean {
  return role === "variant" && !USUAL_VARIANT_TERMS.has(text);
}

function isBrand({ role }: Term): boolean {
  return role === "brand";
}

function isKindTerm({ role }: Term): boolean {
  return role === "kind";
}

/** Includes the usual variants, which may be omitted but not replaced. */
function isVariantOrName(term: Term): boolean {
  return term.group !== null || isName(term);
}

/** A flavour is often cut from a line. Without "Integral" or "Com Gás", a line names the plain product. */
function isDefiningVariant(term: Term): boolean {
  return isUnusualVariant(term) && term.group !== "flavor";
}

function isSignificant(term: Term): boolean {
  return isVariantOrName(term) || isKindTerm(term);
}

function areKindsRelated(first: Kind, second: Kind): boolean {
  const isNarrower =
    first.label.startsWith(`${second.label} `) ||
    second.label.startsWith(`${first.label} `);
  return isNarrower || areKindsInterchangeable(first, second);
}

/** True when a kind is in doubt, and one side has the words of the other's: "Frutilac Morango" is a "Bebida Láctea Morango". */
function isKindMisread(comparison: Comparison): boolean {
  const { line, product } = comparison;
  return (
    !(line.isKindCertain && product.isKindCertain) &&
    !hasConflict(comparison, isKindTerm)
  );
}

/** "Leite Moça 395 g" is "Leite Condensado Moça 395 g", but only its brand and size show that. */
function hasOtherKind(comparison: Comparison): boolean {
  const { line, product, sizeRelation } = comparison;
  if (!line.kind || !product.kind || line.kind === product.kind) return false;
  const mayBeSameKind =
    areKindsRelated(line.kind, product.kind) || isKindMisread(comparison);
  return !(
    mayBeSameKind &&
    hasSharedName(comparison) &&
    sizeRelation === "equal"
  );
}

/** True when the product's name has no known brand, and its barcode's company makes the brands on the line. */
function isBrandShownByBarcode({
  product,
  companyUsages,
}: Comparison): boolean {
  return (
    !product.hasKnownBrand &&
    companyUsages.some(({ ownShare }) => ownShare > 0) &&
    companyUsages.every(({ term, ownShare }) => ownShare > 0 || !isBrand(term))
  );
}

/** A shared unknown word may be a plain descriptor, so it does not replace a well-known brand that the other side omits. */
function hasUnsharedBrand(profile: ComparedProfile): boolean {
  return (
    profile.hasKnownBrand &&
    profile.terms
      .filter(isBrand)
      .every((term) => profile.missingTerms.includes(term))
  );
}

/** Goods without a weight or volume print a dose or a count instead. */
function hasPrintedAmount({ line, sizeRelation }: Comparison): boolean {
  return (
    sizeRelation === "equal" ||
    sizeRelation === "lineOnly" ||
    line.terms.some(
      (term) => term.role === "number" && !line.missingTerms.includes(term),
    )
  );
}

/** True when the brand or the product line differs, or one side omits it. */
export function hasOtherBrand(comparison: Comparison): boolean {
  const { line, product } = comparison;
  if (hasUnsharedBrand(product)) return true;
  if (hasUnsharedBrand(line) || !hasSharedName(comparison))
    return (
      hasMissingTerm(comparison, isName) && !isBrandShownByBarcode(comparison)
    );
  // A word on one side only may name another product line, unless the line also gives an amount.
  return hasPrintedAmount(comparison)
    ? hasConflict(comparison, isName)
    : hasMissingTerm(comparison, (term) => isName(term) && !isBrand(term));
}

/** "SABONETE 85G C/6" may be six soaps. */
function hasExtraPieces({ line, product }: Comparison): boolean {
  return (
    line.size?.pieceCount !== product.size?.pieceCount &&
    line.size !== null &&
    product.size !== null &&
    !KINDS_SOLD_IN_PIECES.has(product.kind?.label ?? "")
  );
}

/** Goods with neither a barcode nor a size are mostly sold by the piece, so a line with a size is a pack of them. */
function hasOmittedSize({ line, product, sizeRelation }: Comparison): boolean {
  if (sizeRelation === "productOnly") return product.size?.item.unit !== "un";
  return (
    sizeRelation === "lineOnly" &&
    product.barcode === null &&
    line.size?.item.unit !== "un"
  );
}

/** Without an amount, too little shows that "Refeição" is not "Talher de Refeição". */
function hasOmittedNoun(comparison: Comparison): boolean {
  return (
    !hasPrintedAmount(comparison) && hasMissingTerm(comparison, isKindTerm)
  );
}

/** True when the size, a defining variant, a number or the container differs, or the line omits the size. */
function hasDetailConflict(comparison: Comparison): boolean {
  const { sizeRelation } = comparison;
  return (
    sizeRelation === "different" ||
    sizeRelation === "otherPack" ||
    hasOmittedSize(comparison) ||
    hasExtraPieces(comparison) ||
    hasMissingTerm(comparison, isDefiningVariant) ||
    hasConflict(comparison, ({ role }) => role === "number") ||
    hasConflict(comparison, ({ role }) => role === "container")
  );
}

/** True when a kind, brand or variant differs, or one side omits it. */
function hasWordDifference(comparison: Comparison): boolean {
  return (
    hasOmittedNoun(comparison) ||
    hasOtherKind(comparison) ||
    hasOtherBrand(comparison) ||
    hasMissingTerm(comparison, isUnusualVariant) ||
    hasConflict(comparison, isVariantOrName)
  );
}

/**
 * True when the line names the brand, and has no variant or word in place of the product's. Only its words tell a
 * product without a barcode from its siblings, so none may be omitted there.
 */
function isOmission(comparison: Comparison): boolean {
  const { line, product } = comparison;
  return (
    product.barcode !== null &&
    (hasSharedName(comparison) || isBrandShownByBarcode(comparison)) &&
    !line.missingTerms.some(isUnusualVariant) &&
    !hasConflict(comparison, isKindTerm) &&
    !hasConflict(comparison, isVariantOrName)
  );
}

export function classifyDifference(comparison: Comparison): Difference {
  if (hasDetailConflict(comparison)) return "contradiction";
  if (hasWordDifference(comparison))
    return isOmission(comparison) ? "omittedWord" : "contradiction";
  return comparison.sizeRelation === "equal" ? "none" : "unconfirmedSize";
}

/** A line that names no brand may be of any, but only an equal size makes the question worth asking. */
function mayHaveSameBrand(comparison: Comparison): boolean {
  const { line, sizeRelation } = comparison;
  if (hasSharedName(comparison)) return !line.missingTerms.some(isBrand);
  return (
    sizeRelation === "equal" &&
    !line.missingTerms.some((term) => isBrand(term) || term.role === "unknown")
  );
}

/** True when the two differ at most in what one of them omits, so that a user may be asked whether they are one. */
export function isPlausibleCandidate(comparison: Comparison): boolean {
  const { line, sizeRelation } = comparison;
  return (
    sizeRelation !== "different" &&
    sizeRelation !== "otherPack" &&
    !hasOtherKind(comparison) &&
    mayHaveSameBrand(comparison) &&
    !line.missingTerms.some(({ group }) => group === "diet") &&
    !hasConflict(comparison, isSignificant) &&
    !hasConflict(comparison, ({ role }) => role === "number")
  );
}

/** True when the two are different kinds that share a word, like "Pera" and "Laranja Pera". */
export function isUnrelatedProduct(comparison: Comparison): boolean {
  const { line, product } = comparison;
  if (!line.kind || !product.kind || line.kind === product.kind) return false;
  return (
    !areKindsRelated(line.kind, product.kind) && !hasSharedName(comparison)
  );
}

/** True when the two descriptions are equal, apart from spelling, order and optional words. */
export function isSameDescription(comparison: Comparison): boolean {
  const hasSameSize =
    comparison.sizeRelation === "equal" ||
    (!comparison.line.size && !comparison.product.size);
  return (
    hasSameSize &&
    !hasMissingTerm(comparison, (term) => !isMinorTerm(term)) &&
    classifyDifference(comparison) !== "contradiction"
  );
}
