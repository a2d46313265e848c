import { sumBy } from "es-toolkit";

/** The log-odds that each feature adds, fitted by `bench/fit-matcher.ts`; docs/matching.md has the data and the scores. */
export const EVIDENCE_WEIGHTS = {
  baseline: -6.4,
  sameDescription: 0.3,
  productCoverage: 2.8,
  trigramCoverage: 2,
  rarestSharedTerm: 2.9,
  sharedRareTerms: 1,
  sharedName: -1.4,
  confirmedBrand: 1.5,
  sharedUnknownWords: 0.8,
  sharedVariants: 0.7,
  sharedDetails: 1.1,
  lineFullyMatched: 0.6,
  productOnlyBrand: -0.2,
  lineOnlyVariant: -0.8,
  productOnlyVariant: -0.5,
  productOnlyDetails: -0.5,
  kindConflict: -0.5,
  brandConflict: -1.8,
  nameConflict: -1.2,
  variantConflict: -1.7,
  numberConflict: -0.5,
  containerConflict: -1.9,
  nameOfSameCompany: 0.5,
  nameOfOtherCompany: -1.3,
  equalSize: 0.9,
  productOnlySize: -0.4,
  differentSize: -1.7,
  differentVolume: -0.9,
  differentUnit: -0.7,
  nearSize: 0.5,
  sizeGap: -2,
};

export type Evidence = Record<keyof typeof EVIDENCE_WEIGHTS, number>;

export const FEATURE_NAMES = Object.keys(
  EVIDENCE_WEIGHTS,
) as (keyof Evidence)[];

/** Returns the odds of the product against a product that the catalogue does not have. */
export function computeOdds(evidence: Evidence): number {
  return Math.exp(
    sumBy(FEATURE_NAMES, (name) => EVIDENCE_WEIGHTS[name] * evidence[name]),
  );
}
