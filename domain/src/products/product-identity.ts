import {
  areKindsInterchangeable,
  type Comparison,
  hasConflict,
  hasMissingTerm,
  hasSharedName,
  isMinorTerm,
  isName,
} from "./compare-profiles";
import type { Term } from "./match-profile";
import { USUAL_VARIANTS } from "./vocabulary/descriptors";

import { getTerms, type Kind } from "./vocabulary/lexicon";

const USUAL_VARIANT_TERMS = new Set(
  USUAL_VARIANTS.map((label) => getTerms(label).join("")),
);

function isUnusualVariant({ role, text }: Term): boolean {
  return role === "variant" && !USUAL_VARIANT_TERMS.has(text);
}

function areKindsRelated(first: Kind, second: Kind): boolean {
  const isNarrower =
    first.label.startsWith(`${second.label} `) ||
    second.label.startsWith(`${first.label} `);
  return isNarrower || areKindsInterchangeable(first, second);
}

/** "Leite Moça 395 g" is "Leite Condensado Moça 395 g", but only its brand and size show that. */
function hasOtherKind(comparison: Comparison): boolean {
  const { line, product, sizeRelation } = comparison;
  if (!line.kind || !product.kind || line.kind === product.kind) return false;
  return !(
    areKindsRelated(line.kind, product.kind) &&
    hasSharedName(comparison) &&
    sizeRelation === "equal"
  );
}

function hasOtherBrand(comparison: Comparison): boolean {
  return hasSharedName(comparison)
    ? hasConflict(comparison, isName)
    : hasMissingTerm(comparison, isName);
}

/** "SABONETE 85G C/6" may be six soaps. */
function hasExtraPieces({ line, product }: Comparison): boolean {
  return (
    line.size?.pieceCount !== product.size?.pieceCount &&
    line.size !== null &&
    product.size !== null
  );
}

/** True when a size, kind, variant or brand differs or is missing from the line, however alike the rest. Only a user can then join the two. */
export function showsAnotherProduct(comparison: Comparison): boolean {
  const { product, sizeRelation } = comparison;
  return (
    sizeRelation === "different" ||
    sizeRelation === "otherPack" ||
    (sizeRelation === "productOnly" && product.size?.item.unit !== "un") ||
    hasExtraPieces(comparison) ||
    hasOtherKind(comparison) ||
    hasOtherBrand(comparison) ||
    hasMissingTerm(comparison, isUnusualVariant) ||
    hasConflict(comparison, ({ role }) => role === "number") ||
    hasConflict(comparison, ({ role }) => role === "container")
  );
}

/** True when the two are different things that share a word, like "Pera" and "Laranja Pera". */
export function isUnrelatedProduct(comparison: Comparison): boolean {
  const { line, product } = comparison;
  if (!line.kind || !product.kind || line.kind === product.kind) return false;
  return (
    !areKindsRelated(line.kind, product.kind) && !hasSharedName(comparison)
  );
}

/** True when the two say the same, apart from spelling, order and optional words. */
export function isSameDescription(comparison: Comparison): boolean {
  const hasSameSize =
    comparison.sizeRelation === "equal" ||
    (!comparison.line.size && !comparison.product.size);
  return (
    hasSameSize &&
    !hasMissingTerm(comparison, (term) => !isMinorTerm(term)) &&
    !showsAnotherProduct(comparison)
  );
}
