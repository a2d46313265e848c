import { type AlignedTerm, alignTerms } from "./align-terms";
import { type CompanyUsage, listCompanyUsages } from "./compare-companies";
import type { MatchProfile, Term } from "./match-profile";
import { areSizesEqual } from "./pack-size";
import { getTotalSize, type PrintedSize } from "./printed-size";
import { MIN_MATCHED_SIMILARITY } from "./printed-term-similarity";
import type { GetRarity, TermStatistics } from "./term-statistics";
import { INTERCHANGEABLE_KINDS } from "./vocabulary/kinds";
import type { Kind } from "./vocabulary/lexicon";

/** Shorter unknown words are mostly internal codes and fragments of truncated words. */
const MIN_SIGNIFICANT_LENGTH = 3;
const INTERCHANGEABLE_KIND_SIMILARITY = 0.8;

type SizeRelation =
  "equal" | "different" | "otherPack" | "lineOnly" | "productOnly" | "unknown";

export type ComparedProfile = Omit<MatchProfile, "terms"> & {
  terms: AlignedTerm[];
  missingTerms: AlignedTerm[];
};

export type Comparison = {
  line: ComparedProfile;
  product: ComparedProfile;
  sizeRelation: SizeRelation;
  companyUsages: CompanyUsage[];
};

/** Truncation can leave an amount without its unit. */
function hasBareAmount(profile: MatchProfile, other: MatchProfile): boolean {
  return (
    !profile.size &&
    profile.terms.some(({ text }) => text === String(other.size?.item.amount))
  );
}

/** "C/10" is not "15 g (15 un)". */
function haveOtherCounts(...sizes: PrintedSize[]): boolean {
  const [first, second] = sizes.map(({ item, pieceCount }) =>
    item.unit === "un" ? item.amount : pieceCount,
  );
  return first !== undefined && second !== undefined && first !== second;
}

function compareSizes(line: MatchProfile, product: MatchProfile): SizeRelation {
  if (hasBareAmount(line, product) || hasBareAmount(product, line))
    return "equal";
  if (!line.size) return product.size ? "productOnly" : "unknown";
  if (!product.size) return "lineOnly";
  if (areSizesEqual(getTotalSize(line.size), getTotalSize(product.size)))
    return "equal";
  const [lineItem, productItem] = [line.size.item, product.size.item];
  if ((lineItem.unit === "un") !== (productItem.unit === "un"))
    return haveOtherCounts(line.size, product.size) ? "otherPack" : "unknown";
  // Chains print the same yoghurt or ice cream in grams or in millilitres, so only the amounts are compared.
  if (lineItem.amount !== productItem.amount) return "different";
  return line.size.packCount === product.size.packCount ? "equal" : "otherPack";
}

export function areKindsInterchangeable(
  first: Kind | null,
  second: Kind | null,
): boolean {
  if (!first || !second || first === second) return false;
  return INTERCHANGEABLE_KINDS.some(
    (labels) => labels.includes(first.label) && labels.includes(second.label),
  );
}

function alignProfile(
  profile: MatchProfile,
  other: MatchProfile,
  getRarity: GetRarity,
): ComparedProfile {
  const hasEquivalentKind = areKindsInterchangeable(profile.kind, other.kind);
  const terms = alignTerms(profile.terms, other.terms, getRarity).map((term) =>
    hasEquivalentKind && term.role === "kind"
      ? {
          ...term,
          similarity: Math.max(
            term.similarity,
            INTERCHANGEABLE_KIND_SIMILARITY,
          ),
        }
      : term,
  );
  return {
    ...profile,
    terms,
    missingTerms: terms.filter(
      ({ similarity }) => similarity < MIN_MATCHED_SIMILARITY,
    ),
  };
}

export function compareProfiles(
  line: MatchProfile,
  product: MatchProfile,
  statistics: TermStatistics,
): Comparison {
  const comparedLine = alignProfile(line, product, statistics.getRarity);
  return {
    line: comparedLine,
    product: alignProfile(product, line, statistics.getRarity),
    sizeRelation: compareSizes(line, product),
    companyUsages: listCompanyUsages(
      comparedLine.missingTerms.filter(isName),
      product.barcode,
      statistics,
    ),
  };
}

export function isMinorTerm({ role }: Term): boolean {
  return role === "optional" || role === "container" || role === "manufacturer";
}

/** A brand, or an unknown word that may be one. */
export function isName({ role, text }: Term): boolean {
  return (
    role === "brand" ||
    (role === "unknown" && text.length >= MIN_SIGNIFICANT_LENGTH)
  );
}

export function hasSharedName({ line }: Comparison): boolean {
  return line.terms.some(
    (term) => isName(term) && !line.missingTerms.includes(term),
  );
}

/** True when each side has a term that satisfies `predicate` and that the other lacks. */
export function hasConflict(
  { line, product }: Comparison,
  predicate: (term: Term) => boolean,
): boolean {
  return (
    line.missingTerms.some(predicate) && product.missingTerms.some(predicate)
  );
}

export function hasMissingTerm(
  { line, product }: Comparison,
  predicate: (term: Term) => boolean,
): boolean {
  return (
    line.missingTerms.some(predicate) || product.missingTerms.some(predicate)
  );
}
