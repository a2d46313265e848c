import { sumBy } from "es-toolkit";

/** The log-odds that each feature adds, fitted by `bench/fit-matcher.ts`; docs/matching.md has the data and the scores. */
export const EVIDENCE_WEIGHTS = {
  baseline: -4,
  sameDescription: 0.3,
  productCoverage: 2.3,
  trigramCoverage: 1.5,
  rarestSharedTerm: 2.2,
  sharedRareTerms: 1.3,
  sharedName: -0.8,
  sharedNameAndSize: 0.8,
  sharedUnknownWords: 0.5,
  sharedVariants: 0.7,
  sharedDetails: 0.9,
  lineFullyMatched: 0.5,
  lineOnlyRarestTerm: -0.7,
  productOnlyBrand: -0.3,
  lineOnlyVariant: -0.5,
  productOnlyVariant: -0.6,
  productWithoutKind: 0.9,
  productOnlyDetails: -0.5,
  brandConflict: -1.6,
  nameConflict: -0.6,
  variantConflict: -1.3,
  numberConflict: -0.9,
  containerConflict: -0.9,
  identityConflict: -0.5,
  nameOfSameCompany: 0.6,
  nameOfOtherCompany: -1.2,
  lineOnlyVolume: -1,
  productOnlySize: -1,
  differentSize: -1.8,
  differentVolume: -1.3,
  differentUnit: -1,
  nearSize: 0.7,
  sizeGap: -1.3,
};

export type Evidence = Record<keyof typeof EVIDENCE_WEIGHTS, number>;

export const FEATURE_NAMES = Object.keys(
  EVIDENCE_WEIGHTS,
) as (keyof Evidence)[];

/** Returns the odds of the product against a product that the catalogue does not have. */
export function computeOdds(evidence: Evidence, weights: Evidence): number {
  return Math.exp(
    sumBy(FEATURE_NAMES, (name) => weights[name] * evidence[name]),
  );
}
