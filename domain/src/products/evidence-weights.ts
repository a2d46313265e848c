import { sumBy } from "es-toolkit";

/** The log-odds that each feature adds, fitted by `bench/fit-matcher.ts`; docs/matching.md has the data and the scores. */
export const EVIDENCE_WEIGHTS = {
  baseline: -3.9,
  sameDescription: 0.4,
  productCoverage: 2.1,
  trigramCoverage: 1.3,
  rarestSharedTerm: 2.2,
  sharedRareTerms: 1.5,
  sharedName: -0.7,
  sharedNameAndSize: 0.9,
  sharedUnknownWords: 0.4,
  sharedVariants: 0.7,
  sharedDetails: 0.9,
  lineFullyMatched: 0.3,
  lineOnlyRarestTerm: -0.9,
  productOnlyBrand: -0.3,
  lineOnlyVariant: -0.4,
  productOnlyVariant: -0.5,
  productWithoutKind: 0.8,
  productOnlyDetails: -0.5,
  brandConflict: -1.4,
  nameConflict: -0.7,
  variantConflict: -1.3,
  numberConflict: -0.9,
  containerConflict: -0.8,
  identityConflict: -0.6,
  nameOfSameCompany: 0.6,
  nameOfOtherCompany: -1.4,
  lineOnlyVolume: -1,
  productOnlySize: -1,
  differentSize: -1.8,
  differentVolume: -1.2,
  differentUnit: -1.1,
  nearSize: 0.8,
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
