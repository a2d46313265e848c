import { sumBy } from "es-toolkit";

/** The log-odds that each feature adds, fitted by `bench/fit-matcher.ts`; docs/matching.md has the data and the scores. */
export const EVIDENCE_WEIGHTS = {
  baseline: -6.1,
  sameDescription: 0.3,
  productCoverage: 2.6,
  trigramCoverage: 1.9,
  rarestSharedTerm: 2.8,
  sharedRareTerms: 1.2,
  sharedName: -1.4,
  confirmedBrand: 1.6,
  sharedUnknownWords: 0.8,
  sharedVariants: 0.8,
  sharedDetails: 1.3,
  lineFullyMatched: 0.6,
  productOnlyBrand: -0.3,
  lineOnlyVariant: -0.7,
  productOnlyVariant: -0.5,
  productOnlyDetails: -0.5,
  kindConflict: -0.4,
  brandConflict: -1.8,
  nameConflict: -1.2,
  variantConflict: -1.8,
  numberConflict: -0.6,
  containerConflict: -1.9,
  nameOfSameCompany: 0.5,
  nameOfOtherCompany: -1.4,
  equalSize: 1,
  productOnlySize: -0.4,
  differentSize: -1.8,
  differentVolume: -1,
  differentUnit: -0.6,
  nearSize: 0.8,
  sizeGap: -1.6,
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
