import { sumBy } from "es-toolkit";

/** The log-odds that each feature adds, fitted by `bench/fit-matcher.ts`; docs/matching.md has the data and the scores. */
export const EVIDENCE_WEIGHTS = {
  baseline: -3.9,
  lineCoverage: 0.5,
  productCoverage: 1.9,
  trigramCoverage: 1.2,
  rarestSharedTerm: 0.8,
  sharedRareTerms: 1.5,
  sharedName: -0.9,
  sharedNameAndSize: 1.1,
  sharedBrand: 0.5,
  sharedUnknownWords: 0.7,
  sharedVariants: 1.4,
  sharedDetails: 1,
  lineFullyMatched: 0.6,
  lineOnlyRarestTerm: -1.5,
  productOnlyBrand: -0.2,
  productOnlyDiet: -0.9,
  productWithoutKind: 1.1,
  productOnlyDetails: -0.3,
  productOnlyWords: -0.2,
  brandConflict: -1.4,
  nameConflict: -0.7,
  variantConflict: -1.5,
  traditionalConflict: -1.2,
  numberConflict: -0.9,
  containerConflict: -0.8,
  nameOfSameCompany: 0.4,
  nameOfOtherCompany: -1.1,
  otherPackCount: 0.7,
  lineOnlyVolume: -1,
  productOnlySize: -0.6,
  differentSize: -1.8,
  differentVolume: -1.6,
  differentUnit: -1.1,
  nearSize: 0.9,
  sizeGap: -1.6,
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
